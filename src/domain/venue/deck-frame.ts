import { dot, forwardOf, move, rightOf, subtract, type Vec2 } from '../geometry/vector';
import { deckDepthOf } from './block';
import type { Block } from './model';

/** A deck's own measures: metres to the right of the block's origin, and back from its front edge. */
export function deckFrameOf(block: Block) {
  const [forward, right] = [forwardOf(block.facingDeg), rightOf(block.facingDeg)];
  const { outline } = block.deck;
  const depthM = deckDepthOf(block);
  const rightAtPoint = (point: Vec2) => dot(subtract(point, [block.originX, block.originZ]), right);
  const corners = outline.map(rightAtPoint);
  const edge = (front: number, back: number) => (backM: number) => front + ((back - front) * backM) / depthM;
  const seatAt = (rowIndex: number, column: number) =>
    block.direction * (block.rowOffsets[rowIndex] + column * block.seatWidth);
  return {
    depthM,
    leftAt: edge(corners[0], corners[3]),
    rightAt: edge(corners[1], corners[2]),
    seatAt,
    /** The left and right ends of a row's chairs. */
    rowEndsOf(rowIndex: number) {
      const ends = [seatAt(rowIndex, -0.5), seatAt(rowIndex, block.seatsPerRow[rowIndex] - 0.5)];
      return block.direction === 1 ? ends : ends.reverse();
    },
    measuresOf: (point: Vec2) => ({
      rightM: rightAtPoint(point),
      backM: dot(subtract(outline[0], point), forward),
    }),
    point: (rightM: number, backM: number): Vec2 =>
      move(move(outline[0], right, rightM - corners[0]), forward, -backM),
  };
}
