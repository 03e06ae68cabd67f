import { clamp, firstBy } from 'remeda';
import { distanceToPolygon } from '../geometry/polygon';
import { distance, dot, move, onPlan, rightOf, subtract, type Vec2 } from '../geometry/vector';
import { floorAt, stretchesOf, type Place } from '../venue/block';
import type { House } from '../venue/house';
import type { Block } from '../venue/model';
import { blocksWithin } from './blocks-within';

/** A step to a neighbour crosses a walkway of up to this width. */
const WIDEST_STEP_M = 5;
const STEP_M = 0.25;

const spotOf = (place: Place) => onPlan(floorAt(place));

/** The seat of each stretch of each row that is closest to the point. */
function closestPlacesIn(block: Block, point: Vec2): Place[] {
  return block.rowLabels.flatMap((_, rowIndex) => {
    const alongM = dot(subtract(point, spotOf({ block, rowIndex, column: 0 })), rightOf(block.facingDeg));
    const column = Math.round((block.direction * alongM) / block.seatWidth) + 0;
    return stretchesOf(block, rowIndex).map(([min, max]) => ({
      block,
      rowIndex,
      column: clamp(column, { min, max }),
    }));
  });
}

/**
 * The seat that a tap on the plan means. Where tiers overlap it is on the level drawn on top, or else on the
 * highest. A tap that misses every block still finds one within `reachM`.
 */
export function placeAt(house: House, point: Vec2, topLevel: string | null, reachM: number): Place | null {
  const [x, z] = point;
  const near = blocksWithin(house, {
    minX: x - reachM,
    maxX: x + reachM,
    minZ: z - reachM,
    maxZ: z + reachM,
  });
  const gapM = ({ deck }: Block) => distanceToPolygon(deck.outline, point);
  const block = firstBy(
    near.filter((each) => gapM(each) <= reachM),
    gapM,
    ({ floor }) => floor !== topLevel,
    ({ originY }) => -originY,
  );
  return (block && firstBy(closestPlacesIn(block, point), (place) => distance(spotOf(place), point))) ?? null;
}

/** The next seat of the same level in a direction on the plan; null at the level's edge. */
export function neighbourOf(house: House, place: Place, direction: Vec2): Place | null {
  for (let stepM = STEP_M; stepM <= WIDEST_STEP_M; stepM += STEP_M) {
    const next = placeAt(house, move(spotOf(place), direction, stepM), place.block.floor, STEP_M);
    const isOnward = next && dot(subtract(spotOf(next), spotOf(place)), direction) > STEP_M;
    if (isOnward && next.block.floor === place.block.floor) return next;
  }
  return null;
}
