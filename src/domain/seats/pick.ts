import { rightOf, type Vec3 } from '../geometry/vector';
import { eyeHeightM, postureFor, usualViewer } from '../sight/viewer';
import { floorAt, type Place } from '../venue/block';
import { unclearedOf, type House } from '../venue/house';
import type { Seat, SeatPick, SeatQuery, SeatRun, SeatSet } from './types';

/** A run on the plan: its first seat, and the step to the next. */
interface Line {
  run: SeatRun;
  start: Vec3;
  stepX: number;
  stepZ: number;
}

function lineOf(run: SeatRun): Line {
  const { facingDeg, direction, seatWidth } = run.block;
  const right = rightOf(facingDeg);
  const stepM = direction * seatWidth;
  return { run, start: floorAt(run), stepX: right[0] * stepM, stepZ: right[1] * stepM };
}

function seatIn({ count: _, ...first }: SeatRun, offset: number): Seat {
  return { ...first, column: first.column + offset, number: first.number + offset };
}

/** In a straight run the nearest seat is at the foot of the perpendicular, and the farthest at an end. */
function extremeSeat(lines: Line[], point: Vec3, which: 'nearest' | 'farthest'): Seat {
  const sign = which === 'nearest' ? 1 : -1;
  let best = { score: Infinity, run: lines[0].run, offset: 0 };
  for (const { run, start, stepX, stepZ } of lines) {
    const x = point[0] - start[0];
    const y = point[1] - start[1];
    const z = point[2] - start[2];
    const last = run.count - 1;
    const foot = (x * stepX + z * stepZ) / (stepX * stepX + stepZ * stepZ);
    const offset = sign > 0 ? Math.max(0, Math.min(last, Math.round(foot))) : foot > last / 2 ? 0 : last;
    const acrossX = x - offset * stepX;
    const acrossZ = z - offset * stepZ;
    const score = sign * (acrossX * acrossX + y * y + acrossZ * acrossZ);
    if (score < best.score) best = { score, run, offset };
  }
  return seatIn(best.run, best.offset);
}

function centreOf(lines: Line[]): Vec3 {
  let [x, y, z, seatCount] = [0, 0, 0, 0];
  for (const { run, start, stepX, stepZ } of lines) {
    const middle = (run.count - 1) / 2;
    x += (start[0] + middle * stepX) * run.count;
    y += start[1] * run.count;
    z += (start[2] + middle * stepZ) * run.count;
    seatCount += run.count;
  }
  return [x / seatCount, y / seatCount, z / seatCount];
}

/** A set's runs without the chairs that the stage set-up takes out, unless it takes them all. */
function remainingRunsOf(house: House, { runs }: SeatSet): SeatRun[] {
  if (house.cuts.size === 0) return runs;
  const remaining = runs.flatMap((run) =>
    unclearedOf(house, run.block, run.rowIndex, [run.column, run.column + run.count - 1]).map(
      ([first, last]) => ({ ...seatIn(run, first - run.column), count: last - first + 1 }),
    ),
  );
  return remaining.length > 0 ? remaining : runs;
}

/**
 * The seats that stand for a set: nearest to and farthest from the target, and closest to the set's centre.
 * They are judged at the default eye height, so that a height slider never moves the pin.
 */
export function pickSeats(house: House, seats: SeatSet): Record<SeatPick, Seat> {
  const { target, layout } = house;
  const lines = remainingRunsOf(house, seats).map(lineOf);
  const eyeM = eyeHeightM(usualViewer(postureFor('auto', layout.type)));
  const belowTarget: Vec3 = [target[0], target[1] - eyeM, target[2]];
  return {
    nearest: extremeSeat(lines, belowTarget, 'nearest'),
    typical: extremeSeat(lines, centreOf(lines), 'nearest'),
    farthest: extremeSeat(lines, belowTarget, 'farthest'),
  };
}

/** The query that selects this one chair. */
export function queryOfPlace({ block, rowIndex, column }: Place): SeatQuery {
  const number = block.firstNumbers[rowIndex] + column;
  return {
    levels: [block.floor],
    sides: [block.side],
    blocks: [block.label],
    rows: [block.rowLabels[rowIndex]],
    [block.knownTo === 'seat' ? 'numbers' : 'spots']: [[number, number]],
  };
}
