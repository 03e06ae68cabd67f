import { readSeat } from '@/domain/seat-text/read';
import { labelOf } from '@/domain/seats/label';
import { pickSeats, queryOfPlace } from '@/domain/seats/pick';
import { selectSeats } from '@/domain/seats/select';
import type { Seat, SeatPick, SeatSet } from '@/domain/seats/types';
import { NAKED_EYE } from '@/domain/sight/optics';
import type { Optics } from '@/domain/sight/types';
import type { Viewer } from '@/domain/sight/viewer';
import type { Place } from '@/domain/venue/block';
import { openHouse, type House } from '@/domain/venue/house';
import type { Layout, Venue, Words } from '@/domain/venue/model';
import type { StageSetup } from '@/domain/venue/stage-setup';
import type { SeatLink } from './seat-link';

/** The choices that leave the house and the seats as they are. */
export interface Outlook {
  pick: SeatPick;
  /** What the user has changed from the defaults in Settings. */
  viewer: Partial<Viewer>;
  optics: Optics;
  /** The time whose sun lights the view and colours the map. */
  at: Date | null;
}

/** The seats that were asked for. They outlast a layout that lacks them. */
interface Ticket {
  seats: SeatSet;
  label: Words;
  notes: Words[];
  priceYen: number | null;
}

/** All that the map and the view share. */
export interface Visit extends Outlook {
  house: House;
  /** By layout id: a small stage's place means nothing in another layout. */
  setups: Record<string, StageSetup | undefined>;
  /** Null when browsing the map. */
  ticket: Ticket | null;
  /** The ticket that the visit began with, which a tap on the map sets aside. */
  entered: Ticket | null;
  /** The ticket's seats in this layout; null where it has none of them. */
  seats: SeatSet | null;
  picks: Record<SeatPick, Seat> | null;
}

export const visitOf = (venue: Venue, layout: Layout): Visit => ({
  house: openHouse(venue, layout),
  setups: {},
  ticket: null,
  entered: null,
  seats: null,
  picks: null,
  pick: 'typical',
  viewer: {},
  optics: NAKED_EYE,
  at: null,
});

function ticketOf(venue: Venue, seats: SeatSet): Ticket {
  const label = { ja: labelOf(venue, seats, 'ja'), en: labelOf(venue, seats, 'en') };
  return { seats, label, notes: [], priceYen: null };
}

function withTicket(
  visit: Visit,
  ticket: Ticket | null,
  seats = ticket && selectSeats(visit.house, ticket.seats.query),
): Visit {
  return { ...visit, ticket, seats, picks: seats && pickSeats(visit.house, seats) };
}

export function withSeats(
  visit: Visit,
  seats: SeatSet,
  notes: Words[],
  priceYen: number | null = null,
): Visit {
  const entered = { ...ticketOf(visit.house.venue, seats), notes, priceYen };
  return withTicket({ ...visit, entered }, entered, seats);
}

export const withoutPin = (visit: Visit) => withTicket(visit, visit.entered);

/** A pin that comes back to the entered seat finds its price and notes again. */
export function withPin(visit: Visit, place: Place): Visit {
  const seats = selectSeats(visit.house, queryOfPlace(place));
  if (!seats) return visit;
  const ticket = ticketOf(visit.house.venue, seats);
  if (ticket.label.ja === visit.entered?.label.ja) return withoutPin(visit);
  return withTicket(visit, ticket, seats);
}

export function withLayout(visit: Visit, layout: Layout): Visit {
  const house = openHouse(visit.house.venue, layout, visit.setups[layout.id]);
  return withTicket({ ...visit, house }, visit.ticket);
}

export function withSetup(visit: Visit, setup: StageSetup | undefined): Visit {
  const { venue, layout } = visit.house;
  return {
    ...visit,
    house: openHouse(venue, layout, setup),
    setups: { ...visit.setups, [layout.id]: setup },
  };
}

/** Links name the seat as its ticket does, so they are the same in either language. */
export const linkOf = ({ house, ticket, pick, viewer, optics, at }: Visit): SeatLink => ({
  venueId: house.venue.id,
  seat: ticket?.label.ja,
  layoutId: house.layout.id,
  setup: house.setup,
  priceYen: ticket?.priceYen,
  pick,
  viewer,
  optics,
  at,
});

type LinkFault = { fault: 'layout' } | { fault: 'seat'; message: Words };

export function visitOfLink(venue: Venue, link: SeatLink): Visit | LinkFault {
  const named = venue.layouts.find(({ id }) => id === link.layoutId);
  if (link.layoutId && !named) return { fault: 'layout' };

  let visit = visitOf(venue, named ?? venue.layouts[0]);
  if (link.seat) {
    const reading = readSeat(venue, link.seat, named);
    if (reading.status !== 'found') return { fault: 'seat', message: reading.message };
    visit = withSeats(visitOf(venue, reading.layout), reading.seats, reading.notes, link.priceYen);
    if (named && named !== reading.layout) visit = withLayout(visit, named);
  }
  const { pick = visit.pick, viewer = visit.viewer, optics = visit.optics, at = visit.at } = link;
  return { ...withSetup(visit, link.setup), pick, viewer, optics, at };
}
