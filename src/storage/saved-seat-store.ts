import { describeSeats, isSameSeat, reopen } from '@/domain/saved/describe';
import { notesSchema } from '@/domain/saved/notes';
import { MAX_SAVED_SEATS, type Notes, type SavedSeat, type SeatDraft } from '@/domain/saved/types';
import type { Database } from './database';
import { rowOfSeat, seatOfRow, type SavedSeatRow } from './saved-seat-rows';
import { createSnapshot, type Watchable } from './snapshot';
import type { UserDatabase } from './user-database';
import type { VenueStore } from './venue-store';

export class ListFullError extends Error {}

/** The list is null until it is first loaded. Each method does all of its work or, if it rejects, none. */
export interface SavedSeatStore extends Watchable<SavedSeat[] | null> {
  load(): Promise<void>;
  /** Seats that are already saved in that layout are updated. Gives the entries' ids. */
  saveAll(drafts: SeatDraft[]): Promise<string[]>;
  annotate(id: string, notes: Notes): Promise<void>;
  remove(id: string): Promise<void>;
  /** Undoes a removal, unless the same seats have been saved again since. */
  restore(seat: SavedSeat): Promise<void>;
}

/** Writes only the columns that differ, so that what could not be read is not overwritten either. */
async function writeSeat(database: Database, seat: SavedSeat, before: SavedSeat | undefined) {
  const row = rowOfSeat(seat);
  const stored = before && rowOfSeat(before);
  const names = (Object.keys(row) as (keyof SavedSeatRow)[]).filter((name) => row[name] !== stored?.[name]);
  if (names.length === 0) return;
  const columns = names.map((name) => `"${name}"`).join();
  const marks = names.map(() => '?').join();
  const values = names.map((name) => row[name]);
  await (before
    ? database.runAsync(`UPDATE saved_seats SET (${columns}) = (${marks}) WHERE id = ?`, [...values, seat.id])
    : database.runAsync(`INSERT INTO saved_seats (${columns}) VALUES (${marks})`, values));
}

export function createSavedSeatStore(
  user: UserDatabase,
  venues: VenueStore,
  newId: () => string,
): SavedSeatStore {
  const [list, publish] = createSnapshot<SavedSeat[] | null>(null);

  /** Figures are a cache: they follow the venue's data, and leave `updatedAt` alone. */
  async function refreshed(seat: SavedSeat, dataVersion: number | null): Promise<SavedSeat> {
    const venue = await venues.load(seat.venueId);
    const draft = venue && reopen(venue, seat);
    return { ...seat, ...(draft && describeSeats(draft)), dataVersion, missing: !draft };
  }

  async function read(database: Database): Promise<SavedSeat[]> {
    const rows = await database.getAllAsync<SavedSeatRow>('SELECT * FROM saved_seats ORDER BY rowid', []);
    const versions = new Map((await venues.list()).map(({ id, dataVersion }) => [id, dataVersion]));
    const seats = rows.map(seatOfRow);
    for (const [index, seat] of seats.entries()) {
      const dataVersion = versions.get(seat.venueId) ?? null;
      if (seat.dataVersion === dataVersion) continue;
      const fresh = await refreshed(seat, dataVersion);
      // Two entries can come to mean the same seats. Both are kept, one under its old key.
      seats[index] = seats.some(isSameSeat(fresh)) ? { ...fresh, seatKey: seat.seatKey } : fresh;
      await writeSeat(database, seats[index], seat);
    }
    return seats;
  }

  /** Stores the difference that `edit` makes to the list, and shows it only once it is committed. */
  const change = (edit: (seats: Map<string, SavedSeat>) => void) =>
    user.transact(async (database) => {
      const before = new Map((list.current() ?? (await read(database))).map((seat) => [seat.id, seat]));
      const after = new Map(before);
      edit(after);
      if (after.size > Math.max(before.size, MAX_SAVED_SEATS)) throw new ListFullError();
      for (const id of before.keys()) {
        if (!after.has(id)) await database.runAsync('DELETE FROM saved_seats WHERE id = ?', [id]);
      }
      for (const [id, seat] of after) {
        if (seat !== before.get(id)) await writeSeat(database, seat, before.get(id));
      }
      return [...after.values()];
    }, publish);

  function entryOf(draft: SeatDraft, seats: SavedSeat[], now: string): SavedSeat {
    const { venue, setup } = draft.house;
    const fresh = describeSeats(draft);
    const old = seats.find(isSameSeat(fresh));
    const { memo = old?.memo ?? '', priceYen = old?.priceYen ?? null } = draft;
    return {
      ...fresh,
      ...notesSchema.validateSync({ memo, priceYen }),
      id: old?.id ?? newId(),
      query: draft.seats.query,
      setup,
      viewer: draft.viewer,
      dataVersion: venue.dataVersion,
      missing: false,
      createdAt: old?.createdAt ?? now,
      updatedAt: now,
    };
  }

  return {
    ...list,
    async load() {
      if (!list.current()) await change(() => undefined);
    },
    async saveAll(drafts) {
      const ids = new Set<string>();
      const now = new Date().toISOString();
      await change((seats) => {
        for (const draft of drafts) {
          const entry = entryOf(draft, [...seats.values()], now);
          seats.set(entry.id, entry);
          ids.add(entry.id);
        }
      });
      return [...ids];
    },
    async annotate(id, notes) {
      const updatedAt = new Date().toISOString();
      await change((seats) => {
        const seat = seats.get(id);
        if (!seat) throw new Error(`No saved seat has the id ${id}`);
        seats.set(id, { ...seat, ...notesSchema.validateSync(notes), updatedAt });
      });
    },
    async remove(id) {
      await change((seats) => seats.delete(id));
    },
    async restore(seat) {
      await change((seats) => {
        if (![...seats.values()].some(isSameSeat(seat))) seats.set(seat.id, seat);
      });
    },
  };
}
