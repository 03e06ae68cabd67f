import { boundsOf } from '@/domain/geometry/polygon';
import { toRadians, type Vec3 } from '@/domain/geometry/vector';
import { planShapesOf } from '@/domain/plan/shapes';
import type { SceneView, ShareCard } from '@/scene/messages';
import type { PNG } from 'pngjs';
import type { SceneDriver } from '../../tools/scene-driver';
import { tinyBlock, tinyHouse } from '../fixtures/tiny-house';
import { panelModelOf } from './panel-model';
import { viewFrom } from './scene-test';

export const PITCHER_HEIGHT_M = 1.7;
const PITCHER_MIDDLE: Vec3 = [0, 0.25 + PITCHER_HEIGHT_M / 2, -18.3];

export const focalPxOf = (shorterSidePx: number, fovDeg: number) =>
  shorterSidePx / 2 / Math.tan(toRadians(fovDeg / 2));

/** A game on a black ground, seen by its only spectator from beside the mound. */
export async function watchPitcher(scene: SceneDriver, distanceM: number) {
  const block = tinyBlock({ origin: [distanceM, 0, PITCHER_MIDDLE[2]], facingDeg: 270, seats: 1 });
  const house = tinyHouse({ blocks: [block], layout: { type: 'baseball', stage: null } });
  await scene.load(house, await panelModelOf(house, [0, 0, 50], 0));
  const viewAt = (power: number): SceneView => ({
    ...viewFrom(house, { block, rowIndex: 0, column: 0 }, power),
    lookAt: PITCHER_MIDDLE,
  });
  const card: ShareCard = {
    language: 'en',
    appName: 'App',
    venueName: 'Park',
    layoutName: 'Game',
    seatLabel: '</script><img src=x>',
    figures: [{ caption: 'Distance', value: `${distanceM} m` }],
    estimateLine: 'An estimate',
    map: {
      shapes: planShapesOf(house),
      bounds: boundsOf(house.layout.rim),
      target: [0, 0],
      pin: null,
      areaPath: null,
    },
  };
  return { house, viewAt, card };
}

const BLACK_UP_TO = 12;

/** Measures what is not black in the middle quarter of a picture's width. */
export function figureIn({ width, height, data }: PNG, rows = height) {
  const xs: number[] = [];
  const ys: number[] = [];
  for (let y = 0; y < rows; y++) {
    for (let x = Math.round((3 * width) / 8); x < (5 * width) / 8; x++) {
      const at = 4 * (y * width + x);
      if (Math.max(data[at], data[at + 1], data[at + 2]) <= BLACK_UP_TO) continue;
      xs.push(x);
      ys.push(y);
    }
  }
  const meanOf = (values: number[]) => values.reduce((sum, value) => sum + value, 0) / values.length;
  // The first and last rows are on average half covered.
  return { x: meanOf(xs), y: meanOf(ys), heightPx: ys[ys.length - 1] - ys[0] };
}
