import type { Polygon } from '../geometry/polygon';
import { between, distance3 } from '../geometry/vector';
import { deckDepthOf, type Place } from '../venue/block';
import { openBlocksOf, type House } from '../venue/house';
import type { Block } from '../venue/model';
import { hiddenPctOf } from './crowd';
import { recommendedPowerAt, USUAL_POWERS } from './optics';
import { isCovered, sunDirectionAt, sunStateUnder } from './sun';
import type { HeatMetric, HeatPatch, SunState } from './types';
import { BODY, eyeAt, type Viewer } from './viewer';

/** One entry for each band of the legend, best first. A number is the most that its band holds. */
export const HEAT_BANDS = {
  distance: [20, 40, 60, 80, 100, 130, Infinity],
  blocking: [10, 30, 50, 70, 100],
  power: USUAL_POWERS,
  sun: ['coveredShade', 'shade', 'coveredSun', 'sun', 'facing'],
} as const satisfies Record<HeatMetric, readonly (number | string)[]>;

type SunBand = (typeof HEAT_BANDS.sun)[number];

/** About how many patches a venue is cut into: fewer where each costs more. */
const PATCHES: Record<HeatMetric, number> = { distance: 4000, power: 4000, sun: 2500, blocking: 900 };
const BATCHES = 150;
const BLOCKING_STRIPS = 8;

function sunBandOf(state: SunState, covered: boolean): SunBand {
  if (state === 'shade' || state === 'dark') return covered ? 'coveredShade' : 'shade';
  return covered ? 'coveredSun' : state;
}

function graderOf(house: House, metric: HeatMetric, viewer: Viewer, at: Date): (place: Place) => number {
  if (metric === 'sun') {
    const sun = house.venue.site && sunDirectionAt(house.venue.site, at);
    return (place) =>
      HEAT_BANDS.sun.indexOf(
        sunBandOf(sun ? sunStateUnder(house, place, sun) : 'shade', isCovered(house, place)),
      );
  }
  const distanceM = (place: Place) => distance3(eyeAt(place, viewer), house.target);
  const measure = {
    distance: distanceM,
    power: (place: Place) => recommendedPowerAt(distanceM(place)),
    blocking: (place: Place) => hiddenPctOf(house, place, viewer, BODY.leanM, BLOCKING_STRIPS),
  }[metric];
  return (place) => {
    const value = measure(place);
    return HEAT_BANDS[metric].findIndex((most) => value <= most);
  };
}

/** The strip of deck under these rows. The last strip takes in the walkway behind. */
function outlineOf(block: Block, fromRow: number, toRow: number): Polygon {
  const corners = block.deck.outline;
  const rowShare = block.rowDepth / deckDepthOf(block);
  const front = fromRow * rowShare;
  const back = toRow === block.rowCount ? 1 : toRow * rowShare;
  return [
    between(corners[0], corners[3], front),
    between(corners[1], corners[2], front),
    between(corners[1], corners[2], back),
    between(corners[0], corners[3], back),
  ];
}

/** Colours every open block, each patch by its middle seat. A batch is a few milliseconds' work. */
export function* heatPatchesOf(
  house: House,
  metric: HeatMetric,
  viewer: Viewer,
  at: Date,
): Generator<HeatPatch[]> {
  const bandAt = graderOf(house, metric, viewer, at);
  const blocks = openBlocksOf(house);
  const rowsAPatch = Math.max(1, blocks.reduce((rows, block) => rows + block.rowCount, 0) / PATCHES[metric]);
  let batch: HeatPatch[] = [];
  for (const block of blocks) {
    const patches = Math.max(1, Math.round(block.rowCount / rowsAPatch));
    for (let patch = 0; patch < patches; patch++) {
      const fromRow = Math.floor((patch * block.rowCount) / patches);
      const toRow = Math.floor(((patch + 1) * block.rowCount) / patches);
      const rowIndex = Math.floor((fromRow + toRow) / 2);
      const band = bandAt({ block, rowIndex, column: Math.floor(block.seatsPerRow[rowIndex] / 2) });
      batch.push({ block, outline: outlineOf(block, fromRow, toRow), band });
      if (batch.length < PATCHES[metric] / BATCHES) continue;
      yield batch;
      batch = [];
    }
  }
  if (batch.length > 0) yield batch;
}
