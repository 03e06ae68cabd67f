import { toRadians } from '@/domain/geometry/vector';
import { expect, type Page } from '@playwright/test';
import { PNG } from 'pngjs';
import type { SceneDriver } from '../../tools/scene-driver';
import { figureIn, focalPxOf, watchPitcher } from './lone-pitcher';
import { test } from './scene-test';

const figureOn = async (page: Page) =>
  figureIn(PNG.sync.read(await page.screenshot({ clip: { x: 0, y: 10, width: 390, height: 824 } })));

/** Shows the pitcher, and returns a check of how far he has moved since. */
async function startAt(page: Page, scene: SceneDriver, power: number) {
  const { house, viewAt } = await watchPitcher(scene, 6 * power);
  await scene.show(house, viewAt(power));
  const start = await figureOn(page);
  async function expectMoved(rightPx: number, downPx: number) {
    const { x, y } = await figureOn(page);
    expect(Math.hypot(x - start.x - rightPx, y - start.y - downPx)).toBeLessThan(2);
  }
  const settle = (action: Promise<unknown>) => Promise.all([scene.next('drawn'), action]);
  return { house, view: viewAt(power), expectMoved, settle };
}

for (const power of [1, 8]) {
  test(`the picture follows a drag at ${power}×, and recentres`, async ({ page, scene }) => {
    const { expectMoved, settle } = await startAt(page, scene, power);
    await page.mouse.move(100, 400);
    await page.mouse.down();
    await page.mouse.move(130, 425, { steps: 3 });
    await expect(() => expectMoved(30, 25)).toPass();
    await settle(page.mouse.up());
    await expectMoved(30, 25);
    await settle(scene.send({ type: 'recentre' }));
    await expectMoved(0, 0);
  });
}

test('the head stops at 90° of yaw and 45° of pitch', async ({ page, scene }) => {
  const { expectMoved, settle } = await startAt(page, scene, 1);
  const pixelsFor = (degrees: number) => toRadians(degrees) * focalPxOf(390, 60);
  async function drag(from: number, to: number) {
    await page.mouse.move(20 + pixelsFor(45 * from), 20 + pixelsFor(22.5 * from));
    await page.mouse.down();
    await page.mouse.move(20 + pixelsFor(45 * to), 20 + pixelsFor(22.5 * to));
    await settle(page.mouse.up());
  }
  for (let out = 0; out < 3; out++) await drag(0, 1);
  for (let back = 0; back < 2; back++) await drag(1, 0);
  await expectMoved(0, 0);
});

test('arrow keys turn the head, and the turn outlasts a change of heights', async ({ page, scene }) => {
  const { house, view, expectMoved, settle } = await startAt(page, scene, 4);
  await page.keyboard.press('Tab');
  await settle(page.keyboard.press('ArrowLeft'));
  await scene.show(house, { ...view, viewer: { ...view.viewer, frontHeightCm: 190 } });
  await expectMoved(32, 0);
  await settle(page.keyboard.press('Home'));
  await expectMoved(0, 0);
});

test('the wheel and a pinch ask for the next magnification', async ({ page, scene }) => {
  await startAt(page, scene, 1);
  const stepAfter = async (action: Promise<unknown>) =>
    (await Promise.all([scene.next('zoom'), action]))[0].step;
  await page.mouse.move(195, 400);
  expect(await stepAfter(page.mouse.wheel(0, 120))).toBe(-1);

  const input = await page.context().newCDPSession(page);
  const touch = (type: 'touchStart' | 'touchMove', spreadPx: number) =>
    input.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [0, 1].map((id) => ({ id, x: 100 + id * spreadPx, y: 400 })),
    });
  await touch('touchStart', 100);
  expect(await stepAfter(touch('touchMove', 160))).toBe(1);
  expect(await stepAfter(touch('touchMove', 100))).toBe(-1);
});
