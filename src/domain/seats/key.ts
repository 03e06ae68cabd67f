import { groupBy, sumBy } from 'remeda';
import { seatCountOf } from '../venue/block';
import type { SeatRun, SeatSet } from './types';

function blockKeyOf(runs: SeatRun[]): string {
  const { block } = runs[0];
  if (sumBy(runs, (run) => run.count) === seatCountOf(block)) return block.id;
  const parts = runs.map(({ row, number, count }) => `${row}.${number}+${count}`);
  return `${block.id}:${parts.sort().join(',')}`;
}

/**
 * Equal for the same seats, however they were written. Where the numbering is unknown, different tickets
 * resolve to one area, so their printed rows and numbers tell them apart.
 */
export function keyOf({ runs, blocks, query }: SeatSet): string {
  const parts = Object.values(groupBy(runs, (run) => run.block.id))
    .map(blockKeyOf)
    .sort();
  if (query.rows && blocks.some((block) => block.knownTo === 'block')) parts.push(`rows:${query.rows}`);
  if (query.numbers && blocks.some((block) => block.knownTo !== 'seat'))
    parts.push(`numbers:${query.numbers}`);
  return parts.join(' ');
}
