import type { SeatDraft } from '@/domain/saved/types';
import { selectSeats } from '@/domain/seats/select';
import type { SeatQuery } from '@/domain/seats/types';
import { openHouse } from '@/domain/venue/house';
import type { Venue } from '@/domain/venue/model';
import type { Database, OpenBundled } from '@/storage/database';
import { createSavedSeatStore } from '@/storage/saved-seat-store';
import { openUserDatabase } from '@/storage/user-database';
import { createVenueStore } from '@/storage/venue-store';
import { venueFileOf } from '@/storage/venue-tables';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { range } from 'remeda';
import { compileVenue } from '../../tools/compiler/compile';
import { listDatabaseOf, venueDatabaseOf } from '../../tools/compiler/database';
import { openMemoryDatabase } from '../../tools/sqlite';

/** Blocks A and B, each of ten rows of ten, in the layouts `end` and `centre`. */
export const HALL = compileVenue('test-hall', readFileSync('test/fixtures/test-hall.yaml', 'utf8'));

export const HALL_VIEW = '/view?venue=test-hall&seat=Block A, Row 3, Seat 5';

export const seatAt = (block: string, row: number, number: number): SeatQuery => ({
  blocks: [block],
  rows: [String(row)],
  numbers: [[number, number]],
});

export const EVERY_SEAT = ['A', 'B'].flatMap((block) =>
  range(1, 11).flatMap((row) => range(1, 11).map((number) => seatAt(block, row, number))),
);

export function draftOf(query: SeatQuery, rest: Partial<SeatDraft> = {}): SeatDraft {
  const house = rest.house ?? openHouse(HALL, HALL.layouts[0]);
  const seats = selectSeats(house, query);
  if (!seats) throw new Error(`The hall has no seat ${JSON.stringify(query)}`);
  return {
    house,
    seats,
    viewer: { selfHeightCm: 160, frontHeightCm: 170, posture: 'standing', soleCm: 0 },
    ...rest,
  };
}

export const bundleOf =
  (venues: Venue[]): OpenBundled =>
  async (file) => {
    const venue = venues.find(({ id }) => venueFileOf(id) === file);
    return openMemoryDatabase(await (venue ? venueDatabaseOf(venue) : listDatabaseOf(venues)));
  };

/** My Seats as a launch of the app finds it, in a release that bundles these venues. */
export async function launchStore(user: Database, venues = [HALL]) {
  const store = createSavedSeatStore(
    await openUserDatabase(user),
    createVenueStore(bundleOf(venues)),
    randomUUID,
  );
  await store.load();
  return { ...store, seats: () => store.current() ?? [] };
}
