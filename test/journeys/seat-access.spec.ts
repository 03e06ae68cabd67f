import { expectAccessible } from '../support/accessibility';
import { expect, test } from '../support/journey';
import { button, DOME_SEAT, field, heading, openView, radio } from './seat-steps';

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

test('axe finds nothing on the view or its sheets, and the view has a spoken description', async ({
  page,
}) => {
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
});

test('the keyboard works the view: Space chooses, Escape closes a sheet, and the focus comes back', async ({
  page,
}) => {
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
});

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
