import { at, onPlan, type Vec3 } from '../../domain/geometry/vector';
import { rowFloorY } from '../../domain/venue/block';
import { deckFrameOf } from '../../domain/venue/deck-frame';
import type { Block } from '../../domain/venue/model';
import { CONCRETE, flightsOf } from './flights';
import { gridIndices, type Paint, type Shapes } from './shapes';

const NOSING: Paint = { colour: [0.9, 0.76, 0.3], finish: 'plain' };
const NOSING_M = 0.045;
/** Treads stand this far above their true level, to cover the paint where the rake is flat. */
const PROUD_M = 0.015;
/** A lower riser is climbed in one stride. */
const HALF_STEP_FROM_M = 0.22;
const HALF_AISLE_M = { min: 0.25, max: 0.9 };

/** A step's points are the left and right of its foot, its nose and its back. */
const RISER = [0, 1, 2, 2, 1, 3];
const TREAD = [2, 3, 4, 4, 3, 5];
const CHEEKS = [0, 2, 4, 1, 3, 5];

/** The steps that stand on the model's smooth rake. Only the faces turned to the eye are made. */
export function addTreads(shapes: Shapes, block: Block, eye: Vec3, slackM: number): void {
  const { point, measuresOf } = deckFrameOf(block);
  const eyeBackM = measuresOf(onPlan(eye)).backM;
  for (const { firstRow, lastRow, left, right } of flightsOf(block)) {
    const line = (backM: number, y: number) => [
      at(point(left(backM), backM), y),
      at(point(right(backM), backM), y),
    ];
    for (let rowIndex = firstRow; rowIndex <= lastRow; rowIndex++) {
      const [noseM, y] = [rowIndex * block.rowDepth, rowFloorY(block, rowIndex) + PROUD_M];
      const footY = rowFloorY(block, Math.max(0, rowIndex - 1));
      shapes.mesh(
        [...line(noseM, footY), ...line(noseM, y), ...line(noseM + block.rowDepth, y)],
        CHEEKS.concat(eyeBackM < noseM + slackM ? RISER : [], eye[1] > y - slackM ? TREAD : []),
        CONCRETE,
      );
    }
  }
}

/** Half steps and yellow edges in the half aisle at each end of a block. */
export function addAisleSteps(shapes: Shapes, block: Block): void {
  const { point, leftAt, rightAt, rowEndsOf } = deckFrameOf(block);
  for (let rowIndex = 1; rowIndex < block.rowCount; rowIndex++) {
    const [leftM, rightM] = rowEndsOf(rowIndex);
    const [noseM, y] = [rowIndex * block.rowDepth, rowFloorY(block, rowIndex) + PROUD_M];
    const halves = [
      { edge: leftAt, widthM: Math.min(HALF_AISLE_M.max, leftM - leftAt(noseM)) },
      { edge: rightAt, widthM: Math.max(-HALF_AISLE_M.max, rightM - rightAt(noseM)) },
    ];
    for (const { edge, widthM } of halves.filter((half) => Math.abs(half.widthM) > HALF_AISLE_M.min)) {
      const line = (backM: number, lineY: number) =>
        [0, widthM].map((byM) => at(point(edge(backM) + byM, backM), lineY));
      const addNosing = (backM: number, stepY: number) =>
        shapes.mesh(
          [...line(backM, stepY + 0.01), ...line(backM + NOSING_M, stepY + 0.01)],
          gridIndices(2, 2),
          NOSING,
        );
      addNosing(noseM, y);
      if (block.rowRise < HALF_STEP_FROM_M) continue;
      const [frontM, stepY, footY] = [noseM - block.rowDepth / 2, y - block.rowRise / 2, y - block.rowRise];
      const step = [line(frontM, footY), line(frontM, stepY), line(noseM, stepY), line(noseM, footY)].flat();
      shapes.mesh(step, [...RISER, ...TREAD, ...CHEEKS, 1, 5, 7], CONCRETE);
      addNosing(frontM, stepY);
    }
  }
}
