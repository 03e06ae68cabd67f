import type { Reading } from '@/domain/seat-text/types';
import { labelOf } from '@/domain/seats/label';
import type { Place } from '@/domain/venue/block';
import type { Venue } from '@/domain/venue/model';

/** A reading in one line: the label, the choices with `|` between them, or the field in error. */
export function summaryOf(venue: Venue, reading: Reading): string {
  if (reading.status === 'found') return labelOf(venue, reading.seats, 'ja');
  if (reading.status === 'choose')
    return `choose: ${reading.choices.map(({ label }) => label.ja).join(' | ')}`;
  return `error: ${reading.field}`;
}

export function isExactly(reading: Reading, { block, rowIndex, column }: Place): boolean {
  if (reading.status !== 'found' || reading.seats.count !== 1) return false;
  const [seat] = reading.seats.runs;
  return seat.block === block && seat.rowIndex === rowIndex && seat.column === column;
}
