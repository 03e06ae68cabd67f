import { addressOf, distinctTermsOf, extentOf, type Ranges } from '../seats/address';
import { cached } from '../seats/cached';
import { codeRangesOf } from '../seats/codes';
import { writeRanges } from '../seats/label';
import type { SeatSet } from '../seats/types';
import type { Term, Venue } from '../venue/model';
import type { Clue } from './clue';
import { MAX_FIELD_CHARS } from './limits';
import { sameSpellingsOf } from './spellings';
import type { SeatFields } from './types';

export const EMPTY_FIELDS: SeatFields = {
  level: '',
  side: '',
  gate: '',
  aisle: '',
  block: '',
  row: '',
  number: '',
};

/** A list too long for its field is left out, which only widens the form. */
function write(ranges: Ranges): string {
  const text = writeRanges(ranges, '〜', '・');
  return text.length < MAX_FIELD_CHARS ? text : '';
}

const onlyOf = (ids: (string | null)[] = []) => (ids.length === 1 && ids[0]) || '';

/**
 * The form for these seats. It has no field for a seat class, so a class is given by its blocks. A block
 * that only follows from the number is left out, since it would stop the user from changing the number.
 */
export function fieldsOf(venue: Venue, seats: SeatSet): SeatFields {
  const { query, runs } = seats;
  const address = addressOf(venue, seats);
  const all = (field: 'blocks' | 'rows') => {
    const labels = extentOf(runs)[field];
    return labels.includes('') ? [] : codeRangesOf(venue, field, labels);
  };
  return {
    level: onlyOf(distinctTermsOf(venue, address.levels, 'ja').map(({ id }) => id)),
    side: onlyOf(distinctTermsOf(venue, address.sides, 'ja').map(({ id }) => id)),
    gate: write(address.gates),
    aisle: write(address.aisles),
    block: write(
      query.zones || query.ground
        ? all('blocks')
        : query.blocks || query.sides?.includes(null)
          ? address.blocks
          : [],
    ),
    row: write(query.fromFront || query.fromBack ? all('rows') : address.rows),
    number: query.spots ? `≈${write(address.spots)}` : write(address.numbers),
  };
}

const ownSpellingsOf = cached(({ ja, en }: Term) => [ja, en].flatMap(sameSpellingsOf));

/** Of the terms that share a spelling, the one whose printed name it is. */
const idNamed = (terms: Term[], key: string) =>
  terms.find((term) => ownSpellingsOf(term).includes(key))?.id ?? '';

/** The form as far as the text gave it, valid or not. */
export function fieldsSaidBy(venue: Venue, clues: Clue[]): SeatFields {
  const fields = { ...EMPTY_FIELDS };
  for (const { field, force, text, meanings } of clues) {
    if (field === 'gate' || field === 'aisle') fields[field] ||= meanings.length > 0 ? text : '';
    else if (field === 'zone' || force !== 'firm') continue;
    else if (field === 'level' || field === 'side')
      fields[field] ||= onlyOf(meanings[0]?.[0][`${field}s`]) || idNamed(venue[`${field}s`], text);
    else fields[field] ||= text;
  }
  return fields;
}
