import { COMPARED } from '@/domain/saved/comparison';
import type { SavedSeat } from '@/domain/saved/types';
import { useCallback, useState } from 'react';

/** The seats ticked for comparison, in the order that they were ticked. */
export function useSelection(seats: SavedSeat[], initial: string[] = []) {
  const [ids, setIds] = useState(initial);
  const listed = ids.filter((id) => seats.some((seat) => seat.id === id));
  // A deleted seat is forgotten at once, or Undo could bring back a fifth.
  if (listed.length < ids.length) setIds(listed);

  const toggle = useCallback(
    (id: string) => setIds((now) => (now.includes(id) ? now.filter((other) => other !== id) : [...now, id])),
    [],
  );

  return {
    ids,
    toggle,
    clear: () => setIds([]),
    isEnough: ids.length >= COMPARED.min,
    canToggle: ({ id, missing }: SavedSeat) => !missing && (ids.length < COMPARED.max || ids.includes(id)),
  };
}
