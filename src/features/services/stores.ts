import type { Venue, VenueSummary } from '@/domain/venue/model';
import { createSavedSeatStore, type SavedSeatStore } from '@/storage/saved-seat-store';
import { openSettingsStore, type SettingsStore } from '@/storage/settings-store';
import { openUserDatabase, type UserDataFault } from '@/storage/user-database';
import { createVenueStore } from '@/storage/venue-store';
import { createContext, useContext } from 'react';
import type { Adapters } from './adapters';

export interface Stores {
  summaries: VenueSummary[];
  loadVenue(id: string): Promise<Venue | null>;
  /** What `loadVenue` has given so far, so that the next screen has it in its first frame. */
  loadedVenues: ReadonlyMap<string, Venue | null>;
  settings: SettingsStore;
  savedSeats: SavedSeatStore;
  /** With a fault, venues and views still work, but nothing is saved. */
  fault: UserDataFault | null;
}

export async function openStores({ openUserFile, openBundled, newId }: Adapters): Promise<Stores> {
  const venues = createVenueStore(openBundled);
  const opening = openUserFile().then(openUserDatabase);
  const [summaries, user, settings] = await Promise.all([
    venues.list(),
    opening,
    opening.then(openSettingsStore),
  ]);
  const loadedVenues = new Map<string, Venue | null>();
  return {
    summaries,
    loadedVenues,
    async loadVenue(id) {
      const venue = await venues.load(id);
      loadedVenues.set(id, venue);
      return venue;
    },
    settings,
    savedSeats: createSavedSeatStore(user, venues, newId),
    fault: user.fault,
  };
}

export const StoresContext = createContext<Stores | null>(null);

/** Null while the databases open. */
export const useStores = () => useContext(StoresContext);
