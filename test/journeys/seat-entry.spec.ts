import { expectAccessible } from '../support/accessibility';
import { expect, test } from '../support/journey';
import {
  button,
  DOME_SEAT,
  DOME_TICKET,
  field,
  heading,
  pasteWithButton,
  radio,
  readout,
  showOnMap,
} from './seat-steps';

test('the disclaimer shows once, and the last venue is offered first', async ({ page }) => {
  await page.goto('/');
  await button(page, 'Got it').click();
  await button(page, /^Tokyo Dome/).click();
  await expect(page.getByText('How well this venue is known')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByRole('heading', { level: 2 }).first()).toHaveText('Last venue');

  await page.reload();
  await expect(page.getByRole('heading', { level: 2 }).first()).toHaveText('Last venue');
  await expect(button(page, 'Got it')).toBeHidden();
});

test('text that names its venue reaches the view in two taps, and stays out of the link', async ({
  page,
}) => {
  const mail = `山田花子様 予約番号 20481234\n会場：東京ドーム\n${DOME_TICKET}`;
  await page.goto('/');
  await pasteWithButton(page, mail);
  await button(page, 'View from this seat').click();
  await expect(page.getByTestId('scene-ready')).toBeVisible();
  await expect(heading(page)).toContainText('B31, Row 33, Seat 130');
  expect(decodeURIComponent(page.url())).not.toMatch(/山田|20481234/);

  await button(page, 'Back').click();
  await expect(button(page, 'View from this seat')).toBeVisible();
  await button(page, 'Back').click();
  await expect(field(page, 'Seat text')).toHaveValue(mail);
});

test('with an empty clipboard the text goes in a box, and waits for its venue', async ({ page }) => {
  await page.goto('/');
  await pasteWithButton(page, '');
  await field(page, 'Seat text').fill(DOME_SEAT);
  await expectAccessible(page);
  await button(page, 'Continue').click();
  await expect(page.getByRole('alert')).toContainText('Which venue is this seat at?');
  await button(page, /^Tokyo Dome/).click();
  await expect(heading(page)).toContainText('B31, Row 33, Seat 130');
});

test('a ticket for another venue is pointed out, and can be read there', async ({ page }) => {
  await page.goto('/entry?venue=tokyo-dome');
  await field(page, 'Seat text').fill('日本武道館 アリーナ A5ブロック 12列 3番');
  await button(page, 'Read it at Nippon Budokan').click();
  await expect(heading(page)).toHaveText('Nippon Budokan');
  await expect(field(page, 'Block')).toHaveValue('A5');
});

test('a seat can be entered with the pickers', async ({ page }) => {
  await page.goto('/entry?venue=tokyo-dome');
  await button(page, 'Choose: Block').click();
  await radio(page, 'B31').click();
  await button(page, 'Choose: Row').click();
  await expect(radio(page, '1')).toBeHidden();
  await radio(page, '33').click();
  await field(page, 'Number').fill('１３０');
  await expect(page.getByTestId('understood')).toContainText(/B31, Row 33, Seat 130.*One seat/);
  await expect(field(page, 'Number')).toHaveValue('１３０');
});

test('Japanese composition is not cut short while the text is read', async ({ page }) => {
  await page.goto('/entry?venue=budokan');
  await field(page, 'Seat text').fill('2階 ');
  const keyboard = await page.context().newCDPSession(page);
  for (const text of ['み', 'みな', 'みなみ']) {
    await keyboard.send('Input.imeSetComposition', {
      text,
      selectionStart: text.length,
      selectionEnd: text.length,
    });
    await expect(field(page, 'Seat text')).toHaveValue(`2階 ${text}`);
  }
  await page.keyboard.insertText('南');
  await page.keyboard.insertText(' A列 20番');
  await expect(field(page, 'Seat text')).toHaveValue('2階 南 A列 20番');
  await expect(page.getByTestId('understood')).toContainText('Row A, Seat 20');
});

test('text that fits two places asks which', async ({ page }) => {
  await page.goto('/entry?venue=tokyo-dome');
  await field(page, 'Seat text').fill('1階 33列 130番');
  const choices = page.getByRole('group', { name: /more than one place/ }).getByRole('button');
  await expect(choices).toHaveCount(2);
  await expect(button(page, 'Show on map')).toBeDisabled();
  await choices.filter({ hasText: 'B31' }).click();
  await expect(page.getByTestId('understood')).toContainText('B31, Row 33, Seat 130');
  await expect(button(page, 'Show on map')).toBeEnabled();
});

test('a seat just outside the model offers the nearest one', async ({ page }) => {
  await page.goto('/entry?venue=tokyo-dome');
  await field(page, 'Seat text').fill('1階 3塁側 B31ブロック 33列 139番');
  await expect(page.getByRole('alert')).toContainText('Seat number 139 not found');
  await button(page, 'Use the nearest modelled seat').click();
  await expect(field(page, 'Number')).toHaveValue(/^13[0-8]$/);
  await expect(button(page, 'Show on map')).toBeEnabled();
});

test('a typed range is shaded, read as spans, and viewed from its nearest or farthest seat', async ({
  page,
}) => {
  await showOnMap(page, 'tokyo-dome', DOME_SEAT);
  await button(page, 'Back').click();
  await field(page, 'Row').fill('28-34');
  await field(page, 'Number').fill('');
  await expect(page.getByTestId('understood')).toContainText(/Rows 28–34.*A range of \d+ seats/);
  await button(page, 'Show on map').click();
  await expect(page.getByTestId('map-area')).toBeVisible();
  await button(page, 'View from this seat').click();
  await expect(page.getByTestId('scene-ready')).toBeVisible();
  await expect(radio(page, 'Typical')).toBeChecked();

  for (const [end, pick] of ['Nearest', 'Farthest'].entries()) {
    await radio(page, pick).click();
    await expect(readout(page, 'distance')).toContainText(new RegExp(`\\d+–\\d+ m${pick}`));
    const figures = (await readout(page, 'distance').innerText()).match(/[\d.]+/g)!.map(Number);
    expect(Math.abs(figures[2] - figures[end])).toBeLessThanOrEqual(0.5);
  }
});

test('of several listings the first is taken, and all can be saved and compared with their prices', async ({
  page,
}) => {
  await page.goto('/entry?venue=tokyo-dome');
  await pasteWithButton(
    page,
    [
      `${DOME_SEAT} 9,800円`,
      '1階 3塁側 10〜19列 120〜140番 15,000円',
      'ライトスタンド 10〜15列 4,500円',
    ].join('\n\n'),
  );
  await expect(page.getByText('More than one seat was found, so the first is taken.')).toBeVisible();
  await expect(field(page, 'Row')).toHaveValue('33');
  await radio(page, /¥15,000/).click();
  await expect(page.getByTestId('understood')).toContainText('Rows 10–19');

  await button(page, 'Save all 3 and compare').click();
  await expect(page).toHaveURL(/\/compare/);
  for (const price of ['¥9,800', '¥15,000', '¥4,500']) {
    await expect(page.getByText(price).filter({ visible: true })).toBeVisible();
  }
});

test('a paste over 20,000 characters is refused, at home and at a venue', async ({ page }) => {
  const tooLong = '1列'.repeat(10_001);
  await page.goto('/');
  await pasteWithButton(page, tooLong);
  await expect(page.getByRole('status')).toContainText('over 20,000 characters');

  await button(page, /^Tokyo Dome/).click();
  await field(page, 'Seat text').fill('1階');
  await pasteWithButton(page, tooLong);
  await expect(page.getByRole('alert')).toContainText('over 20,000 characters');
  await expect(field(page, 'Seat text')).toHaveValue('1階');
});
