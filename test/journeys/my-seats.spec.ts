import type { Page } from '@playwright/test';
import { range } from 'remeda';
import { expectAccessible } from '../support/accessibility';
import { HOSTILE_MEMO } from '../support/hostile-text';
import { expect, test } from '../support/journey';
import {
  checkSaveAndSort,
  memoField,
  openSaveSheet,
  priceField,
  rows,
  saveListings,
  submitSheet,
  tab,
} from './saving-steps';
import { button, DOME_SEAT, field, figureOf, FLOOR_SEAT, radio } from './seat-steps';

const BUDOKAN_SEAT = { venue: 'budokan', seat: FLOOR_SEAT };

test('check 1: a fresh install has no saved seats, and offers the venues', async ({ page }) => {
  await page.goto('/');
  await tab(page, 'My Seats').click();
  await expect(page.getByText('No saved seats yet')).toBeVisible();
  await button(page, 'Go to venues').click();
  await expect(field(page, 'Search venues')).toBeVisible();
});

test('check 9: three saved seats sort by distance', ({ page }) => checkSaveAndSort(page));

test('check 10: saving a seat again updates its memo and adds no entry', async ({ page }) => {
  await openSaveSheet(page, BUDOKAN_SEAT);
  await memoField(page).fill('first thought');
  await button(page, /^Save$/).evaluate((save: HTMLElement) => [save.click(), save.click()]);
  await expect(memoField(page)).toBeHidden();

  await button(page, 'Save to My Seats').click();
  await expect(memoField(page)).toHaveValue('first thought');
  await memoField(page).fill('second thought');
  await submitSheet(page);
  await button(page, /^Open$/).click();
  await expect(rows(page)).toHaveText([/second thought/]);
});

test('the save sheet refuses a long memo and a bad price, and asks before it drops typed text', async ({
  page,
}) => {
  await openSaveSheet(page, BUDOKAN_SEAT);
  await memoField(page).fill('👨‍👩‍👧‍👦'.repeat(101));
  await priceField(page).fill('12.5');
  await expect(page.getByRole('alert')).toHaveText([/limited to 100 characters \(now 101\)/, /whole yen/]);
  await expect(button(page, /^Save$/)).toBeDisabled();
  await expectAccessible(page);

  await page.keyboard.press('Escape');
  await button(page, 'Keep editing').click();
  await expect(priceField(page)).toHaveValue('12.5');
  await memoField(page).fill('👨‍👩‍👧‍👦'.repeat(100));
  await priceField(page).fill('１２，５００円');
  await submitSheet(page);
  await page.goto('/my-seats');
  await expect(rows(page)).toContainText(`¥12,500${'👨‍👩‍👧‍👦'.repeat(100)}`);
});

test('a row reopens its view with the layout, set-up, heights and posture that it was saved with', async ({
  page,
}) => {
  const saved = { layout: 'end', runway: '1', selfHeight: '148', frontHeight: '191', posture: 'seated' };
  await openSaveSheet(page, { venue: 'tokyo-dome', seat: DOME_SEAT, ...saved });
  await submitSheet(page);
  const distance = await figureOf(page, 'distance');

  await page.goto('/my-seats');
  await button(page, /^Tokyo Dome.*Seat 130/).click();
  await expect(page.getByTestId('scene-ready')).toBeVisible();
  expect(Object.fromEntries(new URL(page.url()).searchParams)).toMatchObject(saved);
  expect(await figureOf(page, 'distance')).toBe(distance);
});

test('the venue filter narrows the list, and lets go once its last seat is deleted', async ({ page }) => {
  await saveListings(page, 2);
  await openSaveSheet(page, BUDOKAN_SEAT);
  await submitSheet(page);
  await page.goto('/my-seats');
  await expect(rows(page)).toHaveCount(3);
  await expectAccessible(page);

  await radio(page, /^Nippon Budokan/).click();
  await expect(rows(page)).toHaveText([/Nippon Budokan/]);
  await button(page, 'Edit or delete').click();
  await button(page, /^Delete$/).click();
  await expect(rows(page)).toHaveText([/Tokyo Dome/, /Tokyo Dome/]);
});

const SWIPES = {
  async mouse(page: Page, xs: number[], y: number) {
    await page.mouse.move(xs[0], y);
    await page.mouse.down();
    for (const x of xs) await page.mouse.move(x, y);
    await page.mouse.up();
  },
  async finger(page: Page, xs: number[], y: number) {
    const input = await page.context().newCDPSession(page);
    for (const x of xs) {
      await input.send('Input.dispatchTouchEvent', {
        type: x === xs[0] ? 'touchStart' : 'touchMove',
        touchPoints: [{ x, y }],
      });
    }
    await input.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  },
};

test.describe(() => {
  test.use({ hasTouch: true });
  for (const [pointer, swipe] of Object.entries(SWIPES)) {
    test(`a full swipe by ${pointer} deletes a row, a short one does nothing, and Undo restores it`, async ({
      page,
    }) => {
      await saveListings(page, 2);
      await page.goto('/my-seats');
      const y = (await rows(page).first().boundingBox())!.y + 70;
      const leftBy = (steps: number) => range(0, steps + 1).map((step) => 320 - 20 * step);

      await swipe(page, leftBy(3), y);
      await expect(page.getByText('Delete', { exact: true })).toBeHidden();
      await expect(rows(page).filter({ visible: true })).toHaveCount(2);
      await swipe(page, leftBy(11), y);
      await expect(rows(page)).toHaveCount(1);
      await button(page, 'Undo').click();
      await expect(rows(page)).toHaveCount(2);
      await page.reload();
      await expect(rows(page)).toHaveCount(2);
    });
  }
});

test('a hostile memo stays text in the list, the comparison and the form, after a restart', async ({
  page,
}) => {
  await saveListings(page, 2);
  const comparison = page.url();
  await page.goto('/my-seats');
  await button(page, 'Edit or delete').first().click();
  await memoField(page).fill(HOSTILE_MEMO);
  await submitSheet(page);

  for (const address of [comparison, '/my-seats']) {
    await page.goto(address);
    await expect(page.getByText(HOSTILE_MEMO, { exact: true })).toBeVisible();
    await expect(page.locator('img[src="x"]')).toHaveCount(0);
  }
  await expect(rows(page)).toHaveCount(2);
  await button(page, 'Edit or delete').first().click();
  await expect(memoField(page)).toHaveValue(HOSTILE_MEMO);
});
