import type { Prism } from '../geometry/prism';
import { dot, forwardOf, subtract, toRadians, type Vec3 } from '../geometry/vector';
import type { Block } from './model';

/** One chair, by position. */
export interface Place {
  block: Block;
  rowIndex: number;
  column: number;
}

export const rowFloorY = (block: Block, rowIndex: number) => block.originY + rowIndex * block.rowRise;

/** The floor under a seat. */
export function floorAt({ block, rowIndex, column }: Place): Vec3 {
  const facing = toRadians(block.facingDeg);
  const sin = Math.sin(facing);
  const cos = Math.cos(facing);
  const backM = rowIndex * block.rowDepth;
  const rightM = block.direction * (block.rowOffsets[rowIndex] + column * block.seatWidth);
  return [
    block.originX - backM * sin - rightM * cos,
    rowFloorY(block, rowIndex),
    block.originZ - backM * cos + rightM * sin,
  ];
}

export function hasSeat(block: Block, rowIndex: number, column: number): boolean {
  if (!(column >= 0 && column < block.seatsPerRow[rowIndex])) return false;
  for (let index = 0; index < block.gaps.length; index++) {
    const gap = block.gaps[index];
    if (gap[0] === rowIndex && column >= gap[1] && column <= gap[2]) return false;
  }
  return true;
}

export type Stretch = [firstColumn: number, lastColumn: number];

/** A row's unbroken stretches of seats, in column order. */
export function stretchesOf(block: Block, rowIndex: number): Stretch[] {
  const stretches: Stretch[] = [];
  let first = 0;
  for (const gap of block.gaps) {
    if (gap[0] !== rowIndex) continue;
    stretches.push([first, gap[1] - 1]);
    first = gap[2] + 1;
  }
  stretches.push([first, block.seatsPerRow[rowIndex] - 1]);
  return stretches;
}

export function seatCountOf(block: Block): number {
  let count = 0;
  for (const seats of block.seatsPerRow) count += seats;
  for (const gap of block.gaps) count -= gap[2] - gap[1] + 1;
  return count;
}

export function placesOf(block: Block): Place[] {
  const places: Place[] = [];
  for (let rowIndex = 0; rowIndex < block.rowCount; rowIndex++) {
    for (const [first, last] of stretchesOf(block, rowIndex)) {
      for (let column = first; column <= last; column++) places.push({ block, rowIndex, column });
    }
  }
  return places;
}

/**
 * The deck as one sloping slab, from the first tread's front edge to the last tread's level at the back.
 * It lies within a step of the real treads.
 */
export function deckPrismOf(block: Block): Prism {
  const { outline, thicknessM } = block.deck;
  return outline.map(([x, z], corner) => {
    const topY = corner < 2 ? block.originY : rowFloorY(block, block.rowCount - 1);
    return [x, z, thicknessM === null ? Math.min(0, block.originY) : topY - thicknessM, topY];
  });
}

/** From the front edge of the deck to its back edge, any walkway included. */
export const deckDepthOf = ({ deck, facingDeg }: Block) =>
  dot(subtract(deck.outline[0], deck.outline[3]), forwardOf(facingDeg));
