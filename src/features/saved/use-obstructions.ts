import { reopen } from '@/domain/saved/describe';
import type { SavedSeat } from '@/domain/saved/types';
import { pickSeats } from '@/domain/seats/pick';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { obstructionAt, obstructionWords, type Obstruction } from '../answers/obstruction';
import { useLoadVenue } from '../services/use-venues';

/**
 * Gives a function that words what structure hides from an entry. That is not stored and needs the entry's
 * venue, so it is worked out once the list has shown: in the list's order, one entry to a task.
 */
export function useObstructions(seats: SavedSeat[]) {
  const { t } = useTranslation('answers');
  const loadVenue = useLoadVenue();
  const [checked] = useState(() => new WeakSet<SavedSeat>());
  // By id, so that a warning stays up while an edited entry is checked again.
  const [found, setFound] = useState<Record<string, Obstruction | null>>({});

  useEffect(() => {
    let isWanted = true;
    async function checkAll() {
      for (const seat of seats.filter((entry) => !entry.missing && !checked.has(entry))) {
        const venue = await loadVenue(seat.venueId);
        await new Promise((resolve) => setTimeout(resolve));
        if (!isWanted) return;
        const draft = venue && reopen(venue, seat);
        const obstruction =
          draft && obstructionAt(draft.house, pickSeats(draft.house, draft.seats).typical, draft.viewer);
        checked.add(seat);
        setFound((now) => (obstruction || now[seat.id] ? { ...now, [seat.id]: obstruction } : now));
      }
    }
    // Thrown from an updater, a failure reaches the error boundary.
    const fail = (error: unknown) =>
      setFound(() => {
        throw error;
      });
    // Any sooner, and reading a venue could hold up the frame that answers the tap.
    const frame = requestAnimationFrame(() => void checkAll().catch(fail));
    return () => {
      cancelAnimationFrame(frame);
      isWanted = false;
    };
  }, [seats, checked, loadVenue]);

  return ({ id, seatCount }: SavedSeat) => {
    const obstruction = found[id];
    return obstruction ? obstructionWords(t, obstruction, seatCount) : undefined;
  };
}
