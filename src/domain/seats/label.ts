import { CENTRE_LINE } from '../seat-text/spellings';
import type { Language, Term, Venue } from '../venue/model';
import { addressOf, distinctTermsOf, type Address, type Ranges } from './address';
import { seatSetOf } from './select';
import type { Seat, SeatSet } from './types';

/** `{}` stands for the values. English has a form for one value and a form for several. */
const WORDING = {
  ja: {
    between: ' ',
    and: '・',
    to: '〜',
    aisle: ['{}通路'],
    number: ['{}番'],
    spot: ['推定位置 {}'],
    estimatedRow: ['推定{}列'],
    fromFront: ['前から{}列目'],
    fromBack: ['後ろから{}列目'],
    zone: '({})',
    infield: '内野',
    outfield: '外野',
  },
  en: {
    between: ', ',
    and: ' & ',
    to: '–',
    aisle: ['Aisle {}', 'Aisles {}'],
    number: ['Seat {}', 'Seats {}'],
    spot: ['est. spot {}', 'est. spots {}'],
    estimatedRow: ['est. row {}', 'est. rows {}'],
    fromFront: ['Row {} from the front', 'Rows {} from the front'],
    fromBack: ['Row {} from the back', 'Rows {} from the back'],
    zone: '{}',
    infield: 'Infield',
    outfield: 'Outfield',
  },
};

const isOneValue = (ranges: Ranges) => ranges.length === 1 && ranges[0][0] === ranges[0][1];

export const writeRanges = (ranges: Ranges, to: string, and: string) =>
  ranges.map(([first, last]) => (first === last ? first : `${first}${to}${last}`)).join(and);

function write(formats: string[], ranges: Ranges, language: Language): string {
  if (ranges.length === 0) return '';
  const { to, and } = WORDING[language];
  return formats[isOneValue(ranges) ? 0 : formats.length - 1].replace('{}', writeRanges(ranges, to, and));
}

function areaParts(venue: Venue, seats: SeatSet, address: Address, language: Language): string[] {
  const wording = WORDING[language];
  const namesOf = (terms: Term[]) => terms.map((term) => term[language]).join(wording.and);
  const level = namesOf(distinctTermsOf(venue, address.levels, language));
  const side = address.isCentreLine
    ? CENTRE_LINE[language]
    : namesOf(distinctTermsOf(venue, address.sides, language));
  const stand = [level, address.levels.length === 1 && level.includes(side) ? '' : side];
  const block = write([venue.ticket.blockFormat[language]], address.blocks, language);
  if (seats.count === 1 && address.numbers.length + address.spots.length > 0) return [...stand, block];

  const { zones = [], ground } = seats.query;
  return [
    ...stand,
    ground ? wording[ground] : '',
    // In Japanese, without its brackets, a zone could join the word before, and spell another term.
    zones.length > 0
      ? wording.zone.replace('{}', namesOf(venue.zones.filter(({ id }) => zones.includes(id))))
      : '',
    write([venue.ticket.gateFormat[language]], address.gates, language),
    write(wording.aisle, address.aisles, language),
    block,
  ];
}

function seatParts(venue: Venue, { query, blocks }: SeatSet, address: Address, language: Language): string[] {
  const wording = WORDING[language];
  const { rows, numbers, spots, sides } = address;
  const side = sides.length === 1 ? sides[0] : null;
  const row = `{}${(isOneValue(rows) && side?.rowSuffix) || ''}`;
  const number = `${(isOneValue(numbers) && side?.numberPrefix) || ''}{}`;
  const printedRow = language === 'ja' ? [row + venue.ticket.rowWord] : [`Row ${row}`, 'Rows {}'];
  const relativeRows = (['fromFront', 'fromBack'] as const).map((end) =>
    query[end] && !isOneValue(rows) ? write(wording[end], [query[end]], language) : '',
  );
  return [
    write(query.spots && blocks[0].knownTo === 'block' ? wording.estimatedRow : printedRow, rows, language),
    ...relativeRows,
    write(
      wording.number.map((format) => format.replace('{}', number)),
      numbers,
      language,
    ),
    write(wording.spot, spots, language),
  ];
}

const join = (parts: string[], language: Language) => parts.filter(Boolean).join(WORDING[language].between);

/** One seat or a range, as the venue prints it. The reader gives the same set back, from either language. */
export function labelOf(venue: Venue, seats: SeatSet, language: Language): string {
  const address = addressOf(venue, seats);
  const area = areaParts(venue, seats, address, language);
  return join(area.concat(seatParts(venue, seats, address, language)), language);
}

/** The label without its rows and numbers. */
export const areaLabelOf = (venue: Venue, seats: SeatSet, language: Language) =>
  join(areaParts(venue, seats, addressOf(venue, seats), language), language);

export function seatLabelOf(venue: Venue, seat: Seat, language: Language): string {
  const seats = seatSetOf(seat.block.knownTo === 'seat' ? {} : { spots: [[seat.number, seat.number]] }, [
    { ...seat, count: 1 },
  ]);
  return labelOf(venue, seats, language);
}
