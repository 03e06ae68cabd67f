import { sortBy, unique } from 'remeda';
import { fold } from '../seat-text/fold';
import { MAX_PASTE_CHARS } from '../seat-text/limits';
import type { VenueSummary } from '../venue/model';
import { namesOf, plainOf } from './names';

/** Spaces are folded away, so short Latin nicknames turn up inside other words: SSA in "message". */
const SHORT_LATIN = /^[A-Z\d]{1,5}$/;

/** The venues that a paste names, in the order in which it names them. */
export function venuesNamedIn(summaries: VenueSummary[], text: string): VenueSummary[] {
  if (text.length > MAX_PASTE_CHARS) return [];
  const plain = plainOf(text);
  const latinWords = new Set(fold(text).match(/[A-Z]+/g));
  const mentions = summaries.flatMap((venue) =>
    namesOf(venue)
      .plain.filter((name) => (SHORT_LATIN.test(name) ? latinWords.has(name) : plain.includes(name)))
      .map((name) => ({ venue, start: plain.indexOf(name), end: plain.indexOf(name) + name.length })),
  );
  // One venue's nickname can be part of another's full name.
  const whole = mentions.filter(
    ({ start, end }) =>
      !mentions.some(
        (other) => other.start <= start && other.end >= end && other.end - other.start > end - start,
      ),
  );
  return unique(sortBy(whole, ({ start }) => start).map(({ venue }) => venue));
}
