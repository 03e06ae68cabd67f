import type { Venue, VenueSummary } from '@/domain/venue/model';
import { useEffect, useState } from 'react';
import { useStores } from './stores';

const NO_VENUES: VenueSummary[] = [];
const loadNothing = async (): Promise<Venue | null> => null;

/** Empty while the databases open. */
export const useVenues = () => useStores()?.summaries ?? NO_VENUES;

export const useLoadVenue = () => useStores()?.loadVenue ?? loadNothing;

/** Venues by id, once all of these have been read; until then null. */
export function useLoadedVenues(ids: string[]) {
  const stores = useStores();
  const [, setLastRead] = useState<string>();
  const next = ids.find((id) => !stores?.loadedVenues.has(id));

  useEffect(() => {
    if (next === undefined) return;
    stores?.loadVenue(next).then(
      () => setLastRead(next),
      // Thrown from an updater, it reaches the error boundary.
      (error: unknown) =>
        setLastRead(() => {
          throw error;
        }),
    );
  }, [stores, next]);

  return stores && next === undefined ? stores.loadedVenues : null;
}

/** Undefined while it loads, and null where there is no such venue. */
export function useVenue(id: string | undefined): Venue | null | undefined {
  const venues = useLoadedVenues(id === undefined ? [] : [id]);
  return id === undefined ? null : venues?.get(id);
}
