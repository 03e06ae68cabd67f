import type { VenueSummary } from '../venue/model';
import { namesOf, soundOf } from './names';

/** No name is this long, and folding a whole paste would be slow. */
const MAX_SEARCH_CHARS = 100;

/** The venues with every word of the text in a name, reading or nickname, in their given order. */
export function searchVenues(summaries: VenueSummary[], text: string): VenueSummary[] {
  if (text.length > MAX_SEARCH_CHARS) return [];
  const words = text.split(/\s+/).map(soundOf);
  return summaries.filter((venue) => words.every((word) => namesOf(venue).sounds.includes(word)));
}
