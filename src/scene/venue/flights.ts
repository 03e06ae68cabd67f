import { range } from 'remeda';
import { deckFrameOf } from '../../domain/venue/deck-frame';
import type { Block } from '../../domain/venue/model';
import type { Paint } from './shapes';

export const CONCRETE = { colour: [0.6, 0.6, 0.59], finish: 'concrete' } satisfies Paint;

/** A well cut through some rows of a deck, in the deck's own measures. */
export interface Portal {
  firstRow: number;
  lastRow: number;
  leftM: number;
  rightM: number;
}

/** How far to the right an edge is, by how far back. */
export type Edge = (backM: number) => number;

/** A patch of a deck: some rows, between the deck's ends or the sides of its portals. */
export interface Flight {
  firstRow: number;
  lastRow: number;
  left: Edge;
  right: Edge;
}

const NARROWEST_PORTAL_M = 1.2;
const SHALLOWEST_PORTAL_M = 0.7;
/** A row that ends this much short of the last, or beyond it, starts a new flight. */
const JOG_M = 0.9;

/** Gaps that line up through several rows. Smaller ones are pillars or camera places, and keep their treads. */
export function portalsOf(block: Block): Portal[] {
  const { seatAt } = deckFrameOf(block);
  const portals: Portal[] = [];
  for (const [rowIndex, first, last] of block.gaps) {
    const ends = [seatAt(rowIndex, first - 0.4), seatAt(rowIndex, last + 0.4)];
    const [leftM, rightM] = [Math.min(...ends), Math.max(...ends)];
    const shared = (portal: Portal) => ({
      leftM: Math.max(leftM, portal.leftM),
      rightM: Math.min(rightM, portal.rightM),
    });
    const begun = portals.find(
      (portal) =>
        portal.lastRow === rowIndex - 1 && shared(portal).rightM - shared(portal).leftM >= NARROWEST_PORTAL_M,
    );
    if (begun) Object.assign(begun, shared(begun), { lastRow: rowIndex });
    else portals.push({ firstRow: rowIndex, lastRow: rowIndex, leftM, rightM });
  }
  return portals
    .filter(
      ({ firstRow, lastRow }) =>
        lastRow > firstRow && (lastRow - firstRow + 1) * block.rowRise >= SHALLOWEST_PORTAL_M,
    )
    .sort((one, other) => one.leftM - other.leftM);
}

export function flightsOf(block: Block): Flight[] {
  const { leftAt, rightAt, rowEndsOf } = deckFrameOf(block);
  const portals = portalsOf(block);
  const starts = range(0, block.rowCount).filter(
    (row) =>
      row === 0 ||
      portals.some(({ firstRow, lastRow }) => row === firstRow || row === lastRow + 1) ||
      rowEndsOf(row).some((endM, side) => Math.abs(endM - rowEndsOf(row - 1)[side]) > JOG_M),
  );
  return starts.flatMap((firstRow, index) => {
    const lastRow = (starts[index + 1] ?? block.rowCount) - 1;
    const cuts = portals.filter((portal) => portal.firstRow <= firstRow && portal.lastRow >= firstRow);
    const edges = [leftAt, ...cuts.flatMap(({ leftM, rightM }) => [() => leftM, () => rightM]), rightAt];
    return range(0, cuts.length + 1).map((nth) => ({
      firstRow,
      lastRow,
      left: edges[2 * nth],
      right: edges[2 * nth + 1],
    }));
  });
}
