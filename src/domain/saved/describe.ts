import { omit, pick } from 'remeda';
import { keyOf } from '../seats/key';
import { labelOf } from '../seats/label';
import { pickSeats } from '../seats/pick';
import { selectSeats } from '../seats/select';
import type { Seat, SeatSet } from '../seats/types';
import { readoutsOf } from '../sight/readouts';
import { openHouse, type House } from '../venue/house';
import type { Venue } from '../venue/model';
import {
  FIGURE_NAMES,
  type Figures,
  type SavedSeat,
  type SeatChoice,
  type SeatDescription,
  type SeatDraft,
  type SeatNames,
} from './types';

/** Entries that agree in these are one entry. */
type Identity = Pick<SavedSeat, 'venueId' | 'layoutId' | 'seatKey'>;

export const identityOf = ({ venue, layout }: House, seats: SeatSet): Identity => ({
  venueId: venue.id,
  layoutId: layout.id,
  seatKey: keyOf(seats),
});

export const isSameSeat = (a: Identity) => (b: Identity) =>
  a.venueId === b.venueId && a.layoutId === b.layoutId && a.seatKey === b.seatKey;

/** Null where the venue no longer has the layout or the seats. */
export function reopen(venue: Venue, { layoutId, query, setup, viewer }: SeatChoice): SeatDraft | null {
  const layout = venue.layouts.find(({ id }) => id === layoutId);
  const house = layout && openHouse(venue, layout, setup);
  const seats = house && selectSeats(house, query);
  return seats ? { house, seats, viewer } : null;
}

/** The seats whose figures stand for a set, the typical one first. */
function samplesOf(house: House, seats: SeatSet): Seat[] {
  const { typical, nearest, farthest } = pickSeats(house, seats);
  return seats.count === 1 ? [typical] : [typical, nearest, farthest];
}

export const figuresOf = ({ house, seats, viewer }: SeatDraft): Figures[] =>
  samplesOf(house, seats).map((seat) => omit(readoutsOf(house, seat, viewer), ['eye']));

export const namesOf = ({ venue, layout }: House, seats: SeatSet): SeatNames => ({
  venue: { ja: venue.name, en: venue.nameEn },
  layout: layout.name,
  seat: { ja: labelOf(venue, seats, 'ja'), en: labelOf(venue, seats, 'en') },
});

export function describeSeats({ house, seats, viewer }: SeatDraft): SeatDescription & Identity {
  const readouts = figuresOf({ house, seats, viewer });
  const only = seats.count === 1 ? seats.runs[0] : null;
  return {
    ...pick(readouts[0], FIGURE_NAMES),
    readouts,
    ...identityOf(house, seats),
    names: namesOf(house, seats),
    seatCount: seats.count,
    blockId: only && only.block.id,
    row: only && only.row,
    number: only && only.number,
  };
}
