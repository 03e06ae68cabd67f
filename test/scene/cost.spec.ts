import { openHouse, type House } from '@/domain/venue/house';
import { expect, type Page } from '@playwright/test';
import { venueIds } from '../../tools/compiled-venues';
import { samplePlacesOf } from '../../tools/sample-places';
import { builtModelOf, housesOf, test, viewFrom } from './scene-test';

/** What has been drawn since it was last asked. */
const drawnOn = (page: Page) =>
  page.evaluate(() => {
    const { calls, triangles } = window.glMeter;
    Object.assign(window.glMeter, { calls: 0, triangles: 0 });
    return { calls, triangles };
  });

const megabytesOn = (page: Page) =>
  page.evaluate(() => [...window.glMeter.bytes.values()].reduce((sum, bytes) => sum + bytes) / 1e6);

function withEveryExtra({ venue, layout }: House): House {
  const { centreStage = null, backStage = null } = layout.stage?.extras ?? {};
  return openHouse(venue, layout, { runway: true, trolley: true, centreStage, backStage });
}

const [DOME] = housesOf('tokyo-dome');
const DOME_VIEW = viewFrom(DOME, samplePlacesOf(DOME).high);

test('a frame takes at most 40 draw calls and 300,000 triangles in every layout of every venue', async ({
  page,
  scene,
}) => {
  test.slow();
  // A wide window sees the most people, in the most detail.
  await page.setViewportSize({ width: 1000, height: 560 });
  await page.evaluate(() => (window.glMeter.isCountingOnly = true));
  for (const house of venueIds().flatMap(housesOf).map(withEveryExtra)) {
    await scene.load(house, builtModelOf(house));
    await scene.show(house, { ...viewFrom(house, samplePlacesOf(house).side), seeThrough: true });
    const { calls, triangles } = await drawnOn(page);
    expect.soft(calls, house.layout.modelAsset).toBeLessThanOrEqual(40);
    expect.soft(triangles, house.layout.modelAsset).toBeLessThanOrEqual(300_000);
    expect.soft(triangles, house.layout.modelAsset).toBeGreaterThan(10_000);
  }
});

test('an idle view draws nothing, and a drag redraws only flat pictures', async ({ page, scene }) => {
  await scene.load(DOME, builtModelOf(DOME));
  await scene.show(DOME, DOME_VIEW);
  await page.mouse.move(100, 400);
  await page.mouse.down();
  await page.mouse.move(250, 400, { steps: 10 });
  await page.screenshot();
  await drawnOn(page);

  await page.mouse.move(110, 400, { steps: 10 });
  const { triangles } = await drawnOn(page);
  expect(triangles).toBeGreaterThan(0);
  expect(triangles).toBeLessThan(200);

  await Promise.all([scene.next('drawn'), page.mouse.up()]);
  await drawnOn(page);
  await page.mouse.move(200, 300);
  await page.waitForTimeout(1000);
  expect(await drawnOn(page)).toEqual({ calls: 0, triangles: 0 });
});

test.describe('on a dense screen', () => {
  test.use({ deviceScaleFactor: 3 });

  test('textures and buffers stay under 96 MB, and do not grow over 50 changes of seat and venue', async ({
    page,
    scene,
  }) => {
    test.slow();
    await page.evaluate(() => (window.glMeter.isCountingOnly = true));
    async function megabytesAtDome() {
      await scene.load(DOME, builtModelOf(DOME));
      await scene.show(DOME, DOME_VIEW);
      await page.mouse.move(100, 400);
      await page.mouse.down();
      await page.mouse.move(130, 400, { steps: 3 });
      await Promise.all([scene.next('drawn'), page.mouse.up()]);
      await scene.picture(DOME, DOME_VIEW, { widthPx: 200, heightPx: 250 });
      return megabytesOn(page);
    }

    const before = await megabytesAtDome();
    const ids = venueIds();
    for (let visit = 0; visit < 25; visit++) {
      const houses = housesOf(ids[visit % ids.length]);
      const house = houses[visit % houses.length];
      const { low, high } = samplePlacesOf(house);
      await scene.load(house, builtModelOf(house));
      for (const place of [low, high]) await scene.show(house, viewFrom(house, place));
      expect(await megabytesOn(page), house.layout.modelAsset).toBeLessThan(96);
    }
    expect(before).toBeGreaterThan(10);
    expect(await megabytesAtDome()).toBe(before);
  });
});

test('a lost context comes back with the same picture, or else is reported', async ({ page, scene }) => {
  await scene.load(DOME, builtModelOf(DOME));
  await scene.show(DOME, DOME_VIEW);
  const before = await page.screenshot();
  const loser = await page.evaluateHandle(() =>
    document.querySelector('canvas')?.getContext('webgl2')?.getExtension('WEBGL_lose_context'),
  );
  const lose = () =>
    loser.evaluate(async (extension) => {
      extension?.loseContext();
      await new Promise((resolve) => window.addEventListener('webglcontextlost', resolve, true));
    });

  await lose();
  await Promise.all([scene.next('drawn'), loser.evaluate((extension) => extension?.restoreContext())]);
  expect((await page.screenshot()).equals(before)).toBe(true);

  expect((await Promise.all([scene.next('lost'), lose()]))[0]).toEqual({ type: 'lost' });
});
