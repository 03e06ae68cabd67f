import { groupBy } from 'remeda';
import type { Block, Venue } from '../venue/model';
import { cached } from './cached';
import type { Span } from './types';

export const numberSpanOf = cached(({ firstNumbers, seatsPerRow }: Block): Span => [
  Math.min(...firstNumbers),
  Math.max(...firstNumbers.map((first, rowIndex) => first + seatsPerRow[rowIndex] - 1)),
]);

export const printedBlockOf = (block: Block): string => `${block.floor}/${block.side}/${block.label}`;

/**
 * How many rows stand in front of each block and behind it, under the same printed address and numbers.
 * A walkway splits a printed block in two, and its "front row" is still the first of the front part.
 */
export const rowsAroundIn = cached((venue: Venue) => {
  const byAddress = groupBy(venue.blocks, printedBlockOf);
  return cached((block: Block) => {
    const [min, max] = numberSpanOf(block);
    const ahead = new Set<string>();
    const behind = new Set<string>();
    for (const other of block.floorPlace ? [] : byAddress[printedBlockOf(block)]) {
      const span = numberSpanOf(other);
      if (span[0] > max || span[1] < min) continue;
      for (const row of other.rowLabels) {
        if (!block.rowLabels.includes(row)) (other.originY < block.originY ? ahead : behind).add(row);
      }
    }
    return { ahead: ahead.size, behind: behind.size };
  });
});
