import type { Vec3 } from '../geometry/vector';
import { rowFloorY } from '../venue/block';
import type { House } from '../venue/house';
import type { Block } from '../venue/model';
import { blocksAhead, isOverhead, PANEL } from './blocks-ahead';
import { BODY } from './viewer';

/** The part of a row that lies between the eye and the panel, measured along and beside the sightline. */
export interface RowInView {
  block: Block;
  rowIndex: number;
  floorY: number;
  firstColumn: number;
  lastColumn: number;
  /** Where column 0 is, and how far each further column moves. */
  alongM: number;
  alongStepM: number;
  sideM: number;
  sideStepM: number;
  /** The highest point of the panel's plane that anyone in it could hide. */
  reachY: number;
}

/** Anyone less far ahead than this is abreast of the viewer, or is the viewer. */
export const NEAREST_M = 0.01;

/**
 * The rows that could hide part of the panel if their people stood `tallestM` high, highest reach first.
 * It runs for every patch of a coloured map, so it keeps to plain numbers.
 */
export function rowsInView(house: House, eye: Vec3, tallestM: number, leanM: number): RowInView[] {
  const eyeX = eye[0];
  const eyeY = eye[1];
  const eyeZ = eye[2];
  const rangeM = Math.hypot(house.target[0] - eyeX, house.target[2] - eyeZ);
  const gazeX = (house.target[0] - eyeX) / rangeM;
  const gazeZ = (house.target[2] - eyeZ) / rangeM;
  const lowestSlope = (house.target[1] - PANEL.heightM / 2 - eyeY) / rangeM;
  // The wedge of view is `marginM` wide to each side at the eye, and widens by `flare` each metre.
  const flare = PANEL.widthM / 2 / rangeM;
  const slant = Math.atan2(PANEL.widthM / 2 + leanM, rangeM);
  const marginM = leanM + BODY.shoulderWidthM / 2 / Math.cos(slant);
  // A slanting ray can pass a shoulder this much nearer or farther than its owner stands.
  const slackM = (BODY.shoulderWidthM / 2) * Math.sin(slant);

  const rows: RowInView[] = [];
  const crowds = blocksAhead(house, eye);
  for (let index = 0; index < crowds.length; index++) {
    const crowd = crowds[index];
    const centreM = (crowd.centreX - eyeX) * gazeX + (crowd.centreZ - eyeZ) * gazeZ;
    const blockFarM = Math.min(rangeM, centreM + crowd.radiusM);
    const blockNearM = Math.max(0, centreM - crowd.radiusM);
    if (blockFarM <= blockNearM) continue;
    const lowestFloorY = eyeY + lowestSlope * (lowestSlope < 0 ? blockFarM : blockNearM) - tallestM;
    if (crowd.highestFloorY < lowestFloorY) continue;
    const asideM = Math.abs((crowd.centreZ - eyeZ) * gazeX - (crowd.centreX - eyeX) * gazeZ);
    if (asideM > crowd.radiusM + marginM + flare * blockFarM) continue;

    const block = crowd.block;
    const originAlongM = (block.originX - eyeX) * gazeX + (block.originZ - eyeZ) * gazeZ;
    const originSideM = (block.originZ - eyeZ) * gazeX - (block.originX - eyeX) * gazeZ;
    const rowAlongM = -block.rowDepth * (crowd.forwardX * gazeX + crowd.forwardZ * gazeZ);
    const rowSideM = -block.rowDepth * (crowd.forwardZ * gazeX - crowd.forwardX * gazeZ);
    const acrossAlong = crowd.acrossX * gazeX + crowd.acrossZ * gazeZ;
    const acrossSide = crowd.acrossZ * gazeX - crowd.acrossX * gazeZ;
    const alongStepM = acrossAlong * block.seatWidth;
    const sideStepM = acrossSide * block.seatWidth;

    for (let rowIndex = 0; rowIndex < block.rowCount; rowIndex++) {
      const offsetM = block.rowOffsets[rowIndex];
      const alongM = originAlongM + rowIndex * rowAlongM + offsetM * acrossAlong;
      let firstColumn = 0;
      let lastColumn = block.seatsPerRow[rowIndex] - 1;
      if (alongM <= 0 && alongM + lastColumn * alongStepM <= 0) continue;
      const floorY = rowFloorY(block, rowIndex);
      if (floorY < lowestFloorY || isOverhead(block, floorY, eyeY)) continue;

      const sideM = originSideM + rowIndex * rowSideM + offsetM * acrossSide;
      for (let edge = -1; edge <= 1; edge += 2) {
        const outward = edge * sideStepM - flare * alongStepM;
        const column = (marginM + flare * alongM - edge * sideM) / outward;
        if (outward > 0 && column < lastColumn) lastColumn = Math.floor(column);
        else if (outward < 0 && column > firstColumn) firstColumn = Math.ceil(column);
      }
      if (firstColumn > lastColumn) continue;

      // A head above the eye reaches highest from the row's near end, and one below it from the far end.
      const riseM = floorY + tallestM - eyeY;
      const endM = alongM + alongStepM * (riseM * alongStepM > 0 ? firstColumn : lastColumn);
      const slope = riseM / Math.max(NEAREST_M, riseM > 0 ? endM - slackM : endM + slackM);
      if (slope < lowestSlope) continue;
      rows.push({
        block,
        rowIndex,
        floorY,
        firstColumn,
        lastColumn,
        alongM,
        alongStepM,
        sideM,
        sideStepM,
        reachY: eyeY + slope * rangeM,
      });
    }
  }
  return rows.sort((a, b) => b.reachY - a.reachY);
}
