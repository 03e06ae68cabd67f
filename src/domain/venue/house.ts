import { boundsOf, closestOnSegment, contains, edgesOf, overlaps } from '../geometry/polygon';
import { distance, onPlan, type Vec2, type Vec3 } from '../geometry/vector';
import { floorAt, hasSeat, type Place, type Stretch } from './block';
import type { Block, Layout, Solid, Venue } from './model';
import { PLAIN_SETUP, platformsOf, TROLLEY_WIDTH_M, type Platform, type StageSetup } from './stage-setup';

/** Chairs are taken out this close to a platform's edge or to the middle of the trolley's path. */
const CLEARANCE_M = TROLLEY_WIDTH_M / 2 + 0.2;

/** A venue as set for one event. */
export interface House {
  venue: Venue;
  layout: Layout;
  target: Vec3;
  /** The blocks that exist in this layout, closed ones included. The array is the same for every set-up. */
  blocks: Block[];
  closedBlocks: ReadonlySet<Block>;
  solids: Solid[];
  setup: StageSetup;
  platforms: Platform[];
  /** Empty where there is no trolley. */
  trolleyRoute: Vec2[];
  /** For each floor-level block that the set-up touches, the edges and paths that run by it. */
  cuts: ReadonlyMap<Block, [Vec2, Vec2][]>;
}

const plainHouses = new WeakMap<Layout, House>();

export const existsIn = (layoutId: string) => (part: Block | Solid) =>
  part.layoutIds === null || part.layoutIds.includes(layoutId);

/** With no set-up, the same layout always gives the same object, so callers can cache by it. */
export function openHouse(venue: Venue, layout: Layout, setup: StageSetup = PLAIN_SETUP): House {
  const plain = plainHouses.get(layout) ?? plainHouseOf(venue, layout);
  plainHouses.set(layout, plain);

  const platforms = platformsOf(layout.stage, setup);
  const trolleyRoute = (setup.trolley && layout.stage?.extras?.trolleyRoute) || [];
  if (platforms.length === 0 && trolleyRoute.length === 0) return plain;
  return { ...plain, setup, platforms, trolleyRoute, cuts: cutsOf(plain.blocks, platforms, trolleyRoute) };
}

function plainHouseOf(venue: Venue, layout: Layout): House {
  const blocks = venue.blocks.filter(existsIn(layout.id));
  const closedIds = new Set(layout.closedBlockIds);
  return {
    venue,
    layout,
    target: [layout.targetX, layout.targetY, layout.targetZ],
    blocks,
    closedBlocks: new Set(blocks.filter((block) => closedIds.has(block.id))),
    solids: venue.solids.filter(existsIn(layout.id)),
    setup: PLAIN_SETUP,
    platforms: [],
    trolleyRoute: [],
    cuts: new Map(),
  };
}

export const openBlocksOf = ({ blocks, closedBlocks }: House) =>
  blocks.filter((block) => !closedBlocks.has(block));

/** Level with the floor: loose chairs, or a hall's fixed flat rows. */
export const isOnFloor = (block: Block) => block.rowRise === 0 && block.originY === 0;

function cutsOf(blocks: Block[], platforms: Platform[], route: Vec2[]) {
  const shapes = [
    ...platforms.map(({ outline }) => edgesOf(outline)),
    ...route.slice(1).map((point, index): [Vec2, Vec2][] => [[route[index], point]]),
  ].map((edges) => ({ edges, bounds: boundsOf(edges.flat()) }));
  const cuts = new Map<Block, [Vec2, Vec2][]>();
  for (const block of blocks.filter(isOnFloor)) {
    const bounds = boundsOf(block.deck.outline);
    const edges = shapes.flatMap((shape) => (overlaps(bounds, shape.bounds, CLEARANCE_M) ? shape.edges : []));
    if (edges.length > 0) cuts.set(block, edges);
  }
  return cuts;
}

/** Whether a runway, a small stage or the trolley has taken this chair's place. */
export function isCleared(house: House, place: Place): boolean {
  const edges = house.cuts.get(place.block);
  if (!edges) return false;
  const point = onPlan(floorAt(place));
  return (
    house.platforms.some(({ outline }) => contains(outline, point)) ||
    edges.some((edge) => distance(closestOnSegment(edge[0], edge[1], point), point) < CLEARANCE_M)
  );
}

/** The unbroken parts of a stretch of chairs that the set-up leaves standing. */
export function unclearedOf(house: House, block: Block, rowIndex: number, [first, last]: Stretch): Stretch[] {
  if (!house.cuts.has(block)) return [[first, last]];
  const parts: Stretch[] = [];
  for (let column = first; column <= last; column++) {
    if (isCleared(house, { block, rowIndex, column })) continue;
    const part = parts.at(-1);
    if (part?.[1] === column - 1) part[1] = column;
    else parts.push([column, column]);
  }
  return parts;
}

/** Whether a spectator is there at a sold-out event. */
export const isOccupied = (house: House, block: Block, rowIndex: number, column: number) =>
  hasSeat(block, rowIndex, column) &&
  !house.closedBlocks.has(block) &&
  !(house.cuts.has(block) && isCleared(house, { block, rowIndex, column }));
