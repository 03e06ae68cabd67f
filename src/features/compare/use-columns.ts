import { reopen } from '@/domain/saved/describe';
import type { SavedSeat, SeatDraft } from '@/domain/saved/types';
import { useMemo } from 'react';
import { useLoadedVenues } from '../services/use-venues';

export interface Column extends SeatDraft {
  saved: SavedSeat;
}

/** Each entry with its house and seats; null until their venues are read. `entries` must keep its identity. */
export function useColumns(entries: SavedSeat[]): Column[] | null {
  const venues = useLoadedVenues(entries.map(({ venueId }) => venueId));
  return useMemo(
    () =>
      venues &&
      entries.flatMap((saved) => {
        const venue = venues.get(saved.venueId);
        const draft = venue && reopen(venue, saved);
        return draft ? { ...draft, saved } : [];
      }),
    [entries, venues],
  );
}
