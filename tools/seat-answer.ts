import { heightSchema } from '@/domain/saved/settings';
import { readSeat } from '@/domain/seat-text/read';
import type { Found, Reading } from '@/domain/seat-text/types';
import { extentOf } from '@/domain/seats/address';
import { codesOf } from '@/domain/seats/codes';
import { seatLabelOf } from '@/domain/seats/label';
import { pickSeats } from '@/domain/seats/pick';
import { seatSetOf } from '@/domain/seats/select';
import { answersOf } from '@/domain/sight/answers';
import { readoutsOf } from '@/domain/sight/readouts';
import { sunStateAt } from '@/domain/sight/sun';
import { DEFAULT_HEIGHTS, postureFor } from '@/domain/sight/viewer';
import { openHouse } from '@/domain/venue/house';
import { LAYOUT_TYPES, type Venue } from '@/domain/venue/model';
import { mapValues, pick } from 'remeda';
import { object, string, ValidationError, type InferType } from 'yup';

const questionSchema = object({
  venue: string().required(),
  text: string().defined(),
  layoutType: string().oneOf(LAYOUT_TYPES),
  selfHeightCm: heightSchema.optional(),
  frontHeightCm: heightSchema.optional(),
  posture: string().oneOf(['seated', 'standing'] as const),
  at: string().test(
    'time',
    '${path} must be an ISO time, such as 2026-08-01T14:00+09:00',
    (at) => at === undefined || (/^\d{4}-\d\d-\d\dT/.test(at) && !Number.isNaN(instantOf(at).getTime())),
  ),
})
  .strict()
  .label('The question');

type Question = InferType<typeof questionSchema>;

export type VenueLoader = (name: string) => Promise<Venue | null>;

/** A time with no zone is Japan's. */
const instantOf = (at: string) => new Date(/(?:Z|[+-]\d\d:?\d\d)$/.test(at) ? at : `${at}+09:00`);

export const refusal = (field: 'venue' | 'text' | 'level' | 'block' | 'row' | 'number', message: string) =>
  ({ status: 'error', field, message }) as const;

/** The answer has no field for a side, a gate or an aisle. */
const ANSWER_FIELDS = {
  text: 'text',
  level: 'level',
  side: 'level',
  gate: 'block',
  aisle: 'block',
  block: 'block',
  row: 'row',
  number: 'number',
} as const;

/** All the choices as one set, in the layout of the floor if that is among them. */
function foundIn(reading: Exclude<Reading, { status: 'error' }>): Found {
  if (reading.status === 'found') return reading;
  const { choices } = reading;
  const { layout } = choices.find(({ seats }) => seats.blocks[0].layoutIds) ?? choices[0];
  return {
    layout,
    seats: seatSetOf(
      {},
      choices.flatMap(({ seats }) => seats.runs),
    ),
  };
}

function answerAt(venue: Venue, question: Question) {
  const { text, layoutType, posture = 'auto', at } = question;
  const preferred = venue.layouts.find(({ type }) => type === layoutType);
  if (layoutType && !preferred) return refusal('venue', `${venue.id} has no ${layoutType} layout`);
  const reading = readSeat(venue, text, preferred);
  if (reading.status === 'error') return refusal(ANSWER_FIELDS[reading.field], reading.message.en);

  const { layout, seats } = foundIn(reading);
  const house = openHouse(venue, layout);
  const viewer = {
    ...DEFAULT_HEIGHTS,
    ...pick(question, ['selfHeightCm', 'frontHeightCm']),
    posture: postureFor(posture, layout.type),
    soleCm: 0,
  };
  const extent = extentOf(seats.runs);
  const printed = (field: 'blocks' | 'rows') =>
    codesOf(venue)
      [field].map(({ label }) => label)
      .filter((label) => extent[field].includes(label));
  return {
    status: seats.count === 1 ? ('seat' as const) : ('area' as const),
    count: seats.count,
    blocks: printed('blocks'),
    rows: printed('rows'),
    numbers: extent.numbers,
    layout: layout.id,
    notes: reading.status === 'found' ? reading.notes.map(({ en }) => en) : [reading.message.en],
    choices: reading.status === 'choose' ? reading.choices.map(({ label }) => label.ja) : [],
    target: house.target,
    ...mapValues(pickSeats(house, seats), (seat) => ({
      label: seatLabelOf(venue, seat, 'ja'),
      ...pick(readoutsOf(house, seat, viewer), ['eye', 'distanceM', 'angleDeg', 'blockedPct', 'hiddenPct']),
      ...pick(answersOf(house, seat, viewer), ['recommendedPower', 'covered', 'obstacles']),
      ...(at && { inSun: ['sun', 'facing'].includes(sunStateAt(house, seat, instantOf(at))) }),
    })),
  };
}

/** How the app reads a question's text, and what it says of the seats. A bad question gets an error answer. */
export async function answerTo(input: unknown, loadVenue: VenueLoader) {
  let question: Question;
  try {
    question = questionSchema.validateSync(input);
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    return refusal(error.path === 'venue' ? 'venue' : 'text', error.message);
  }
  const venue = await loadVenue(question.venue);
  return venue ? answerAt(venue, question) : refusal('venue', `There is no venue "${question.venue}"`);
}
