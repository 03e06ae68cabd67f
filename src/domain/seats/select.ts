import { toDegrees } from '../geometry/vector';
import { floorAt } from '../venue/block';
import type { House } from '../venue/house';
import type { Block, Venue } from '../venue/model';
import { cached } from './cached';
import { ownRunsOf, runningRunsOf, throughRunsOf } from './numberings';
import { numberSpanOf, printedBlockOf, rowsAroundIn } from './row-depth';
import type { SeatQuery, SeatRun, SeatSet, Span } from './types';

const ANY_ROW: Span = [-Infinity, Infinity];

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

function inArea(all: Block[], query: SeatQuery): Block[] {
  const { levels, sides, blocks, zones, gates, aisles, ground } = query;
  // A row and number alone never mean a floor whose tickets always name a block.
  const mayBeFloor = Boolean(levels || blocks || zones || gates);
  return all.filter(
    (block) =>
      (!blocks || blocks.includes(block.label) || (block.floorPlace && countsThrough(block, query))) &&
      (!levels || levels.includes(block.floor)) &&
      (!sides || sides.includes(block.side)) &&
      (mayBeFloor || block.floorPlace?.numberedThrough !== false) &&
      (!zones || sharesAny(zones, block.zones)) &&
      (!gates || sharesAny(gates, block.gates)) &&
      (!aisles || sharesAny(aisles, block.aisles)) &&
      (!ground || groundOf(block)[ground]),
  );
}

function rowIndexSpanOf(venue: Venue, block: Block, { fromFront, fromBack }: SeatQuery): Span {
  if (!fromFront && !fromBack) return ANY_ROW;
  const last = block.rowCount - 1;
  const { ahead, behind } = rowsAroundIn(venue)(block);
  const [frontMin, frontMax] = fromFront ?? ANY_ROW;
  const [backMin, backMax] = fromBack ?? ANY_ROW;
  return [
    Math.max(frontMin - 1 - ahead, last + behind + 1 - backMax),
    Math.min(frontMax - 1 - ahead, last + behind + 1 - backMin),
  ];
}

/** A number that runs on across the floor is folded into the width of the block's row. */
function foldedRuns(run: SeatRun, [min, max]: Span, seatsAcross: number): SeatRun[] {
  const width = run.block.seatsPerRow[run.rowIndex];
  const span: Span = [min, Math.min(max, seatsAcross, min + width - 1)];
  const number = min - ((min - 1) % width) + run.column;
  return [number, number + width].flatMap(
    (first) => cut({ ...run, number: first, approximate: true }, span) ?? [],
  );
}

function cut(run: SeatRun, span: Span): SeatRun | null {
  const last = run.number + run.count - 1;
  if (span[0] <= run.number && span[1] >= last) return run;
  if (span[0] > last || span[1] < run.number || span[0] > span[1]) return null;
  const number = Math.max(span[0], run.number);
  return {
    ...run,
    column: run.column + number - run.number,
    number,
    count: Math.min(span[1], last) - number + 1,
  };
}

/** The block's seats that meet the query, front row first. It stops once it has `enough` runs. */
function runsIn(venue: Venue, block: Block, query: SeatQuery, enough: number): SeatRun[] {
  const { floorPlace, knownTo } = block;
  const rows = knownTo !== 'block' || query.spots ? query.rows : undefined;
  let asked = knownTo === 'seat' ? query.numbers : query.spots;
  if (knownTo === 'seat' && query.spots) return [];
  if (rows?.length === 1 && !floorPlace && !block.rowLabels.includes(rows[0])) return [];
  if (asked?.length === 1 && !floorPlace) {
    const own = numberSpanOf(block);
    if (asked[0][0] > own[1] || asked[0][1] < own[0]) return [];
    if (asked[0][0] <= own[0] && asked[0][1] >= own[1]) asked = undefined;
  }

  const isThrough = countsThrough(block, query);
  const named = asked && block.label && !isThrough ? floorPlace : null;
  const isRunning = named && !rows && !query.fromFront && !query.fromBack;
  const all = (isThrough ? throughRunsOf : isRunning ? runningRunsOf : ownRunsOf)(block);
  const indexes = rowIndexSpanOf(venue, block, query);
  const runs: SeatRun[] = [];
  for (let index = 0; index < all.length && runs.length < enough; index++) {
    const run = all[index];
    if (run.rowIndex < indexes[0] || run.rowIndex > indexes[1] || (rows && !rows.includes(run.row))) continue;
    if (!asked) runs.push(run);
    for (let at = 0; asked && at < asked.length; at++) {
      const part = cut(run, asked[at]);
      if (part) runs.push(part);
      else if (named && query.blocks && !isRunning && asked[at][0] > numberSpanOf(block)[1]) {
        runs.push(...foldedRuns(run, asked[at], named.seatsAcross));
      }
    }
  }
  return runs;
}

/** Those of `blocks` that hold a seat of the query. Far cheaper than listing the seats. */
export function blocksWithSeats(venue: Venue, blocks: Block[], query: SeatQuery): Block[] {
  const isWhole = !(query.rows || query.numbers || query.spots || query.fromFront || query.fromBack);
  const area = inArea(blocks, query);
  return isWhole ? area : area.filter((block) => runsIn(venue, block, query, 1).length > 0);
}

/** `runs` must not be empty, and must keep each block's runs together. */
export function seatSetOf(query: SeatQuery, runs: SeatRun[]): SeatSet {
  const blocks: Block[] = [];
  let count = 0;
  for (let index = 0, block; index < runs.length; index++) {
    if (runs[index].block !== block) blocks.push((block = runs[index].block));
    count += runs[index].count;
  }
  return { query, runs, blocks, count };
}

/** How many of the query's row and number this block cannot check, and so matches whatever they are. */
export function guessesOf({ knownTo }: Block, { rows, numbers, spots }: SeatQuery): number {
  if (knownTo === 'seat' || spots) return 0;
  return (numbers ? 1 : 0) + (rows && knownTo === 'block' ? 1 : 0);
}

/** A seat that is known to fit wins over an area that only might, unless the query names that area's block. */
function withoutGuesses(seats: SeatSet): SeatSet {
  const { query, blocks, runs } = seats;
  const guesses = blocks.map((block) => guessesOf(block, query));
  const fewest = Math.min(...guesses);
  if (guesses.every((count) => count === fewest)) return seats;
  const surest = blocks.filter((_, index) => guesses[index] === fewest);
  const sureNames = new Set(surest.map(printedBlockOf));
  const named = query.blocks
    ? blocks.filter((block) => block.label && !sureNames.has(printedBlockOf(block)))
    : [];
  const kept = new Set([...surest, ...named]);
  return seatSetOf(
    query,
    runs.filter((run) => kept.has(run.block)),
  );
}

/** Seats in closed blocks, or under a runway, are included: a ticket can still name them. */
export function selectSeats(house: House, query: SeatQuery): SeatSet | null {
  const runs: SeatRun[] = [];
  for (const block of inArea(house.blocks, query)) {
    runs.push(...runsIn(house.venue, block, query, Infinity));
  }
  return runs.length > 0 ? withoutGuesses(seatSetOf(query, runs)) : null;
}
