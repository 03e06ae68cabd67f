import { toKatakana } from 'wanakana';
import { fold } from '../seat-text/fold';
import { cached } from '../seats/cached';
import type { VenueSummary } from '../venue/model';
import { namesOf, SEPARATORS } from './names';

/** No name is this long, and folding a whole paste would be slow. */
const MAX_SEARCH_CHARS = 100;

/** Width, case, spaces and the kana script make no difference to a search. */
const soundOf = (text: string) =>
  fold(toKatakana(text.normalize('NFKC'), { passRomaji: true })).replace(SEPARATORS, '');

const soundsOf = cached((venue: VenueSummary) => namesOf(venue).map(soundOf).join(' '));

/** The venues with every word of the text in a name, reading or nickname, in their given order. */
export function searchVenues(summaries: VenueSummary[], text: string): VenueSummary[] {
  if (text.length > MAX_SEARCH_CHARS) return [];
  const words = text.split(/\s+/).map(soundOf);
  return summaries.filter((venue) => words.every((word) => soundsOf(venue).includes(word)));
}
