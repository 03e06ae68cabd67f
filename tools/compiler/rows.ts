import { dot, move, subtract, type Vec2 } from '@/domain/geometry/vector';
import { clamp, range, sortBy } from 'remeda';
import type { Band, BaySource } from './bands';
import type { Bay } from './bays';
import { fault } from './fault';
import { labelsIn, numberOf, numbersIn, rampOf, wordsIn } from './notation/series';

/** The narrowest chairs in the oldest ballparks. A tight row is squeezed to this, and then takes from its aisles. */
export const MIN_SEAT_WIDTH_M = 0.39;

/** The share of a row's spare width that lies before its seats. */
const ALIGNMENTS: Record<string, number> = { start: 0, centre: 0.5, end: 1 };

export interface Row {
  /** Within the band. */
  index: number;
  /** By rising number; never empty. */
  seats: { number: number; at: Vec2 }[];
}

export interface Seating {
  rows: Row[];
  seatWidthM: number;
  /** 1 where numbers grow the way that the edge was written. */
  sense: 1 | -1;
}

type RowTable = (names: string[], row: string) => Set<number> | null;

/** Keys are rows, or `blocks/rows` with labels or tags; values are seat numbers. */
export function rowTableOf(table: Record<string, string> = {}): RowTable {
  const entries = Object.entries(table).map(([key, numbers]) => {
    const [rows, blocks] = key.split('/').reverse().map(labelsIn);
    return { rows, blocks, numbers: numbersIn(numbers) };
  });
  return (names, row) => {
    const found = entries.filter(
      ({ rows, blocks }) => rows.includes(row) && (blocks?.some((name) => names.includes(name)) ?? true),
    );
    return found.length > 0 ? new Set(found.flatMap(({ numbers }) => numbers)) : null;
  };
}

function rowIndexesOf({ rowLabels }: Band, { firstRow, lastRow }: BaySource, standRows: string[]): number[] {
  // A limit may name a row of another band of the stand.
  const indexOf = (label: string) => {
    if (rowLabels.includes(label)) return rowLabels.indexOf(label);
    if (!standRows.includes(label)) fault(`there is no row ${label}`);
    return standRows.indexOf(label) - standRows.indexOf(rowLabels[0]);
  };
  const [from, to] = [firstRow ? indexOf(firstRow) : 0, lastRow ? indexOf(lastRow) : Infinity];
  return range(0, rowLabels.length).filter((index) => index >= from && index <= to);
}

interface BandNumbering {
  standRows: string[];
  kept: RowTable;
  omitted: RowTable;
  /** The last number that each row has reached, for bays that run on. */
  reached: Map<number, number>;
}

/** Numbers one bay's rows and sets their seats out between its aisles. */
export function seatingOf(bay: Bay, band: Band, source: BaySource, numbering: BandNumbering): Seating {
  const usualWidthM = numberOf(source.seatWidth);
  const [startAisleM, endAisleM = startAisleM] = wordsIn(source.aisleWidth).map(numberOf);
  const aislesM = (startAisleM + endAisleM) / 2;
  const alignment = ALIGNMENTS[source.align] ?? fault(`align must be start, centre or end`);
  if (!['along', 'against'].includes(source.numbering)) fault('numbering must be along or against');
  const isAgainst = source.numbering === 'against';
  const names = [source.block, ...wordsIn(source.tag)];

  const indexes = rowIndexesOf(band, source, numbering.standRows);
  const fit = /^fit(?:<(\d+))?$/.exec(source.seats);
  const counts = fit ? null : rampOf(source.seats, indexes.length).map(Math.round);
  const lines = indexes.map((index, nth) => {
    const [start, end] = bay.endsAt(band.frontM + (index + 0.5) * band.depthM);
    const widthM = dot(subtract(end, start), bay.along);
    const fitting = Math.floor((widthM - aislesM) / usualWidthM + 1e-6);
    const count = counts?.[nth] ?? clamp(fitting, { min: 0, max: Number(fit?.[1] ?? Infinity) });
    const first = source.last
      ? numberOf(source.last) - count + 1
      : source.first === '+'
        ? (numbering.reached.get(index) ?? 0) + 1
        : numberOf(source.first);
    numbering.reached.set(index, first + count - 1);
    const kept = numbering.kept(names, band.rowLabels[index]);
    const numbers = range(first, first + count).filter((number) => kept?.has(number) ?? true);
    if (numbers.length > 0 && numbers.length * MIN_SEAT_WIDTH_M > widthM) {
      fault(`row ${band.rowLabels[index]} has ${numbers.length} seats in ${widthM.toFixed(1)} m`);
    }
    return { index, start, widthM, numbers: isAgainst ? numbers.reverse() : numbers };
  });

  const filled = lines.filter(({ numbers }) => numbers.length > 0);
  const roomM = Math.min(
    usualWidthM,
    ...filled.map(({ widthM, numbers }) => (widthM - aislesM) / numbers.length),
  );
  const seatWidthM = Math.max(MIN_SEAT_WIDTH_M, Math.floor(roomM * 100 + 1e-6) / 100);

  const printed = (number: number) =>
    (source.mirror ? numberOf(source.mirror) - number : number) + numberOf(source.add);
  const rows = filled.map(({ index, start, widthM, numbers }) => {
    const spareM = widthM - numbers.length * seatWidthM;
    const aisleShare = Math.min(1, spareM / (aislesM || 1));
    const leadM = (aisleShare * startAisleM) / 2 + alignment * (spareM - aisleShare * aislesM);
    const omitted = numbering.omitted(names, band.rowLabels[index]);
    const seats = numbers.flatMap((number, column) =>
      omitted?.has(number)
        ? []
        : { number: printed(number), at: move(start, bay.along, leadM + (column + 0.5) * seatWidthM) },
    );
    return { index, seats: sortBy(seats, ({ number }) => number) };
  });
  return {
    rows: rows.filter(({ seats }) => seats.length > 0),
    seatWidthM,
    sense: isAgainst === Boolean(source.mirror) ? 1 : -1,
  };
}
