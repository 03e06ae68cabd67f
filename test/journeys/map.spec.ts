import type { Locator, Page } from '@playwright/test';
import { expectAccessible } from '../support/accessibility';
import { expect, test } from '../support/journey';
import { button, figureOf, heading, radio, showOnMap } from './seat-steps';

async function boxOf(locator: Locator) {
  const box = await locator.boundingBox();
  if (!box) throw new Error('Not on screen');
  return { ...box, middleX: box.x + box.width / 2, bottom: box.y + box.height };
}

const pinOf = (page: Page) => boxOf(page.getByTestId('map-pin'));

async function drag(page: Page, from: [number, number], by: [number, number]) {
  await page.mouse.move(...from);
  await page.mouse.down();
  await page.mouse.move(from[0] + by[0], from[1] + by[1], { steps: 8 });
  await page.mouse.up();
}

test('zoomed to the seat, a thumb’s width away is the next seat, and arrows step without a tap', async ({
  page,
}) => {
  await showOnMap(page, 'budokan', '2階 南 Q列 30番');
  await button(page, 'Zoom to the seat').click();
  await expect(page.getByTestId('map-pin')).toHaveText('30');
  const pin = await pinOf(page);
  await page.mouse.click(pin.middleX + 44, pin.y + pin.height / 2);
  await expect(heading(page)).toContainText(/Row Q.*Seat 31/);
  await expect(page.getByTestId('map-pin')).toHaveText('31');
  await button(page, 'Move the pin up').click();
  await expect(heading(page)).toContainText(/Row P.*Seat 31/);
});

test('on the narrowest phone the zoom buttons leave the arrows free', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 700 });
  await page.goto('/map?venue=budokan&seat=2階 南 Q列 30番');
  await button(page, 'Zoom to the seat').click();
  const arrow = await boxOf(button(page, 'Move the pin right'));
  expect((await boxOf(button(page, 'Zoom in'))).x).toBeGreaterThanOrEqual(arrow.x + arrow.width);
});

test('the wheel and a pinch zoom, and a drag pans without moving the pin to another seat', async ({
  page,
}) => {
  await showOnMap(page, 'budokan', '2階 南 Q列 30番');
  const start = await pinOf(page);
  await page.mouse.move(start.middleX, start.bottom);
  await page.mouse.wheel(0, -500);
  await expect(button(page, 'Show the whole venue')).toBeVisible();
  expect(Math.abs((await pinOf(page)).middleX - start.middleX)).toBeLessThan(5);

  await drag(page, [200, 300], [80, 0]);
  await expect.poll(async () => (await pinOf(page)).middleX - start.middleX).toBeGreaterThan(60);
  await expect(heading(page)).toContainText(/Row Q.*Seat 30/);

  await button(page, 'Show the whole venue').click();
  await expect(button(page, 'Zoom to the seat')).toBeVisible();
  const device = await page.context().newCDPSession(page);
  for (const spread of [20, 40, 60, 90, 130, 170]) {
    const touchPoints = [-spread, spread].map((by, id) => ({ id, x: 195 + by, y: 300 }));
    await device.send('Input.dispatchTouchEvent', {
      type: spread === 20 ? 'touchStart' : 'touchMove',
      touchPoints,
    });
  }
  await device.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect(button(page, 'Show the whole venue')).toBeVisible();
});

test('the map opens with no ticket, is coloured with a legend, and a tap picks a seat', async ({ page }) => {
  await page.goto('/map?venue=budokan');
  await expect(button(page, 'View from this seat')).toBeDisabled();
  const colours = page.getByTestId('map').locator('path[fill="#fde725"], path[fill="#440154"]');
  await expect(colours).toHaveCount(0);

  await button(page, 'Colours').click();
  await radio(page, 'Blocking').click();
  await expect(page.getByTestId('map-legend')).toContainText('at 160 cm behind people of 170 cm');
  await expect(colours.nth(1)).toBeVisible();

  const map = await boxOf(page.getByTestId('map'));
  await page.mouse.click(map.middleX, map.y + map.height / 2 + 160);
  await expect(heading(page)).toContainText(/Level 2.*South/);
  await expect(button(page, 'View from this seat')).toBeEnabled();
});

test('a stray tap that replaces a pasted range can be undone', async ({ page }) => {
  await showOnMap(page, 'budokan', '2階 南 D〜M列 9,800円');
  await page.getByTestId('map').click();
  await expect(heading(page)).toContainText('Arena');
  await button(page, /^Undo/).click();
  await expect(heading(page)).toContainText('Rows D–M');
  await expect(page).toHaveURL(/price=9800/);
  await expect(button(page, /^Undo/)).toBeHidden();
});

test('a venue with many stage layouts offers them in a sheet', async ({ page }) => {
  await page.goto('/entry?venue=saitama-super-arena');
  await button(page, 'Browse the map').click();
  await button(page, 'Stage layout').click();
  await expectAccessible(page);
  await radio(page, 'Centre stage').click();
  await expect(page).toHaveURL(/layout=centre/);
});

test('a seat behind a tower says so, though no one blocks it', async ({ page }) => {
  await page.goto('/map?venue=tokyo-dome&layout=end&seat=2階 3塁側 2列 188番');
  await expect(page.getByText(/^A tower hides the middle of the stage/)).toBeVisible();
  expect(await figureOf(page, 'blocked')).toBe(0);
});

test('a stage variant moves the target', async ({ page }) => {
  await showOnMap(page, 'budokan', '2階 南 Q列 30番');
  const toEndStage = await figureOf(page, 'distance');
  await radio(page, 'Centre stage').click();
  await expect.poll(() => figureOf(page, 'distance')).toBeLessThan(toEndStage - 10);
});

test('a small stage dragged onto a floor seat takes its place', async ({ page }) => {
  await showOnMap(page, 'budokan', 'アリーナ B3ブロック 6列 4番');
  await button(page, 'Stage set-up').click();
  await page.getByRole('switch', { name: 'Back stage' }).click();
  await page.keyboard.press('Escape');
  const taken = page.getByText('This stage set-up takes this seat’s place.');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(taken).toBeHidden();

  const [stages, pin] = [await boxOf(page.getByTestId('map-stages')), await pinOf(page)];
  const grip: [number, number] = [stages.middleX, stages.bottom - 8];
  await drag(page, grip, [pin.middleX - grip[0], pin.bottom - grip[1]]);
  await expect(taken).toBeVisible();
});
