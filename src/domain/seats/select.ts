import { toDegrees } from '../geometry/vector';
import { floorAt, stretchesOf } from '../venue/block';
import type { House } from '../venue/house';
import type { Block, Venue } from '../venue/model';
import { cached } from './cached';
import { numberSpanOf, rowsAroundIn } from './row-depth';
import type { SeatQuery, SeatRun, SeatSet, Span } from './types';

const EVERY_NUMBER: Span[] = [[-Infinity, Infinity]];

/**
 * Bearings from home plate, off the line to centre field; the foul lines are at 45°. The two overlap,
 * because the corners by the poles are sold under either name.
 */
const INFIELD_FROM_DEG = 43;
const OUTFIELD_TO_DEG = 58;
const OUTFIELD_FROM_M = 80;

const groundOf = cached((block: Block) => {
  const [x, , z] = floorAt({ block, rowIndex: 0, column: block.seatsPerRow[0] / 2 });
  const bearingDeg = toDegrees(Math.atan2(Math.abs(x), -z));
  return {
    infield: !block.floorPlace && bearingDeg > INFIELD_FROM_DEG,
    outfield: !block.floorPlace && bearingDeg < OUTFIELD_TO_DEG && Math.hypot(x, z) > OUTFIELD_FROM_M,
  };
});

const sharesAny = (wanted: string[], own: string[]) => own.some((value) => wanted.includes(value));

/** Whether the query counts this block's rows and numbers through the whole floor. */
const countsThrough = (block: Block, { blocks, rows, numbers }: SeatQuery) =>
  block.floorPlace !== null &&
  block.floorPlace.numberedThrough &&
  block.label !== '' &&
  (blocks ? blocks.includes('') : rows !== undefined || numbers !== undefined);

function isInArea(block: Block, query: SeatQuery): boolean {
  const { levels, sides, blocks, zones, gates, aisles, ground } = query;
  if (levels && !levels.includes(block.floor)) return false;
  if (sides && !sides.includes(block.side)) return false;
  if (blocks && !blocks.includes(block.label) && !countsThrough(block, query)) return false;
  // A row and number alone never mean a floor whose tickets always name a block.
  if (block.floorPlace?.numberedThrough === false && !(levels || blocks || zones || gates)) return false;
  return (
    (!zones || sharesAny(zones, block.zones)) &&
    (!gates || sharesAny(gates, block.gates)) &&
    (!aisles || sharesAny(aisles, block.aisles)) &&
    (!ground || groundOf(block)[ground])
  );
}

function rowIndexSpanOf(venue: Venue, block: Block, { fromFront, fromBack }: SeatQuery): Span {
  const last = block.rowCount - 1;
  if (!fromFront && !fromBack) return [0, last];
  const { ahead, behind } = rowsAroundIn(venue)(block);
  const [frontMin, frontMax] = fromFront ?? EVERY_NUMBER[0];
  const [backMin, backMax] = fromBack ?? EVERY_NUMBER[0];
  return [
    Math.max(0, frontMin - 1 - ahead, last + behind + 1 - backMax),
    Math.min(last, frontMax - 1 - ahead, last + behind + 1 - backMin),
  ];
}

/** Numbers asked for, and the number that column 0 has in their numbering. */
type Window = [min: number, max: number, firstNumber: number];

/** Numbers that run on across the floor, folded into a row of `width` seats. */
function foldedWindows([min, max]: Span, width: number, seatsAcross: number): Window[] {
  const last = Math.min(max, seatsAcross, min + width - 1);
  const firstNumber = min - ((min - 1) % width);
  return [
    [min, last, firstNumber],
    [min, last, firstNumber + width],
  ];
}

/** The block's seats that meet the query, front row first. It stops at the row that gives `enough` runs. */
function runsIn(venue: Venue, block: Block, query: SeatQuery, enough: number): SeatRun[] {
  const { floorPlace, knownTo } = block;
  const rows = knownTo !== 'block' || query.spots ? query.rows : undefined;
  const asked = knownTo === 'seat' ? query.numbers : query.spots;
  if (knownTo === 'seat' && query.spots) return [];
  if (asked && !floorPlace) {
    const own = numberSpanOf(block);
    if (!asked.some((span) => span[0] <= own[1] && span[1] >= own[0])) return [];
  }

  const through = countsThrough(block, query) ? floorPlace : null;
  const named = asked && query.blocks && block.label && !through ? floorPlace : null;
  const isRunning = named && !rows && !query.fromFront && !query.fromBack;
  const blockLabel = through ? '' : block.label;
  const indexes = rowIndexSpanOf(venue, block, query);
  const runs: SeatRun[] = [];
  let seatsAhead = 0;

  for (let rowIndex = indexes[0]; rowIndex <= indexes[1] && runs.length < enough; rowIndex++) {
    const width = block.seatsPerRow[rowIndex];
    const row = through ? `${through.rowsBefore + rowIndex + 1}` : isRunning ? '' : block.rowLabels[rowIndex];
    if (rows && !rows.includes(row)) continue;
    const own = through ? through.seatsBefore + 1 : isRunning ? seatsAhead + 1 : block.firstNumbers[rowIndex];
    seatsAhead += width;

    for (const span of asked ?? EVERY_NUMBER) {
      const approximate = named !== null && !isRunning && span[0] >= own + width;
      const windows = approximate ? foldedWindows(span, width, named.seatsAcross) : [[span[0], span[1], own]];
      for (const window of windows) {
        for (const stretch of stretchesOf(block, rowIndex)) {
          const firstNumber = window[2];
          const column = Math.max(stretch[0], window[0] - firstNumber);
          const count = Math.min(stretch[1], window[1] - firstNumber) - column + 1;
          const number = firstNumber + column;
          if (count > 0) runs.push({ block, rowIndex, column, blockLabel, row, number, approximate, count });
        }
      }
    }
  }
  return runs;
}

/** Those of `blocks` that hold a seat of the query. Far cheaper than listing the seats. */
export function blocksWithSeats(venue: Venue, blocks: Block[], query: SeatQuery): Block[] {
  const isWhole = !(query.rows || query.numbers || query.spots || query.fromFront || query.fromBack);
  return blocks.filter(
    (block) => isInArea(block, query) && (isWhole || runsIn(venue, block, query, 1).length > 0),
  );
}

/** `runs` must not be empty, and must keep each block's runs together. */
export function seatSetOf(query: SeatQuery, runs: SeatRun[]): SeatSet {
  const blocks: Block[] = [];
  let count = 0;
  for (const run of runs) {
    if (blocks[blocks.length - 1] !== run.block) blocks.push(run.block);
    count += run.count;
  }
  return { query, runs, blocks, count };
}

/** Seats in closed blocks, or under a runway, are included: a ticket can still name them. */
export function selectSeats(house: House, query: SeatQuery): SeatSet | null {
  const runs: SeatRun[] = [];
  for (const block of house.blocks) {
    if (isInArea(block, query)) runs.push(...runsIn(house.venue, block, query, Infinity));
  }
  return runs.length > 0 ? seatSetOf(query, runs) : null;
}
