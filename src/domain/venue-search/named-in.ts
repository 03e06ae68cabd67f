import { sortBy, unique } from 'remeda';
import { fold } from '../seat-text/fold';
import { MAX_PASTE_CHARS } from '../seat-text/limits';
import { cached } from '../seats/cached';
import type { VenueSummary } from '../venue/model';
import { namesOf, SEPARATORS } from './names';

/** A name with any spacing, but never inside a longer English word. */
function patternOf(name: string): RegExp {
  const characters = [...name];
  const [start, end] = [characters[0], characters.at(-1)].map((character = '') => /[A-Z]/.test(character));
  const body = characters
    .map((character) => character.replace(/[$()*+?[\\\]^{|}]/, '\\$&'))
    .join("[ ・.'’-]{0,3}");
  return new RegExp(`${start ? '(?<![A-Z])' : ''}${body}${end ? '(?![A-Z])' : ''}`);
}

const spellingsOf = cached((venue: VenueSummary) =>
  namesOf(venue).map((name) => fold(name).replace(SEPARATORS, '')),
);

/** The venues that a paste names, in the order in which it names them. */
export function venuesNamedIn(summaries: VenueSummary[], text: string): VenueSummary[] {
  if (text.length > MAX_PASTE_CHARS) return [];
  const folded = fold(text);
  const joined = folded.replace(SEPARATORS, '');
  const mentions = summaries.flatMap((venue) =>
    spellingsOf(venue).flatMap((name) => {
      const match = joined.includes(name) && patternOf(name).exec(folded);
      return match ? [{ venue, start: match.index, end: match.index + match[0].length }] : [];
    }),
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
