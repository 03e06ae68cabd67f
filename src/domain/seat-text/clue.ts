import { unique } from 'remeda';
import type { SeatQuery, Span } from '../seats/types';
import type { Block } from '../venue/model';
import type { FieldName } from './types';

/** One thing that a text or a form says about the seat. */
export interface Clue {
  field: FieldName | 'zone';
  /** The word or the values, as messages and the form show them. */
  text: string;
  /**
   * A `firm` clue must hold. A `hint` narrows the seats if it can. An `implied` one is a weak hint, such
   * as the outfield in ライト: it gives way to any word for an area, and is dropped without a note.
   */
  force: 'firm' | 'hint' | 'implied';
  /**
   * What it may mean. A later group counts only if the earlier ones lead to no seat; the meanings within a
   * group are equally good, and become choices.
   */
  meanings: SeatQuery[][];
  /** What a word can also cover, where another clue calls for it: 3塁側 for a seat in left field. */
  loosely?: SeatQuery;
  /** It comes from a resale site's own 【…】 tag. */
  tagged?: boolean;
}

export const constrains = (clue: Clue, key: keyof SeatQuery) =>
  clue.meanings[0]?.some((meaning) => key in meaning) ?? false;

/** The clues, with one of them taken in its wider sense. */
export const withLoose = (clues: Clue[], loose: Clue) =>
  clues.map((clue) => (clue === loose && clue.loosely ? { ...clue, meanings: [[clue.loosely]] } : clue));

const LISTS = ['levels', 'sides', 'blocks', 'rows', 'zones', 'gates', 'aisles'] as const;

const overlaps = (a: Span[], b: Span[]) =>
  a
    .flatMap((one) => b.map((other): Span => [Math.max(one[0], other[0]), Math.min(one[1], other[1])]))
    .filter((span) => span[0] <= span[1]);

/** The query that asks for both, or null where they exclude each other whatever the venue. */
export function both(a: SeatQuery, b: SeatQuery): SeatQuery | null {
  const query = { ...a, ...b };
  for (const key of LISTS) {
    const others: (string | null)[] | undefined = b[key];
    const shared = others && a[key]?.filter((value) => others.includes(value));
    if (shared?.length === 0) return null;
    if (shared) Object.assign(query, { [key]: shared });
  }
  if (a.numbers && b.numbers) query.numbers = overlaps(a.numbers, b.numbers);
  if (a.ground && b.ground && a.ground !== b.ground) return null;
  return query.numbers?.length === 0 ? null : query;
}

/** The levels and sides that these blocks are on. */
export const standsOf = (blocks: Block[]) => ({
  levels: unique(blocks.map((block) => block.floor)),
  ...(blocks.every((block) => block.side !== null) && { sides: unique(blocks.map((block) => block.side)) }),
});

/** In order, with those that touch joined. */
export function joinSpans(spans: Span[]): Span[] {
  const joined: Span[] = [];
  for (const [min, max] of [...spans].sort((a, b) => a[0] - b[0])) {
    const last = joined[joined.length - 1];
    if (last && min <= last[1] + 1) last[1] = Math.max(last[1], max);
    else joined.push([min, max]);
  }
  return joined;
}
