import { toDegrees } from '@/domain/geometry/vector';
import { PANEL } from '@/domain/sight/blocks-ahead';
import { hiddenPctOf } from '@/domain/sight/crowd';
import { readoutsOf } from '@/domain/sight/readouts';
import { openHouse, type House } from '@/domain/venue/house';
import { CARD_SIZE, type SceneView } from '@/scene/messages';
import { expect } from '@playwright/test';
import { PNG } from 'pngjs';
import type { SceneDriver } from '../../tools/scene-driver';
import { SEATED, STANDING, tinyBlock, tinyHouse } from '../fixtures/tiny-house';
import { figureIn, focalPxOf, PITCHER_HEIGHT_M, watchPitcher } from './lone-pitcher';
import { panelModelOf } from './panel-model';
import { decode, test, viewFrom } from './scene-test';

for (const { power, distanceM, realFovDeg } of [
  { power: 1, distanceM: 6, realFovDeg: null },
  { power: 8, distanceM: 30, realFovDeg: null },
  { power: 12, distanceM: 60, realFovDeg: 4.2 },
]) {
  test(`a figure covers the predicted pixels at ${power}×, on screen and in the shared image`, async ({
    page,
    scene,
  }) => {
    const { house, viewAt, card } = await watchPitcher(scene, distanceM);
    const view = { ...viewAt(power), optics: { power, realFovDeg } };
    const errorIn = (picture: PNG, rows?: number) => {
      const predictedPx = (PITCHER_HEIGHT_M / distanceM) * focalPxOf(picture.width, realFovDeg ?? 60 / power);
      return Math.abs(figureIn(picture, rows).heightPx / predictedPx - 1);
    };

    await scene.show(house, view);
    expect(errorIn(PNG.sync.read(await page.screenshot()))).toBeLessThan(0.02);

    const shared = decode(await scene.card(house, view, card));
    expect({ widthPx: shared.width, heightPx: shared.height }).toEqual(CARD_SIZE);
    expect(errorIn(shared, shared.width)).toBeLessThan(0.02);
  });
}

const STRIP = { widthPx: 384, heightPx: 64 };

/** How much of the panel's light arrives: the picture with the panel lit, less the same with it dark. */
async function panelLightOf(scene: SceneDriver, house: House, view: SceneView, crowds: number) {
  const { eye, distanceM } = readoutsOf(house, view.place, view.viewer);
  const optics = { power: 1, realFovDeg: toDegrees(2 * Math.atan((0.75 * PANEL.heightM) / distanceM)) };
  let light = 0;
  for (const brightness of [0, 0.4]) {
    await scene.load(house, await panelModelOf(house, eye, brightness));
    for (let crowdSeed = 0; crowdSeed < crowds; crowdSeed++) {
      const { data } = decode(await scene.picture(house, { ...view, optics, crowdSeed }, STRIP));
      for (let green = 1; green < data.length; green += 4)
        light += brightness > 0 ? data[green] : -data[green];
    }
  }
  return light / crowds;
}

async function drawnHiddenPctOf(scene: SceneDriver, house: House, view: SceneView, crowds: number) {
  const empty = openHouse(house.venue, { ...house.layout, closedBlockIds: house.blocks.map(({ id }) => id) });
  return (
    100 * (1 - (await panelLightOf(scene, house, view, crowds)) / (await panelLightOf(scene, empty, view, 1)))
  );
}

const FLOOR = tinyBlock({ origin: [-10, 0, 10], rowCount: 24 });
const RAKE = tinyBlock({ origin: [-10, 2, 16], rowCount: 9, rowRise: 0.2 });
const BALCONY = tinyBlock({ origin: [-10, 5, 15], rowCount: 6, rowRise: 0.38 });

const SEATS = [
  { name: 'floor row 5', block: FLOOR, rowIndex: 4, column: 20, viewer: STANDING },
  { name: 'floor row 12, to one side', block: FLOOR, rowIndex: 11, column: 33, viewer: STANDING },
  {
    name: 'floor row 24, behind short people',
    block: FLOOR,
    rowIndex: 23,
    column: 20,
    viewer: { ...STANDING, frontHeightCm: 150 },
  },
  { name: 'a gentle rake, seated', block: RAKE, rowIndex: 8, column: 26, viewer: SEATED },
  { name: 'a steep rake, standing', block: BALCONY, rowIndex: 5, column: 20, viewer: STANDING },
];

for (const { name, viewer, ...place } of SEATS) {
  test(`the crowd hides what the sightlines say on ${name}`, async ({ scene }) => {
    const house = tinyHouse({ blocks: [place.block] });
    const drawnPct = await drawnHiddenPctOf(
      scene,
      house,
      { ...viewFrom(house, place), viewer, leanM: 0 },
      24,
    );
    expect(drawnPct).toBeGreaterThan(10);
    expect(Math.abs(drawnPct - hiddenPctOf(house, place, viewer, 0))).toBeLessThan(5);
  });
}

test('see-through uncovers the stage from a buried seat', async ({ scene }) => {
  const house = tinyHouse({ blocks: [FLOOR] });
  const view = {
    ...viewFrom(house, { block: FLOOR, rowIndex: 20, column: 20 }),
    viewer: { ...STANDING, frontHeightCm: 180 },
  };
  expect(await drawnHiddenPctOf(scene, house, view, 1)).toBeGreaterThan(85);
  expect(await drawnHiddenPctOf(scene, house, { ...view, seeThrough: true }, 1)).toBeLessThan(30);
});
