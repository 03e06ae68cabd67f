import { closestOnOutline } from '../../domain/geometry/polygon';
import { distance, onPlan, type Vec3 } from '../../domain/geometry/vector';
import { rowFloorY } from '../../domain/venue/block';
import type { House } from '../../domain/venue/house';
import type { Block } from '../../domain/venue/model';
import { deckFrameOf } from './deck-frame';
import { at, gridIndices, type Paint, type Shapes } from './shapes';

export const CONCRETE = { colour: [0.66, 0.655, 0.64], finish: 'concrete' } satisfies Paint;
const NOSING: Paint = { colour: [0.93, 0.76, 0.2], finish: 'plain' };
const NOSING_M = 0.06;
const SEEN_WITHIN_M = 18;
/** A lower riser is climbed in one stride. */
const HALF_STEP_FROM_M = 0.22;
const WIDEST_HALF_AISLE_M = 0.9;

function addSteps(shapes: Shapes, block: Block): void {
  const frame = deckFrameOf(block);
  for (let rowIndex = 1; rowIndex < block.rowCount; rowIndex++) {
    const ends = [-0.5, block.seatsPerRow[rowIndex] - 0.5].map((column) => frame.seatAt(rowIndex, column));
    const riserM = rowIndex * block.rowDepth;
    const y = rowFloorY(block, rowIndex);
    const halves = [
      {
        edgeAt: frame.leftAt,
        widthM: Math.min(WIDEST_HALF_AISLE_M, Math.min(...ends) - frame.leftAt(riserM)),
      },
      {
        edgeAt: frame.rightAt,
        widthM: Math.max(-WIDEST_HALF_AISLE_M, Math.max(...ends) - frame.rightAt(riserM)),
      },
    ];
    for (const { edgeAt, widthM } of halves.filter((half) => Math.abs(half.widthM) > 0.25)) {
      const line = (backM: number, lineY: number) =>
        [0, widthM].map((byM) => at(frame.point(edgeAt(backM) + byM, backM), lineY));
      const addNosing = (backM: number, stepY: number) =>
        shapes.mesh(
          [...line(backM, stepY + 0.01), ...line(backM + NOSING_M, stepY + 0.01)],
          gridIndices(2, 2),
          NOSING,
        );
      addNosing(riserM, y);
      if (block.rowRise < HALF_STEP_FROM_M) continue;
      const [frontM, stepY, footY] = [riserM - block.rowDepth / 2, y - block.rowRise / 2, y - block.rowRise];
      const step = [
        line(frontM, footY),
        line(frontM, stepY),
        line(riserM, stepY),
        line(riserM, footY),
      ].flat();
      shapes.mesh(step, [...gridIndices(3, 2), 1, 3, 5, 1, 5, 7], CONCRETE);
      addNosing(frontM, stepY);
    }
  }
}

/** Half steps and their yellow edges, in the aisles that are near enough to show them. */
export function addAisles(shapes: Shapes, house: House, eye: Vec3): void {
  const seat = onPlan(eye);
  for (const block of house.blocks) {
    const isNear = distance(closestOnOutline(block.deck.outline, seat), seat) < SEEN_WITHIN_M;
    if (isNear && block.rowRise > 0) addSteps(shapes, block);
  }
}
