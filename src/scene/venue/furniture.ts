import { distanceToPolygon } from '../../domain/geometry/polygon';
import { prismOf } from '../../domain/geometry/prism';
import { onPlan, type Vec3 } from '../../domain/geometry/vector';
import { rowFloorY } from '../../domain/venue/block';
import { isOnFloor, type House } from '../../domain/venue/house';
import type { Block } from '../../domain/venue/model';
import { addChairs, ROWS_WITHIN_M } from './chairs';
import { opennessOf } from './openness';
import { addPlatform } from './platform';
import { Shapes } from './shapes';
import { addAisleSteps, addTreads } from './treads';

/** Furniture made for one eye serves any other within this: leaning, standing up, or the next seat. */
export const SAME_PLACE_M = 1.5;
const AISLES_WITHIN_M = 8;

function rangeTo(block: Block, eye: Vec3): number {
  const acrossM = distanceToPolygon(block.deck.outline, onPlan(eye));
  return Math.hypot(acrossM, Math.max(0, block.originY - eye[1], eye[1] - rowFloorY(block, block.rowCount)));
}

/** What the model leaves out: steps and chairs near this eye, empty chairs, and this show's small stages. */
export function furnitureOf(house: House, eye: Vec3): Shapes {
  const shapes = new Shapes(opennessOf(house));
  for (const block of house.blocks) {
    const rangeM = rangeTo(block, eye);
    if (rangeM < ROWS_WITHIN_M || house.closedBlocks.has(block)) addChairs(shapes, house, block, eye);
    if (isOnFloor(block)) continue;
    if (rangeM < ROWS_WITHIN_M) addTreads(shapes, block, eye, SAME_PLACE_M);
    if (rangeM < AISLES_WITHIN_M && block.rowRise > 0) addAisleSteps(shapes, block);
  }
  for (const { kind, outline, deckY } of house.platforms) {
    // A runway ends inside the stages that it joins, so its deck lies just under theirs.
    addPlatform(shapes, prismOf(outline, 0, kind === 'runway' ? deckY - 0.03 : deckY));
  }
  return shapes;
}
