import { sortBy, sumBy } from 'remeda';
import { cached } from '../seats/cached';
import { blocksWithSeats, guessesOf } from '../seats/select';
import type { SeatQuery } from '../seats/types';
import type { Block, Venue } from '../venue/model';
import { both, standsOf, withLoose, type Clue } from './clue';
import { isBaseWord } from './spellings';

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

const wholeVenue = cached((venue: Venue): Candidate => ({ query: {}, blocks: venue.blocks }));

const resultsOf = cached((_: Candidate) => new WeakMap<SeatQuery, Candidate[]>());

function narrowed(venue: Venue, candidate: Candidate, meaning: SeatQuery): Candidate[] {
  // The lexicon gives the same object for a word each time, and level and side sift the most blocks.
  const results = meaning.levels || meaning.sides ? resultsOf(candidate) : null;
  const known = results?.get(meaning);
  if (known) return known;
  const query = both(candidate.query, meaning);
  const blocks = query ? blocksWithSeats(venue, candidate.blocks, query) : [];
  const result = query && blocks.length > 0 ? [{ query, blocks }] : [];
  results?.set(meaning, result);
  return result;
}

const NO_SIDE: SeatQuery = { sides: [null] };

const centreLineOf = cached(({ blocks }: Venue): SeatQuery => ({
  ...standsOf(blocks.filter(({ side }) => side)),
  ...NO_SIDE,
}));

/**
 * A block with no side of its own takes any side word. But a whole level that has no sides must be named,
 * and two sides that disagree do not mean the middle.
 */
function sidelessMeaningsOf(venue: Venue, side: Clue, clues: Clue[]): SeatQuery[] {
  if (
    clues.some(
      (other) => other !== side && other.field === 'side' && !both(other.meanings[0][0], side.meanings[0][0]),
    )
  )
    return [];
  return [clues.some(({ field }) => field === 'level' || field === 'block') ? NO_SIDE : centreLineOf(venue)];
}

/** Every way to meet all the clues, which come in the order of an address; or how far the best attempt got. */
export function meetAll(venue: Venue, clues: Clue[], start = wholeVenue(venue)): Candidate[] | DeadEnd {
  let furthest = { depth: -1, before: start };
  function meetFrom(depth: number, candidate: Candidate): Candidate[] {
    const clue = clues[depth];
    if (!clue) return [candidate];
    if (depth > furthest.depth) furthest = { depth, before: candidate };
    for (const group of clue.field === 'side'
      ? [...clue.meanings, sidelessMeaningsOf(venue, clue, clues)]
      : clue.meanings) {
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

export const narrowAll = (venue: Venue, candidates: Candidate[], meanings: SeatQuery[] = []) =>
  candidates.flatMap((candidate) => meanings.flatMap((meaning) => narrowed(venue, candidate, meaning)));

/**
 * Takes a word in its wider sense where another clue fits only that. A row or number alone never calls for
 * it, or a mistyped seat would turn up in another stand. A site's tag is the last to give way.
 */
export function loosen(venue: Venue, clues: Clue[]): Clue[] {
  let settled = clues;
  const loose = clues.filter((clue) => clue.loosely);
  for (const clue of sortBy(
    loose,
    ({ tagged }) => Boolean(tagged),
    ({ text }) => !isBaseWord(text),
  )) {
    const [strict, wide] = [clue.meanings[0], [clue.loosely!]].map((meanings) =>
      narrowAll(venue, [wholeVenue(venue)], meanings),
    );
    // 外野 上段 is the back of the outfield, and never an upper deck that is called 上段.
    const isOutfield = clue.field === 'level' && clue.text.includes('外野');
    const callers = isOutfield ? ['block'] : ['level', 'side', 'block', 'zone'];
    const callsForIt = (other: Clue) =>
      other !== clue &&
      (other.tagged || callers.includes(other.field)) &&
      (other.force === 'firm' || !clue.tagged) &&
      other.meanings.every((group) => narrowAll(venue, strict, group).length === 0) &&
      narrowAll(venue, wide, other.meanings[0]).length > 0;
    if (settled.some(callsForIt)) settled = withLoose(settled, clue);
  }
  return settled;
}

const blockCountOf = (candidates: Candidate[]) => sumBy(candidates, ({ blocks }) => blocks.length);

/** Beside seats that are known to fit, areas that only might fit are never selected, and so are no loss. */
function losesSeats({ query, blocks }: Candidate, result: Candidate): boolean {
  const [before, after] = [blocks, result.blocks].map((some) =>
    some.filter((block) => guessesOf(block, query) === 0),
  );
  return query.blocks || before.length === 0
    ? result.blocks.length < blocks.length
    : after.length < before.length;
}

/** The candidates that a hint leaves, or null if none. One that it does not narrow keeps its shorter query. */
function hinted(venue: Venue, candidates: Candidate[], hint: Clue): Candidate[] | null {
  for (const group of hint.meanings) {
    const left = candidates.flatMap((candidate) => {
      const results = narrowAll(venue, [candidate], group);
      const isIdle = hint.field !== 'row' && results.some((result) => !losesSeats(candidate, result));
      return isIdle ? [candidate] : results;
    });
    // A gate of another part of the same stand says nothing, and counts as left out.
    const isVain =
      hint.field !== 'row' && group !== hint.meanings[0] && blockCountOf(left) === blockCountOf(candidates);
    if (left.length > 0 && !isVain) return left;
  }
  return null;
}

/**
 * A query cannot ask for two zones at once, so it keeps one, on the levels and sides where they overlap.
 * Hints that point to different places leave both to choose from.
 */
function reconciled(venue: Venue, candidates: Candidate[], others: Candidate[]): Candidate[] {
  const blocks = new Set(others.flatMap((other) => other.blocks));
  const shared = candidates.flatMap((candidate) => candidate.blocks).filter((block) => blocks.has(block));
  return shared.length > 0 ? narrowAll(venue, candidates, [standsOf(shared)]) : [...candidates, ...others];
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
    candidates =
      together ??
      (hint.field === 'row' || hint.force === 'implied' ? candidates : reconciled(venue, candidates, left));
  }
  const setAside = tried.filter(({ hint, left }) => !left && hint.force === 'hint').map(({ hint }) => hint);
  return { candidates, setAside };
}
