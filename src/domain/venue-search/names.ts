import type { VenueSummary } from '../venue/model';

export const namesOf = (venue: VenueSummary) => [venue.name, venue.reading, venue.nameEn, ...venue.aliases];

/** What may or may not be written between the words of a name. */
export const SEPARATORS = /[\s・.'’-]+/g;
