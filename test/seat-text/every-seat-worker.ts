import { readSeat } from '@/domain/seat-text/read';
import { seatLabelOf } from '@/domain/seats/label';
import { placesOf, stretchesOf } from '@/domain/venue/block';
import { openHouse } from '@/domain/venue/house';
import type { Block, Layout, Venue } from '@/domain/venue/model';
import { parentPort, workerData } from 'node:worker_threads';
import { groupBy } from 'remeda';
import { compiledVenue } from '../../tools/compiled-venues';
import { isExactly, summaryOf } from './readings';

/** Enough to cover each row, and each number, of a block. `EVERY_SEAT=1` takes them all, in two more minutes. */
function placesToReadIn(block: Block) {
  const numbers = new Set<number>();
  return placesOf(block).filter(({ rowIndex, column }) => {
    const before = numbers.size;
    const isNew = numbers.add(block.firstNumbers[rowIndex] + column).size > before;
    return process.env.EVERY_SEAT || isNew || stretchesOf(block, rowIndex).flat().includes(column);
  });
}

/** In Japanese. The English differs only in its words, so each row's first seat stands for it. */
function misreadIn(venue: Venue, layout: Layout, block: Block): string[] {
  return placesToReadIn(block).flatMap((place) => {
    const { rowIndex, column } = place;
    const number = block.firstNumbers[rowIndex] + column;
    const seat = {
      block,
      rowIndex,
      column,
      blockLabel: block.label,
      row: block.rowLabels[rowIndex],
      number,
      approximate: false,
    };
    return (column === 0 ? (['ja', 'en'] as const) : (['ja'] as const)).flatMap((language) => {
      const label = seatLabelOf(venue, seat, language);
      const reading = readSeat(venue, label, layout);
      const isRight = isExactly(reading, place) && reading.status === 'found' && reading.layout === layout;
      return isRight ? [] : [`${layout.id}: ${label} → ${summaryOf(venue, reading)}`];
    });
  });
}

function misreadAt(venue: Venue): string[] {
  // A label names its level, so a level with the same blocks as in an earlier layout reads the same.
  const proved = new Set<string>();
  return venue.layouts.flatMap((layout) =>
    Object.values(groupBy(openHouse(venue, layout).blocks, (block) => block.floor)).flatMap((blocks) => {
      const level = blocks.map((block) => venue.blocks.indexOf(block)).join();
      if (proved.has(level)) return [];
      proved.add(level);
      return blocks.flatMap((block) => misreadIn(venue, layout, block));
    }),
  );
}

parentPort?.postMessage(misreadAt(compiledVenue(workerData)).slice(0, 5));
