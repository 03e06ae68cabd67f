import { omit, uniqueBy } from 'remeda';
import { keyOf } from '../seats/key';
import { labelOf } from '../seats/label';
import type { SeatSet } from '../seats/types';
import type { Layout, Venue, Words } from '../venue/model';
import { both, type Clue } from './clue';
import { explain } from './dead-end';
import { fieldsOf, fieldsSaidBy } from './field-values';
import { MAX_CHOICES } from './limits';
import { ERRORS, FIELD_ERRORS, inEnglish, NOTES, QUESTIONS } from './messages';
import { loosen, meetAll, type DeadEnd } from './narrow';
import { withRowPrefix } from './row-prefix';
import { firmOf, search } from './search';
import type { FieldName, Found, Reading, SeatFields } from './types';

export const refusal = (fields: SeatFields, field: FieldName | 'text', message: Words): Reading => ({
  status: 'error',
  fields,
  field,
  message,
  nearest: null,
});

const isWayIn = (field: Clue['field']) => field === 'gate' || field === 'aisle';

/** A clue as a message quotes it. */
function quote({ ticket }: Venue, { field, text, force }: Clue): Words {
  const formats: Partial<Record<Clue['field'], Words>> = {
    gate: ticket.gateFormat,
    aisle: { ja: '{}通路', en: 'Aisle {}' },
    block: ticket.blockFormat,
    row: { ja: force === 'firm' ? `{}${ticket.rowWord}` : '{}列目', en: 'Row {}' },
    number: { ja: '{}番', en: 'Seat {}' },
  };
  const { ja, en } = formats[field] ?? { ja: '{}', en: '{}' };
  return { ja: ja.replace('{}', text), en: en.replace('{}', inEnglish(text)) };
}

function notesOn({ query, runs, blocks, count }: SeatSet): Words[] {
  const notes = runs.some((run) => run.approximate) ? [NOTES.folded] : [];
  if (query.spots) return notes;
  const isRange = (query.rows?.length ?? 0) > 1 || query.numbers?.some(([min, max]) => min < max);
  if (isRange && count === 1) notes.push(NOTES.oneOfRange);
  if ((query.rows || query.numbers) && blocks.some((block) => block.knownTo === 'block'))
    notes.push(NOTES.knownToBlock);
  else if (query.numbers && blocks.some((block) => block.knownTo === 'row')) notes.push(NOTES.knownToRow);
  return notes;
}

const isLabelOf = (venue: Venue, seats: SeatSet, text: string) =>
  !text.includes('\n') &&
  (['ja', 'en'] as const).some((language) => labelOf(venue, seats, language) === text);

function question(venue: Venue, fields: SeatFields, message: Words, places: Found[]): Reading {
  const choices = places.map((place) => ({
    ...place,
    label: { ja: labelOf(venue, place.seats, 'ja'), en: labelOf(venue, place.seats, 'en') },
  }));
  return { status: 'choose', fields, message, choices };
}

/** The earlier clue that cannot be true together with the one that failed. A missing seat has none. */
function rivalOf(venue: Venue, { clue }: DeadEnd, firm: Clue[]): Clue | undefined {
  if (clue.meanings.length === 0) return undefined;
  const isSeat = clue.field === 'row' || clue.field === 'number';
  return firm
    .slice(0, firm.indexOf(clue))
    .find((other) =>
      isSeat
        ? !both(other.meanings[0][0], clue.meanings[0][0])
        : !Array.isArray(meetAll(venue, [other, clue])),
    );
}

/** More than this, and what is left of the text does not place the seat. */
const PLACES_EACH_WAY = 4;

/** Against a side, only the L of 55L列 is in question, and the row stands. */
function withoutSideLetter(clue: Clue, kept: Clue): Clue[] {
  if (kept.field !== 'side' || (clue.field !== 'row' && clue.field !== 'number')) return [];
  return [{ ...clue, meanings: clue.meanings.map((group) => group.map((query) => omit(query, ['sides']))) }];
}

/** Offers the seats that each side of a contradiction gives. */
function eitherWay(venue: Venue, deadEnd: DeadEnd, clues: Clue[], preferred?: Layout): Reading | null {
  const rival = rivalOf(venue, deadEnd, firmOf(clues));
  if (!rival) return null;
  const pair = [rival, deadEnd.clue];
  const places = pair.flatMap((kept, index) => {
    const dropped = pair[1 - index];
    // Without its block, a level or side alone is no seat worth offering.
    if (dropped.field === 'block' && kept.field !== 'block' && !clues.some(({ field }) => field === 'number'))
      return [];
    const opposes = (clue: Clue) =>
      clue.field === dropped.field &&
      clue.force === 'firm' &&
      !Array.isArray(meetAll(venue, firmOf([kept, clue])));
    const outcome = search(
      venue,
      clues.flatMap((clue) => (clue === kept || !opposes(clue) ? clue : withoutSideLetter(clue, kept))),
      preferred,
    );
    return 'places' in outcome && outcome.places.length <= PLACES_EACH_WAY ? outcome.places : [];
  });
  if (places.length === 0) return null;
  const distinct = uniqueBy(places, ({ seats }) => keyOf(seats));
  const [a, b] = pair.map((clue) => quote(venue, clue));
  return question(venue, fieldsSaidBy(venue, clues), QUESTIONS.contradiction(a, b), distinct);
}

/** Intersects the clues with the venue's real seats. In a form, a contradiction is the later field's error. */
export function resolve(
  venue: Venue,
  said: Clue[],
  source: { text: string } | 'form',
  preferred?: Layout,
): Reading {
  const clues = loosen(venue, withRowPrefix(venue, said));
  const outcome = search(venue, clues, preferred);
  if ('clue' in outcome) {
    const choice = source !== 'form' ? eitherWay(venue, outcome, clues, preferred) : null;
    return (
      choice ?? {
        status: 'error',
        fields: fieldsSaidBy(venue, clues),
        ...explain(venue, outcome, clues, preferred),
      }
    );
  }

  const { places, setAside } = outcome;
  const fields = fieldsSaidBy(
    venue,
    clues.filter((clue) => !setAside.includes(clue)),
  );
  if (places.length === 0) {
    const way = setAside.map(({ field }) => field).find(isWayIn);
    return way ? refusal(fields, way, FIELD_ERRORS[way]) : refusal(fields, 'text', ERRORS.noSeat);
  }
  if (places.length > MAX_CHOICES) return refusal(fields, 'block', ERRORS.blockNeeded);
  // Links hold labels. One must open its own place, even where other terms share its words.
  const named =
    places.length > 1 && source !== 'form'
      ? places.filter(({ seats }) => isLabelOf(venue, seats, source.text))
      : places;
  if (named.length !== 1) return question(venue, fields, QUESTIONS.severalPlaces, places);

  const [{ layout, seats }] = named;
  // Tickets print more gates than any chart shows, and a numbered seat has no need of them.
  const missed = setAside.filter(
    ({ field, meanings }) => meanings.length > 0 || !isWayIn(field) || !seats.query.numbers,
  );
  const own = fieldsOf(venue, seats);
  return {
    status: 'found',
    layout,
    seats,
    fields: { ...own, gate: own.gate || fields.gate, aisle: own.aisle || fields.aisle },
    notes: [
      ...notesOn(seats),
      ...missed.map((clue) => NOTES[clue.meanings.length > 0 ? 'setAside' : 'unknown'](quote(venue, clue))),
    ],
  };
}
