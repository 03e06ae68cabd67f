import type { Page } from '@playwright/test';
import { expect } from '../support/journey';
import { button, field, figureOf, radio } from './seat-steps';

export const rows = (page: Page) => page.getByTestId('saved-seat');
export const tab = (page: Page, name: string) => page.getByRole('tab', { name });
export const memoField = (page: Page) => field(page, 'Memo (optional)');
export const priceField = (page: Page) => field(page, 'Price in yen (optional)');

/** The second is the nearest, and the third the cheapest. */
const LISTINGS = [
  '1階席 3塁側 33列 130番 9,800円',
  '1階席 1塁側 10列 62番 15,000円',
  '2階席 1塁側 10〜19列 4,500円',
  '2階席 3塁側 5列 102番 6,000円',
  '1階席 1塁側 40列 202番 7,700円',
];

/** Saves that many of the listings from one paste, which ends on their comparison. */
export async function saveListings(page: Page, count: number) {
  await page.goto('/entry?venue=tokyo-dome');
  await field(page, 'Seat text').fill(LISTINGS.slice(0, count).join('\n'));
  await button(page, `Save all ${count} and compare`).click();
  await expect(page).toHaveURL(/\/compare/);
}

export async function openSaveSheet(page: Page, params: Record<string, string>) {
  await page.goto(`/view?${new URLSearchParams(params)}`);
  await button(page, 'Save to My Seats').click();
}

export async function submitSheet(page: Page) {
  await button(page, /^Save$/).click();
  await expect(memoField(page)).toBeHidden();
}

export async function checkSaveAndSort(page: Page) {
  const distances: number[] = [];
  for (const seat of ['2階 南西 A列 20番', '2階 南 T列 20番', 'アリーナ A5ブロック 3列 4番']) {
    await openSaveSheet(page, { venue: 'budokan', seat });
    await submitSheet(page);
    distances.push(await figureOf(page, 'distance'));
  }
  const [middle, far, near] = distances;
  const listed = async () => (await page.getByTestId('saved-distance').allInnerTexts()).map(parseFloat);

  await page.goto('/my-seats');
  await radio(page, 'Distance').click();
  await expect.poll(listed).toEqual([near, middle, far]);
  await button(page, 'Ascending').click();
  await expect.poll(listed).toEqual([far, middle, near]);
  expect(near).toBeLessThan(middle);
  expect(middle).toBeLessThan(far);
}
