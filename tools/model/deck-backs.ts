import { contains } from '@/domain/geometry/polygon';
import { at, between, distance, forwardOf, type Vec2 } from '@/domain/geometry/vector';
import { deckPrismOf, rowFloorY } from '@/domain/venue/block';
import { deckFrameOf } from '@/domain/venue/deck-frame';
import type { Block } from '@/domain/venue/model';
import { chanceOf } from '@/scene/venue/chance';
import { rgbOf, tinted } from '@/scene/venue/colour';
import { CONCRETE } from '@/scene/venue/flights';
import { upright } from '@/scene/venue/quad';
import type { Paint } from '@/scene/venue/shapes';
import { addDoorway, addRail } from './fittings';
import type { Layer, Works } from './surroundings';

const WIDEST_WALKWAY_M = 7;
const LOOK_BACK_M = 30;
const STRIDE_M = 0.5;
const PARAPET_M = 1.1;
const DOOR_SPACING_M = 14;
const CONCOURSE_M = 3.2;
const HIGHEST_CEILING_M = 14;
const CEILINGS: Layer['kind'][] = ['deck', 'suites', 'building'];
const FLOORS: Layer['kind'][] = [...CEILINGS, 'ground'];

/** The back edge of a deck, or the line that far behind it. */
function backOf(block: Block, byM = 0): [Vec2, Vec2] {
  const { point, leftAt, rightAt, depthM } = deckFrameOf(block);
  const backM = depthM + byM;
  return [point(leftAt(backM), backM), point(rightAt(backM), backM)];
}

/** How far behind a deck the next floor begins from which people look over this one; null where there is none. */
function gapBehind({ house, layersAt }: Works, block: Block, y: number): number | null {
  const [near, far] = [0, 1].map((byM) => between(...backOf(block, byM)));
  for (let byM = 0.1; byM < LOOK_BACK_M; byM += STRIDE_M) {
    const point = between(near, far, byM);
    if (!contains(house.layout.rim, point)) break;
    const isFloor = ({ kind, bottomY, topY }: Layer) =>
      FLOORS.includes(kind) && bottomY < y + 2 && topY > y - 2;
    if (layersAt(point).some(isFloor)) return byM;
  }
  return null;
}

/**
 * Closes a deck's back with a walkway to the next stand, a concourse under the tier above, or a low wall.
 * None of these stands where it could hide anything from another seat.
 */
export function addDeckBack(works: Works, block: Block): void {
  const { house, parts, layersAt } = works;
  const { wallColour, roof, wallTopY } = house.venue.building;
  const wall = { colour: rgbOf(wallColour), finish: 'panels', cellM: [2.4, 2.4] } satisfies Paint;
  const decoration = parts.of('decoration');
  const y = rowFloorY(block, block.rowCount - 1);
  const [left, right] = backOf(block);
  const gapM = gapBehind(works, block, y);
  if (gapM !== null && gapM < STRIDE_M) return;

  parts.of('deck').quad(upright(left, right, deckPrismOf(block)[3][2], y), wall);
  if (gapM !== null) {
    const walkway = [right, left, ...backOf(block, gapM)].map((corner) => at(corner, y - 0.02));
    if (gapM < WIDEST_WALKWAY_M) decoration.face(walkway, CONCRETE);
    else addRail(decoration, at(left, y), at(right, y), 1);
    return;
  }

  const overhead = layersAt(between(...backOf(block, 0.1))).filter(
    ({ kind, bottomY }) => CEILINGS.includes(kind) && bottomY > y,
  );
  const ceilingY = Math.min(...overhead.map(({ bottomY }) => bottomY));
  const clearY = works.clearanceOver([left, right], y);
  if (clearY < y + PARAPET_M) {
    addRail(decoration, at(left, y), at(right, y), 1);
  } else if (ceilingY < Math.min(clearY, y + HIGHEST_CEILING_M)) {
    const lintelY = Math.min(ceilingY, y + CONCOURSE_M);
    decoration.quad(upright(left, right, y, lintelY), { ...wall, finish: 'concourse', cellM: [4.5, 9] });
    decoration.quad(upright(left, right, lintelY, ceilingY + 0.2), {
      ...wall,
      colour: tinted(wall.colour, 0.7),
    });
  } else if (roof && Math.min(clearY, wallTopY) > y + CONCOURSE_M) {
    decoration.quad(upright(left, right, y, y + 2.6), wall);
    const share = 1.7 / distance(left, right);
    const hasDoor =
      chanceOf(Math.round(left[0]), Math.round(left[1])) < distance(left, right) / DOOR_SPACING_M;
    if (hasDoor && share < 0.4)
      addDoorway(decoration, [left, between(left, right, share)], forwardOf(block.facingDeg), [y, y + 2.4]);
  } else {
    decoration.quad(upright(left, right, y, y + PARAPET_M), wall);
    addRail(decoration, at(left, y + PARAPET_M), at(right, y + PARAPET_M), 0.9);
  }
}
