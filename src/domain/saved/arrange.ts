import { filter, groupBy, map, pipe, sortBy, values } from 'remeda';
import type { Span } from '../seats/types';
import type { Words } from '../venue/model';
import type { FigureName, SavedSeat } from './types';

export const SORT_KEYS = ['saved', 'distance', 'angle', 'blocked', 'price'] as const;
export type SortKey = (typeof SORT_KEYS)[number];

export interface Order {
  key: SortKey;
  direction: 'asc' | 'desc';
}

export function spanOf({ readouts }: Pick<SavedSeat, 'readouts'>, name: FigureName): Span {
  const figures = readouts.map((readout) => readout[name]);
  return [Math.min(...figures), Math.max(...figures)];
}

/** A range ranks by the ends that the list prints, lower end first, so the order can be read off it. */
const RANKS: Record<SortKey, (seat: SavedSeat) => number[]> = {
  saved: ({ createdAt }) => [Date.parse(createdAt)],
  distance: (seat) => spanOf(seat, 'distanceM'),
  angle: (seat) => spanOf(seat, 'angleDeg'),
  blocked: (seat) => [...spanOf(seat, 'hiddenPct'), ...spanOf(seat, 'blockedPct')].map(Math.round),
  price: ({ priceYen }) => (priceYen === null ? [] : [priceYen]),
};

/** Entries with nothing to rank by follow the others in either direction, and missing seats come last. */
export function arrangeSeats(seats: SavedSeat[], { key, direction }: Order, venueId: string | null) {
  const by = (place: number) => [({ rank }: { rank: number[] }) => rank[place] ?? 0, direction] as const;
  return pipe(
    seats,
    filter((seat) => venueId === null || seat.venueId === venueId),
    map((seat) => ({ seat, rank: RANKS[key](seat) })),
    sortBy(
      ({ seat }) => seat.missing,
      ({ rank }) => rank.length === 0,
      by(0),
      by(1),
      by(2),
      by(3),
    ),
    map(({ seat }) => seat),
  );
}

export interface SavedVenue {
  id: string;
  name: Words;
  count: number;
}

export const savedVenuesOf = (seats: SavedSeat[]): SavedVenue[] =>
  pipe(
    seats,
    groupBy(({ venueId }) => venueId),
    values(),
    map((group) => ({ id: group[0].venueId, name: group[0].names.venue, count: group.length })),
  );
