import { unique } from 'remeda';
import { sameSpellingsOf, spellingKeyOf } from '../seat-text/spellings';
import type { Language, Side, Term, Venue } from '../venue/model';
import { cached } from './cached';
import { codeRangesOf, type CodeField } from './codes';
import { blocksWithSeats } from './select';
import type { SeatQuery, SeatRun, SeatSet, Span } from './types';

export type Ranges = [first: string | number, last: string | number][];

/** A set as a ticket would print it: what was asked for, cut to the seats that exist. */
export interface Address {
  levels: Term[];
  sides: Side[];
  /** Seats with no side and no block name were asked for, apart from those either side of them. */
  isCentreLine: boolean;
  blocks: Ranges;
  rows: Ranges;
  numbers: Span[];
  spots: Span[];
  gates: Ranges;
  aisles: Ranges;
}

/** The printed blocks, rows and numbers that occur in some runs. */
export const extentOf = cached((runs: SeatRun[]) => {
  const blocks = new Set<string>();
  const rows = new Set<string>();
  const numbers: Span = [Infinity, -Infinity];
  runs.forEach(({ blockLabel, row, number, count }) => {
    blocks.add(blockLabel);
    rows.add(row);
    if (number < numbers[0]) numbers[0] = number;
    if (number + count - 1 > numbers[1]) numbers[1] = number + count - 1;
  });
  return { blocks: [...blocks], rows: [...rows], numbers };
});

const clip = (spans: Span[], [min, max]: Span) =>
  spans
    .map((span): Span => [Math.max(span[0], min), Math.min(span[1], max)])
    .filter((span) => span[0] <= span[1]);

/** For each level and side, the ids of all the terms that its printed name can mean. */
const namesakesIn = cached(({ levels, sides }: Venue) => {
  const namesakes = new Map<Term, Record<Language, string[]>>();
  for (const terms of [levels, sides]) {
    const spellings = terms.map(
      ({ ja, en, aliases }) => new Set([ja, en, ...aliases].flatMap(sameSpellingsOf)),
    );
    const idsOf = (name: string) =>
      terms.filter((_, index) => spellings[index].has(spellingKeyOf(name))).map(({ id }) => id);
    for (const term of terms) namesakes.set(term, { ja: idsOf(term.ja), en: idsOf(term.en) });
  }
  return namesakes;
});

/** The terms that need printing: those that another's name does not already take in. */
export const distinctTermsOf = (venue: Venue, terms: Term[], language: Language) =>
  terms.filter(
    (term, index) =>
      !terms.slice(0, index).some((other) => namesakesIn(venue).get(other)![language].includes(term.id)),
  );

/** Whether the names of these levels and sides take in other seats too, as 1階 may take in the outfield. */
function namesMore(venue: Venue, query: SeatQuery, levels: Term[], sides: Term[]): boolean {
  const [wideLevels, wideSides] = [levels, sides].map((terms) =>
    unique(terms.flatMap((term) => Object.values(namesakesIn(venue).get(term)!).flat())),
  );
  if (wideLevels.length + wideSides.length === levels.length + sides.length) return false;
  const wide = {
    ...query,
    levels: levels.length > 0 ? wideLevels : undefined,
    sides: sides.length > 0 ? wideSides : undefined,
  };
  const isAmong = (terms: Term[], id: string | null) =>
    terms.length === 0 || terms.some((term) => term.id === id);
  return blocksWithSeats(venue, venue.blocks, wide).some(
    (block) => !isAmong(levels, block.floor) || !isAmong(sides, block.side),
  );
}

export function addressOf(venue: Venue, { query, runs, blocks, count }: SeatSet): Address {
  const extent = extentOf(runs);
  const rangesOf = (field: CodeField, labels: string[] = []): Ranges =>
    labels.length > 1
      ? codeRangesOf(venue, field, labels, query[field])
      : labels.filter(Boolean).map((label) => [label, label]);

  const knowsRows = query.spots || blocks.every((block) => block.knownTo !== 'block');
  const knowsNumbers = blocks.every((block) => block.knownTo === 'seat');
  const hasSides = blocks.every((block) => block.side !== null);
  // Several levels or sides are worth naming only if they were asked for.
  const named = <Kind extends Term>(terms: Kind[], key: 'floor' | 'side', isAsked: boolean) => {
    const present = terms.filter(({ id }) => blocks.some((block) => block[key] === id));
    return present.length === 1 || isAsked ? present : [];
  };
  const sides = hasSides ? named(venue.sides, 'side', query.sides !== undefined) : [];
  const isSideEnough = !query.levels && (count === 1 || !namesMore(venue, query, [], sides));
  const levels = named(venue.levels, 'floor', !isSideEnough);
  const isLabelled = !extent.blocks.includes('');
  const isSideless =
    count > 1 &&
    query.sides?.[0] === null &&
    blocksWithSeats(venue, venue.blocks, { ...query, levels: [blocks[0].floor], sides: undefined }).some(
      ({ side }) => side,
    );
  // Blocks or numbers must say "on neither side" and "on this level, not its namesake".
  const needsMore =
    count > 1 && !query.blocks && ((isSideless && isLabelled) || namesMore(venue, query, levels, sides));
  const namesBlocks = query.blocks || extent.blocks.length === 1 || (needsMore && isLabelled);
  const namesRows =
    query.rows || (extent.rows.length === 1 && (count === 1 || (levels.length === 1 && sides.length === 1)));
  const numbers =
    count === 1 || (needsMore && !isLabelled && !query.numbers)
      ? [extent.numbers]
      : clip(query.numbers ?? [], extent.numbers);
  return {
    levels,
    sides,
    isCentreLine: isSideless && !isLabelled,
    blocks: rangesOf('blocks', namesBlocks ? extent.blocks : []),
    rows: rangesOf('rows', knowsRows && namesRows ? extent.rows : query.rows),
    numbers: knowsNumbers ? numbers : (query.numbers ?? []),
    spots: clip(query.spots ?? [], extent.numbers),
    gates: rangesOf('gates', query.gates),
    aisles: rangesOf('aisles', query.aisles),
  };
}
