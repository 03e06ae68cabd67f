import { closestOnSegment, edgesOf, hullOf, rayToSegment, type Polygon } from '@/domain/geometry/polygon';
import { distance, forwardOf, move, subtract, unit, type Vec2 } from '@/domain/geometry/vector';
import { isOnFloor } from '@/domain/venue/house';
import type { Block } from '@/domain/venue/model';
import { range } from 'remeda';

/** A gap between stands that is narrower than twice this is not part of the floor. */
const CRACK_DEG = 3;
/** The floor reaches a little under what surrounds it, so that no bare ground shows between them. */
const TUCK_M = 0.15;
const RIM_MARGIN_M = 1;

/** Drops the corners that lie within `toleranceM` of the outline without them. */
export function simplified(outline: Polygon, toleranceM: number): Vec2[] {
  const kept = [outline[0]];
  let from = 0;
  for (let index = 1; index < outline.length; index++) {
    const next = outline[(index + 1) % outline.length];
    const strays = (point: Vec2) =>
      distance(closestOnSegment(outline[from], next, point), point) > toleranceM;
    if (outline.slice(from + 1, index + 1).some(strays)) {
      kept.push(outline[index]);
      from = index;
    }
  }
  return kept;
}

/** The convex outline round every deck and any further points of the building. */
export function rimAround(blocks: Block[], points: Vec2[], middle: Vec2): Polygon {
  const corners = blocks
    .flatMap(({ deck }) => deck.outline)
    .map((corner) => move(corner, unit(subtract(corner, middle)), RIM_MARGIN_M));
  return simplified(hullOf([...corners, ...points]), 0.15);
}

/** The ground that can be reached from the middle without crossing a stand, the fence or the rim. */
export function floorWithin(blocks: Block[], fence: Vec2[], rim: Polygon, middle: Vec2): Polygon {
  const grounded = blocks.filter((block) => block.deck.thicknessM === null && !isOnFloor(block));
  const barriers = [
    ...grounded.flatMap(({ deck }) => edgesOf(deck.outline)),
    ...edgesOf(fence).slice(0, -1),
    ...edgesOf(rim),
  ];
  const rays = range(0, 360).map(forwardOf);
  const reaches = rays.map((ray) =>
    barriers.reduce(
      (nearest, edge) => Math.min(nearest, rayToSegment(middle, ray, edge[0], edge[1])),
      Infinity,
    ),
  );
  const filtered = (values: number[], choose: (...nearby: number[]) => number) =>
    values.map((_, deg) =>
      choose(...range(-CRACK_DEG, CRACK_DEG + 1).map((by) => values[(deg + by + 360) % 360])),
    );
  const opened = filtered(filtered(reaches, Math.min), Math.max);
  return simplified(
    rays.map((ray, deg) => move(middle, ray, opened[deg] + TUCK_M)),
    0.1,
  );
}
