import { ValidationError } from 'yup';
import type { Layout, Venue } from '../venue/model';
import { FIELD_ORDER, formCluesOf, formSchemaOf } from './form';
import { ERRORS, FIELD_ERRORS } from './messages';
import { refusal, resolve } from './resolve';
import type { Reading, SeatFields } from './types';

export { EMPTY_FIELDS, fieldsOf } from './field-values';
export { guidesFor } from './guides';

function firstUnreadable(venue: Venue, fields: SeatFields): Reading | null {
  for (const name of FIELD_ORDER) {
    try {
      formSchemaOf(venue).validateSyncAt(name, fields);
    } catch (error) {
      if (!ValidationError.isError(error)) throw error;
      return refusal(fields, name, error.type === 'max' ? ERRORS.fieldTooLong : FIELD_ERRORS[name]);
    }
  }
  return null;
}

/** Reads the entry form. The reading keeps the fields as they were typed. */
export function readFields(venue: Venue, fields: SeatFields, layout?: Layout): Reading {
  const unreadable = firstUnreadable(venue, fields);
  if (unreadable) return unreadable;
  const clues = formCluesOf(venue, fields, FIELD_ORDER);
  if (clues.length === 0) return refusal(fields, 'text', ERRORS.emptyForm);
  return { ...resolve(venue, clues, 'form', layout), fields };
}
