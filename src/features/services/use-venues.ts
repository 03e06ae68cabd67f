import type { Venue, VenueSummary } from '@/domain/venue/model';
import { useEffect, useState } from 'react';
import { useStores } from './stores';

const NO_VENUES: VenueSummary[] = [];
const loadNothing = async (): Promise<Venue | null> => null;

/** Empty while the databases open. */
export const useVenues = () => useStores()?.summaries ?? NO_VENUES;

export const useLoadVenue = () => useStores()?.loadVenue ?? loadNothing;

/** Undefined while it loads, and null where there is no such venue. */
export function useVenue(id: string | undefined): Venue | null | undefined {
  const stores = useStores();
  const [, settle] = useState<{ id: string }>();
  const venue = id === undefined ? null : stores?.loadedVenues.get(id);

  useEffect(() => {
    if (id === undefined || venue !== undefined) return;
    stores?.loadVenue(id).then(
      () => settle({ id }),
      // Thrown from an updater, it reaches the error boundary.
      (error: unknown) =>
        settle(() => {
          throw error;
        }),
    );
  }, [stores, id, venue]);

  return venue;
}
