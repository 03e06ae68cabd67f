import { sortBy, sumBy } from 'remeda';
import { blocksWithSeats } from '../seats/select';
import type { SeatQuery } from '../seats/types';
import type { Block, Venue } from '../venue/model';
import { both, type Clue } from './clue';

/** One way to take the clues so far, with the blocks of any layout that have seats for it. */
export interface Candidate {
  query: SeatQuery;
  blocks: Block[];
}

/** The clue that left no seats, and what had been left before it. */
export interface DeadEnd {
  clue: Clue;
  before: Candidate;
}

const wholeVenue = (venue: Venue): Candidate => ({ query: {}, blocks: venue.blocks });

function narrowed(venue: Venue, { query, blocks }: Candidate, meaning: SeatQuery): Candidate[] {
  const next = both(query, meaning);
  const left = next ? blocksWithSeats(venue, blocks, next) : [];
  return next && left.length > 0 ? [{ query: next, blocks: left }] : [];
}

/** A block on the centre line has no side of its own, and its tickets may print either. */
const NO_SIDE: SeatQuery[] = [{ sides: [null] }];

/** Every way to meet all the clues, which come in the order of an address; or how far the best attempt got. */
export function meetAll(venue: Venue, clues: Clue[]): Candidate[] | DeadEnd {
  let furthest = { depth: -1, before: wholeVenue(venue) };
  function meetFrom(depth: number, candidate: Candidate): Candidate[] {
    const clue = clues[depth];
    if (!clue) return [candidate];
    if (depth > furthest.depth) furthest = { depth, before: candidate };
    for (const group of clue.field === 'side' ? [...clue.meanings, NO_SIDE] : clue.meanings) {
      const met = group
        .flatMap((meaning) => narrowed(venue, candidate, meaning))
        .flatMap((next) => meetFrom(depth + 1, next));
      if (met.length > 0) return met;
    }
    return [];
  }
  const met = meetFrom(0, furthest.before);
  return met.length > 0 ? met : { clue: clues[furthest.depth], before: furthest.before };
}

const narrowAll = (venue: Venue, candidates: Candidate[], meanings: SeatQuery[] = []) =>
  candidates.flatMap((candidate) => meanings.flatMap((meaning) => narrowed(venue, candidate, meaning)));

/**
 * Takes a word in its wider sense where another clue fits only that. A row or number alone never calls for
 * it, or a mistyped seat would turn up in another stand. A site's tag is the last to give way.
 */
export function loosen(venue: Venue, clues: Clue[]): Clue[] {
  const settled = [...clues];
  const loose = clues.filter((clue) => clue.loosely);
  for (const clue of sortBy(
    loose,
    ({ tagged }) => Boolean(tagged),
    ({ text }) => !text.includes('塁'),
  )) {
    const [strict, wide] = [clue.meanings[0], [clue.loosely!]].map((meanings) =>
      narrowAll(venue, [wholeVenue(venue)], meanings),
    );
    const callsForIt = (other: Clue) =>
      other !== clue &&
      (other.tagged || ['level', 'side', 'block', 'zone'].includes(other.field)) &&
      (other.force === 'firm' || !clue.tagged) &&
      other.meanings.every((group) => narrowAll(venue, strict, group).length === 0) &&
      narrowAll(venue, wide, other.meanings[0]).length > 0;
    if (settled.some(callsForIt)) settled[settled.indexOf(clue)] = { ...clue, meanings: [[clue.loosely!]] };
  }
  return settled;
}

const blockCountOf = (candidates: Candidate[]) => sumBy(candidates, ({ blocks }) => blocks.length);

function sharesBlock(some: Candidate[], others: Candidate[]): boolean {
  const blocks = new Set(some.flatMap((candidate) => candidate.blocks));
  return others.some((other) => other.blocks.some((block) => blocks.has(block)));
}

/** The candidates that a hint leaves, or null if none. One that it does not narrow keeps its shorter query. */
function hinted(venue: Venue, candidates: Candidate[], hint: Clue): Candidate[] | null {
  for (const group of hint.meanings) {
    const left = candidates.flatMap((candidate) => {
      const results = narrowAll(venue, [candidate], group);
      const isIdle =
        hint.field !== 'row' && results.some(({ blocks }) => blocks.length === candidate.blocks.length);
      return isIdle ? [candidate] : results;
    });
    if (left.length > 0) return left;
  }
  return null;
}

/** Narrows by each hint that agrees with the address, the most telling first, and lists those that do not. */
export function applyHints(venue: Venue, addressed: Candidate[], hints: Clue[]) {
  const tried = hints.map((hint) => ({ hint, left: hinted(venue, addressed, hint) }));
  let candidates = addressed;
  for (const { hint, left } of sortBy(
    tried,
    ({ hint }) => hint.field === 'row',
    ({ left }) => blockCountOf(left ?? []),
  )) {
    if (!left) continue;
    const together = candidates === addressed ? left : hinted(venue, candidates, hint);
    // Two hints that point to different places leave both to choose from.
    const isApart = !together && hint.field !== 'row' && !sharesBlock(candidates, left);
    candidates = isApart ? [...candidates, ...left] : (together ?? candidates);
  }
  const setAside = tried.filter(({ hint, left }) => !left && hint.force === 'hint').map(({ hint }) => hint);
  return { candidates, setAside };
}
