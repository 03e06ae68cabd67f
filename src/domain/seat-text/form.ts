import { fromKeys } from 'remeda';
import { object, string } from 'yup';
import { cached } from '../seats/cached';
import { codesOf } from '../seats/codes';
import type { Venue } from '../venue/model';
import type { Clue } from './clue';
import { fold } from './fold';
import { lexiconOf } from './lexicon';
import { MAX_FIELD_CHARS } from './limits';
import { mentionsOf } from './mentions';
import { rewrite } from './rewrites';
import { tokenise } from './tokenise';
import type { FieldName, SeatFields } from './types';
import { clueOf } from './values';

export const FIELD_ORDER: FieldName[] = ['level', 'side', 'gate', 'aisle', 'block', 'row', 'number'];

/** A field is read as text with its unit after it, so it takes every form that a paste can. */
const UNITS = { gate: 'ゲート', aisle: '通路', block: 'ブロック', row: '列', number: '番' };

function typedClueOf(venue: Venue, name: keyof typeof UNITS, typed: string): Clue | null {
  // Half-typed ranges are read as far as they go.
  const text = fold(typed)
    .replace(/[ ~,、・-]+$/, '')
    .replace(/[,、]/g, '・')
    .trim();
  for (const phrase of [text + UNITS[name], text]) {
    const { tokens } = tokenise(lexiconOf(venue), rewrite(phrase));
    if (
      tokens.some(
        ({ sense, text: token }, index) =>
          sense.kind === 'text' ||
          token === '.' ||
          (index === 0 && sense.kind !== 'value' && sense.kind !== 'unit'),
      )
    )
      continue;
    const [values, ...others] = mentionsOf(lexiconOf(venue), tokens);
    if (values?.kind === 'values' && values.quantity && others.length === 0) {
      if (values.quantity === name && !text.startsWith('≈')) return clueOf(venue, values, name);
      if (values.quantity === 'spot' && name === 'number') return clueOf(venue, values, 'spot');
    }
  }
  const named = name !== 'number' && codesOf(venue)[`${name}s`].find(({ label }) => fold(label) === text);
  if (!named) return null;
  const force = name === 'gate' || name === 'aisle' ? 'hint' : 'firm';
  return { field: name, text, force, meanings: [[{ [`${name}s`]: [named.label] }]] };
}

function fieldClueOf(venue: Venue, name: FieldName, value: string): Clue | null {
  if (value.trim() === '' || value.length > MAX_FIELD_CHARS) return null;
  if (name !== 'level' && name !== 'side') return typedClueOf(venue, name, value);
  const term = venue[`${name}s`].find(({ id }) => id === value);
  return term ? { field: name, text: term.ja, force: 'firm', meanings: [[{ [`${name}s`]: [value] }]] } : null;
}

/** What the named fields say. Empty and unreadable ones say nothing. */
export const formCluesOf = (venue: Venue, fields: SeatFields, names: FieldName[]): Clue[] =>
  names.flatMap((name) => fieldClueOf(venue, name, fields[name]) ?? []);

/** Each field by itself: empty, or something that could be printed there. Whether the seat exists comes after. */
export const formSchemaOf = cached((venue: Venue) => {
  const field = (name: FieldName) =>
    string()
      .defined()
      .max(MAX_FIELD_CHARS)
      .test(
        'readable',
        (value) =>
          value.trim() === '' || value.length > MAX_FIELD_CHARS || fieldClueOf(venue, name, value) !== null,
      );
  return object(fromKeys(FIELD_ORDER, field));
});
