import type { Page } from '@playwright/test';
import { unique } from 'remeda';
import { expectAccessible } from '../support/accessibility';
import { expect, test, WITH_PICTURES } from '../support/journey';
import { rows, saveListings } from './saving-steps';
import { button, field, radio, readout } from './seat-steps';

const cells = (page: Page, row: string) => page.getByTestId(`compare-${row}`).getByRole('group');
const picturesOf = (page: Page) =>
  page
    .getByTestId('compare-picture')
    .locator('img')
    .evaluateAll((images: HTMLImageElement[]) => images.map(({ src }) => src));

test(
  'seats stand side by side with their own views, and the best of each row is marked',
  WITH_PICTURES,
  async ({ page }) => {
    await saveListings(page, 3);
    await expect(cells(page, 'price')).toHaveText(['¥9,800', '¥15,000', '¥4,500']);
    await expect(cells(page, 'distance').nth(2)).toContainText(/\d+–\d+ m/);
    await expect(cells(page, 'distance').nth(1)).toHaveAccessibleName(/Nearest/);
    await expect(page.getByRole('group', { name: 'Cheapest' })).toHaveText(['¥4,500']);
    await expect(cells(page, 'height')).toHaveCount(3);
    await expect(cells(page, 'aisle')).toHaveCount(3);
    await expect.poll(async () => unique(await picturesOf(page)).length).toBe(3);
    await expectAccessible(page);
  },
);

test('one stated viewer serves every column, and goes on to the view', async ({ page }) => {
  await saveListings(page, 2);
  await expect(page.getByText('Seated You 160 cm, people in front 170 cm')).toBeVisible();
  const blocked = async () => parseFloat(await cells(page, 'blocked').first().innerText());
  const before = await blocked();

  await button(page, 'Change').click();
  await radio(page, 'Standing').click();
  await field(page, 'Height of people in front').fill('210');
  await expectAccessible(page);
  await button(page, 'Done').click();
  await expect(page.getByText('Standing You 160 cm, people in front 210 cm')).toBeVisible();
  const after = await blocked();
  expect(after).toBeGreaterThan(before);

  await button(page, /^View from/)
    .first()
    .click();
  await expect(readout(page, 'blocked')).toContainText(`Blocked${after}%`);
});

test('of five listings saved at once, the user chooses which four to show', async ({ page }) => {
  await saveListings(page, 5);
  const listing = (price: string) => page.getByRole('checkbox', { name: price });
  await expect(listing('¥7,700')).toBeDisabled();
  await expectAccessible(page);
  await listing('¥15,000').click();
  await listing('¥7,700').click();
  await button(page, 'Done').click();
  await expect(cells(page, 'price')).toHaveText(['¥9,800', '¥4,500', '¥6,000', '¥7,700']);
});

test('a tower in the way is named wherever a shopper chooses among listings', async ({ page }) => {
  const warnings = [
    /A tower hides the middle of the stage/,
    /A tower hides \d+% of the stage/,
    /A tower hides .* \(typical seat\)/,
  ];
  const clear = /^(?!.*hides)/;
  await page.goto('/entry?venue=tokyo-dome');
  await field(page, 'Seat text').fill(
    [
      '開演18:00',
      '1階 1塁側 B17ブロック 34列 164番 9,800円',
      '1階 3塁側 A35ブロック 4列 206番 15,000円',
      '1階 3塁側 A35ブロック 3〜5列 14,000円',
      'アリーナ A5ブロック 12列 4番 38,000円',
      'アリーナ A5ブロック 13列 4番 36,000円',
    ].join('\n'),
  );
  await button(page, 'Save all 5 and compare').click();
  await expect(page.getByRole('checkbox')).toHaveText([...warnings, clear, clear]);
  await button(page, 'Done').click();
  await expect(cells(page, 'obstruction')).toHaveText([...warnings, '–']);

  await page.goto('/my-seats');
  await expect(rows(page)).toHaveText([...warnings, clear, clear]);
  await expect(button(page, warnings[0])).toBeVisible();
});

test('open-air seats are compared for sun and rain', async ({ page }) => {
  await page.clock.setFixedTime('2027-07-15T03:00:00Z');
  await page.goto('/entry?venue=koshien');
  await field(page, 'Seat text').fill('ライト外野 20〜29段 5,000円\nグリーンシート 30〜35段 9,800円');
  await button(page, 'Save all 2 and compare').click();
  await expect(cells(page, 'sun')).toHaveText([/sun/, 'In shade']);
  await expect(page.getByRole('group', { name: 'Dry' })).toHaveText(['Under a roof']);
});

test('My Seats compares two to four ticked rows', async ({ page }) => {
  await saveListings(page, 5);
  await page.goto('/my-seats');
  const ticks = page.getByRole('checkbox');
  await ticks.first().click();
  await expect(button(page, 'Tick 2–4 to compare')).toBeDisabled();
  for (const index of [1, 2, 3]) await ticks.nth(index).click();
  await expect(ticks.nth(4)).toBeDisabled();
  await button(page, 'Compare 4 seats').click();
  await expect(cells(page, 'distance')).toHaveCount(4);
});

test('a link to seats that are no longer saved leads back to My Seats', async ({ page }) => {
  await page.goto('/compare?ids=gone,too');
  await expect(page.getByText('Nothing to compare')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Open My Seats').click();
  await expect(page.getByText('No saved seats yet')).toBeVisible();
  await expectAccessible(page);
});
