import { forwardOf } from '@/domain/geometry/vector';
import { rowFloorY } from '@/domain/venue/block';
import type { Block } from '@/domain/venue/model';
import { CONCRETE } from '@/scene/venue/aisles';
import { deckFrameOf } from '@/scene/venue/deck-frame';
import { at } from '@/scene/venue/shapes';
import { addDoorway, addRail } from './fittings';
import type { Parts } from './parts';

/** A well cut through some rows of a deck, in the deck's own measures. */
export interface Portal {
  firstRow: number;
  lastRow: number;
  leftM: number;
  rightM: number;
}

const NARROWEST_M = 1.2;
const SHALLOWEST_M = 0.7;
const DOOR_M = 2.3;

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
        portal.lastRow === rowIndex - 1 && shared(portal).rightM - shared(portal).leftM >= NARROWEST_M,
    );
    if (begun) Object.assign(begun, shared(begun), { lastRow: rowIndex });
    else portals.push({ firstRow: rowIndex, lastRow: rowIndex, leftM, rightM });
  }
  return portals
    .filter(
      ({ firstRow, lastRow }) =>
        lastRow > firstRow && (lastRow - firstRow + 1) * block.rowRise >= SHALLOWEST_M,
    )
    .sort((one, other) => one.leftM - other.leftM);
}

export function addPortal(parts: Parts, block: Block, { firstRow, lastRow, leftM, rightM }: Portal): void {
  const { point, depthM } = deckFrameOf(block);
  const frontM = firstRow * block.rowDepth;
  const backM = lastRow === block.rowCount - 1 ? depthM : (lastRow + 1) * block.rowDepth;
  const [floorY, topY] = [rowFloorY(block, Math.max(0, firstRow - 1)), rowFloorY(block, lastRow + 1)];
  const [fronts, backs] = [frontM, backM].map((atM) => [point(leftM, atM), point(rightM, atM)]);
  const [deck, decoration] = [parts.of('deck'), parts.of('decoration')];
  deck.face(
    [...fronts, backs[1], backs[0]].map((corner) => at(corner, floorY)),
    CONCRETE,
  );
  const rim = [
    at(fronts[0], rowFloorY(block, firstRow)),
    at(backs[0], topY),
    at(backs[1], topY),
    at(fronts[1], rowFloorY(block, firstRow)),
  ];
  rim.slice(1).forEach((to, index) => {
    const from = rim[index];
    deck.face([[from[0], floorY, from[2]], [to[0], floorY, to[2]], to, from], CONCRETE);
    addRail(decoration, from, to, 0.7);
  });
  addDoorway(decoration, [backs[0], backs[1]], forwardOf(block.facingDeg), [
    floorY,
    Math.min(topY, floorY + DOOR_M),
  ]);
}
