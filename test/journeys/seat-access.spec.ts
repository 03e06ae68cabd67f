import type { Locator } from '@playwright/test';
import { compiledVenue } from '../../tools/compiled-venues';
import { expectAccessible } from '../support/accessibility';
import { expect, test, WITH_PICTURES } from '../support/journey';
import { memoField, rows, tab } from './saving-steps';
import { button, DOME_SEAT, field, heading, openView, radio, showOnMap } from './seat-steps';

test('axe finds nothing on the venue list or at seat entry', async ({ page }) => {
  await page.goto('/');
  await expect(button(page, 'Got it')).toBeVisible();
  await expectAccessible(page);

  await button(page, /^Tokyo Dome/).click();
  await field(page, 'Seat text').fill(`${DOME_SEAT.replace('33列', '99列')}\n\n${DOME_SEAT} 9,800円`);
  await expect(page.getByRole('alert')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Choose: Row').click();
  await expect(page.getByRole('dialog', { name: 'Row' })).toBeVisible();
  await expectAccessible(page);
});

test(
  'axe finds nothing on the view or its sheets, and the view has a spoken description',
  WITH_PICTURES,
  async ({ page }) => {
    await page.setViewportSize({ width: 360, height: 640 });
    await openView(page, { venue: 'budokan', seat: '2階 南 D〜M列' });
    await expect(
      page.getByRole('img', { name: /^3D view from .* at 1×\. You see the performers/ }),
    ).toBeAttached();
    await expectAccessible(page);
    for (const name of ['Crowd', 'Details', 'My binoculars']) {
      await button(page, new RegExp(`${name}$`)).click();
      await expect(page.getByRole('dialog', { name })).toBeVisible();
      await expectAccessible(page);
      await button(page, /^Close$/).click();
    }
  },
);

test('axe finds nothing on the map or its sheets', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await showOnMap(page, 'zozo-marine', compiledVenue('zozo-marine').ticket.example);
  await radio(page, 'Concert').click();
  await button(page, 'Zoom to the seat').click();
  await button(page, 'Move the pin left').click();
  for (const [opener, choice] of [
    ['Stage set-up', page.getByRole('switch', { name: 'Back stage' })],
    ['Colours', radio(page, 'Sun and cover')],
    [/^Blocked/, page.getByRole('heading', { name: 'The two Blocked figures' })],
  ] as const) {
    await button(page, opener).click();
    await choice.click();
    await expectAccessible(page);
    await button(page, /^Close$/).click();
  }
  await expectAccessible(page);
});

test('the main job can be done by keyboard alone', async ({ page }) => {
  async function tabTo(control: Locator) {
    await expect(control).toBeEnabled();
    const isFocused = () => control.evaluate((element) => element === document.activeElement);
    // The headless shell has no address bar through which the focus could wrap round.
    const isEarlier = await control.evaluate(
      (element) =>
        document.activeElement?.compareDocumentPosition(element) === Node.DOCUMENT_POSITION_PRECEDING,
    );
    for (let presses = 0; presses < 40 && !(await isFocused()); presses++) {
      await page.keyboard.press(isEarlier ? 'Shift+Tab' : 'Tab');
    }
    await expect(control).toBeFocused();
  }
  async function enter(control: Locator, text?: string) {
    await tabTo(control);
    await (text ? page.keyboard.insertText(text) : page.keyboard.press('Enter'));
  }

  await page.goto('/');
  await enter(field(page, 'Search venues'), 'budokan');
  await enter(button(page, /^Nippon Budokan/));
  await enter(field(page, 'Seat text'), '2階 南 Q列 30番');
  for (const name of [
    'Show on map',
    'Zoom to the seat',
    'Move the pin up',
    'View from this seat',
    'Save to My Seats',
  ]) {
    await enter(button(page, name));
  }
  await enter(memoField(page), 'by keyboard');
  await enter(button(page, /^Save$/));
  await expect(memoField(page)).toBeHidden();
  for (const title of [/^Map/, /^Nippon Budokan/, /^Venues/]) {
    await enter(button(page, /^Back$/));
    await expect(page).toHaveTitle(title);
  }
  await enter(tab(page, 'My Seats'));
  await expect(rows(page)).toHaveText([/Row P.*by keyboard/]);
});

test(
  'the keyboard works the view: Space chooses, Escape closes a sheet, and the focus comes back',
  WITH_PICTURES,
  async ({ page }) => {
    await openView(page, { venue: 'tokyo-dome', seat: DOME_SEAT });
    await radio(page, '1×').focus();
    await page.keyboard.press('Tab');
    await page.keyboard.press('Space');
    await expect(radio(page, '2×')).toBeChecked();

    await button(page, /^Crowd$/).press('Enter');
    await button(page, 'Increase: Your height').press('Enter');
    await expect(field(page, 'Your height')).toHaveValue('161');
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(button(page, /^Crowd$/)).toBeFocused();
  },
);

test.describe('on a Japanese device', () => {
  test.use({ locale: 'ja-JP' });

  test('the screens, the page’s language and its titles are Japanese', async ({ page }) => {
    await page.goto('/');
    await expect(page.locator('html')).toHaveAttribute('lang', 'ja');
    await button(page, /^東京ドーム/).click();
    await expect(page).toHaveTitle('東京ドーム – 席ビュー');
    await button(page, '例で試す').click();
    await button(page, 'マップで見る').click();
    await expect(heading(page)).toHaveText(/\d+列 \d+番$/);
  });
});
