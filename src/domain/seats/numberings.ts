import { stretchesOf } from '../venue/block';
import type { Block } from '../venue/model';
import { cached } from './cached';
import type { SeatRun } from './types';

/** A block's seats by row and by number within the row. Floor blocks have the two numberings below as well. */
export const ownRunsOf = cached((block: Block) =>
  block.rowLabels.flatMap((row, rowIndex) =>
    stretchesOf(block, rowIndex).map((stretch): SeatRun => ({
      block,
      rowIndex,
      column: stretch[0],
      blockLabel: block.label,
      row,
      number: block.firstNumbers[rowIndex] + stretch[0],
      approximate: false,
      count: stretch[1] - stretch[0] + 1,
    })),
  ),
);

/** One running number through the block, and no row. */
export const runningRunsOf = cached((block: Block) => {
  let next = 1;
  return ownRunsOf(block).map((run): SeatRun => {
    next += run.count;
    return { ...run, row: '', number: next - run.count };
  });
});

/** Rows and numbers counted through the whole floor, and no block. */
export const throughRunsOf = cached((block: Block) => {
  const { rowsBefore = 0, seatsBefore = 0 } = block.floorPlace ?? {};
  return ownRunsOf(block).map((run): SeatRun => ({
    ...run,
    blockLabel: '',
    row: `${rowsBefore + run.rowIndex + 1}`,
    number: seatsBefore + run.column + 1,
  }));
});
