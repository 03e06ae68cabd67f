import type { Place } from '../venue/block';
import { isOccupied, type House } from '../venue/house';
import { PANEL } from './blocks-ahead';
import { NEAREST_M, rowsInView, type RowInView } from './rows-in-view';
import { BODY, eyeAt, headTopM, type Viewer } from './viewer';

/** The panel is sampled at the middles of this many strips and levels. */
const STRIPS = 48;
const LEVELS = 8;
const LEVEL_M = PANEL.heightM / LEVELS;

const HALF_HEAD_M = BODY.headWidthM / 2;
const HALF_SHOULDERS_M = BODY.shoulderWidthM / 2;

/** Statures are followed this many standard deviations either way, which leaves out 1 in 2,000. */
const SPREADS = 3.5;
const STEPS_A_SPREAD = 64;
const STEPS = 2 * SPREADS * STEPS_A_SPREAD;

/** A ray with less chance than this of being clear is followed no further. */
const HOPELESS = 0.002;

/** The share of people shorter than each step of stature: the normal curve, summed. */
const SHORTER = new Float64Array(STEPS);
for (let step = 1; step < STEPS; step++) {
  const spreads = step / STEPS_A_SPREAD - SPREADS;
  const density = Math.exp(-(spreads ** 2) / 2) / Math.sqrt(2 * Math.PI);
  SHORTER[step] = SHORTER[step - 1] + density / STEPS_A_SPREAD;
}

interface Outlook {
  house: House;
  rows: RowInView[];
  rangeM: number;
  eyeY: number;
  lowestLevelY: number;
  /** The crown of the shortest person followed, and the steps of stature in each metre above it. */
  shortestM: number;
  stepsAMetre: number;
}

/** Fills `clear` with the chance that each level of one strip is in view, and returns their sum. */
function lookAlong(outlook: Outlook, leanM: number, stripM: number, clear: Float64Array): number {
  const { house, rows, rangeM, eyeY, lowestLevelY, shortestM, stepsAMetre } = outlook;
  const drift = (stripM - leanM) / rangeM;
  // People are as wide from any side, so a slanting ray meets them over more of the way across.
  const slant = Math.hypot(1, drift);
  const halfHeadM = HALF_HEAD_M * slant;
  const halfShouldersM = HALF_SHOULDERS_M * slant;
  const alongPerMiss = drift / (slant * slant);
  const lowestSlope = (lowestLevelY - eyeY) / rangeM;
  const levelSteps = (LEVEL_M * stepsAMetre) / rangeM;
  let firstOpen = 0;
  let firstOpenY = lowestLevelY;
  clear.fill(1);

  for (let index = 0; index < rows.length; index++) {
    const row = rows[index];
    if (row.reachY < firstOpenY) break;
    // The ray misses column 0 by `missM`, and each further column by `missStepM` more.
    const missM = row.sideM - leanM - drift * row.alongM;
    const missStepM = row.sideStepM - drift * row.alongStepM;
    const edgeM = missStepM < 0 ? -halfShouldersM : halfShouldersM;
    const to = (edgeM - missM) / missStepM;
    if (to < row.firstColumn) continue;
    const from = (-edgeM - missM) / missStepM;
    if (from > row.lastColumn) continue;

    const first = from > row.firstColumn ? Math.ceil(from) : row.firstColumn;
    for (let column = first; column <= to && column <= row.lastColumn; column++) {
      const personM = row.alongM + column * row.alongStepM;
      if (personM < NEAREST_M || personM >= rangeM) continue;
      const asideM = missM + column * missStepM;
      const alongM = personM + asideM * alongPerMiss;
      const offCentre = asideM / halfHeadM;
      const onHead = 1 - offCentre * offCentre;
      const dropM = onHead > 0 ? (BODY.headHeightM / 2) * (1 - Math.sqrt(onHead)) : BODY.shoulderDropM;
      const stride = levelSteps * alongM;
      let step =
        (eyeY + lowestSlope * alongM + dropM - row.floorY - shortestM) * stepsAMetre + firstOpen * stride;
      if (step >= STEPS || !isOccupied(house, row.block, row.rowIndex, column)) continue;

      for (let level = firstOpen; level < LEVELS && step < STEPS; level++, step += stride) {
        const chance = step > 0 ? clear[level] * SHORTER[step | 0] : 0;
        if (chance > HOPELESS) {
          clear[level] = chance;
        } else {
          clear[level] = 0;
          firstOpen++;
          firstOpenY += LEVEL_M;
        }
      }
      if (firstOpen === LEVELS) return 0;
    }
  }

  let sum = 0;
  for (let level = firstOpen; level < LEVELS; level++) sum += clear[level];
  return sum;
}

/** The expected share of each level of the panel that is in view, from the bottom up. */
function sharesInView(house: House, place: Place, viewer: Viewer, leanM: number, strips: number) {
  const eye = eyeAt(place, viewer);
  const spreadCm = SPREADS * BODY.statureSpreadCm;
  const shortestM = headTopM(viewer.frontHeightCm - spreadCm, viewer.posture);
  const tallestM = headTopM(viewer.frontHeightCm + spreadCm, viewer.posture);
  const rows = rowsInView(house, eye, tallestM, leanM);
  const shares = new Float64Array(LEVELS);
  const outlook: Outlook = {
    house,
    rows,
    rangeM: Math.hypot(house.target[0] - eye[0], house.target[2] - eye[2]),
    eyeY: eye[1],
    lowestLevelY: house.target[1] - PANEL.heightM / 2 + LEVEL_M / 2,
    shortestM,
    stepsAMetre: STEPS / (tallestM - shortestM),
  };

  const leans = leanM > 0 ? [0, -leanM, leanM] : [0];
  const clear = new Float64Array(LEVELS);
  const best = new Float64Array(LEVELS);
  for (let strip = 0; strip < strips; strip++) {
    const stripM = ((strip + 0.5) / strips - 0.5) * PANEL.widthM;
    let bestSum = -1;
    for (let lean = 0; lean < leans.length && bestSum < LEVELS; lean++) {
      const sum = lookAlong(outlook, leans[lean], stripM, clear);
      if (sum <= bestSum) continue;
      bestSum = sum;
      best.set(clear);
    }
    for (let level = 0; level < LEVELS; level++) shares[level] += best[level];
  }
  return shares.map((sum) => sum / strips);
}

/**
 * The expected share of the panel that a full house hides. Each strip is seen from the best of three
 * positions: upright, or leaning `leanM` to either side. Fewer strips give a quicker, rougher figure.
 */
export function hiddenPctOf(
  house: House,
  place: Place,
  viewer: Viewer,
  leanM: number,
  strips = STRIPS,
): number {
  const shares = sharesInView(house, place, viewer, leanM, strips);
  return 100 * (1 - shares.reduce((sum, share) => sum + share) / LEVELS);
}

/** Gives the share of the panel's width that shows over the crowd, by the height above the panel's foot. */
export function shareByHeightOf(house: House, place: Place, viewer: Viewer): (heightM: number) => number {
  const shares = sharesInView(house, place, viewer, BODY.leanM, STRIPS);
  return (heightM) => shares[Math.floor(heightM / LEVEL_M)];
}
