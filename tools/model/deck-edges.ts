import { bottomOf } from '@/domain/geometry/prism';
import {
  at,
  between,
  between3,
  distance,
  distance3,
  forwardOf,
  move,
  onPlan,
  rightOf,
  type Vec2,
} from '@/domain/geometry/vector';
import { deckPrismOf, rowFloorY } from '@/domain/venue/block';
import { deckFrameOf } from '@/domain/venue/deck-frame';
import type { House } from '@/domain/venue/house';
import type { Block } from '@/domain/venue/model';
import { rgbOf, type Rgb } from '@/scene/venue/colour';
import { CONCRETE } from '@/scene/venue/flights';
import { upright, type Uv } from '@/scene/venue/quad';
import { DOWN, gridIndices, type Paint } from '@/scene/venue/shapes';
import { range } from 'remeda';
import { addDoorway, addRail } from './fittings';
import { spellsOf } from './spells';
import type { Layer, Works } from './surroundings';

const SOFFIT: Rgb = [0.8, 0.8, 0.79];
const SOFFIT_PANEL_M = 1.2;
const PANELS_A_STRIP = 4;
/** A drop of more than this gets a rail. */
const SAFE_DROP_M = 0.9;
/** Low enough to stay under a seated child's line of sight. */
const FRONT_RAIL_M = 0.7;
const PIT_WALL_M = 0.2;
const BARRIERS: Layer['kind'][] = ['rail', 'wall', 'fence', 'glass'];

/** The level of what one would step onto from a floor at `y`. */
const landingOf = (layers: Layer[], y: number) =>
  Math.max(
    0,
    ...layers.flatMap(({ kind, bottomY, topY }) =>
      (kind === 'deck' || kind === 'ground') && bottomY <= y ? [topY] : [],
    ),
  );

function frontPaintOf({ venue, solids }: House, isOnGround: boolean): Paint {
  const fence = isOnGround && venue.field && solids.find(({ kind }) => kind === 'fence');
  return fence
    ? { colour: rgbOf(fence.colour), finish: 'padding', cellM: [1.8, 99] }
    : { colour: rgbOf(venue.building.wallColour), finish: 'panels', cellM: [2.4, 2.4] };
}

function addFront({ house, parts, layersAt }: Works, block: Block): void {
  const [left, right] = block.deck.outline;
  const forward = forwardOf(block.facingDeg);
  const layersAhead = (byM: number) => layersAt(move(between(left, right), forward, byM));
  const landingY = landingOf(layersAhead(0.5), block.originY);
  const isSolid = block.deck.thicknessM === null;
  const face = upright(left, right, deckPrismOf(block)[0][2], block.originY);
  const dropM = block.originY - landingY;
  const isStep = landingY > 0 && dropM < SAFE_DROP_M;
  const paint = isStep ? CONCRETE : frontPaintOf(house, isSolid && landingY === 0 && dropM < 7);
  parts.of('deck').quad(face, { ...paint, facing: at(forward, 0) });
  if (dropM < SAFE_DROP_M) return;

  const isGuarded = range(-2, 16).some((step) =>
    layersAhead(step * 0.04).some(
      ({ kind, bottomY, topY }) =>
        BARRIERS.includes(kind) && topY > block.originY + 0.3 && bottomY < block.originY + 1,
    ),
  );
  if (!isGuarded) addRail(parts.of('decoration'), face[3], face[2], FRONT_RAIL_M);
  if (isSolid && landingY > 0 && dropM > 1.9 && distance(left, right) > 4) {
    const half = 1.1 / distance(left, right);
    const ends: [Vec2, Vec2] = [between(left, right, 0.5 - half), between(left, right, 0.5 + half)];
    addDoorway(parts.of('decoration'), ends, forward, [landingY, landingY + Math.min(2.3, dropM)]);
  }
}

/** Its coping covers the edge of the field, which reaches a little past the front of the deck. */
function addPitWall({ parts }: Works, block: Block): void {
  const { point, leftAt, rightAt } = deckFrameOf(block);
  const line = (backM: number, y: number) =>
    [leftAt, rightAt].map((edge) => at(point(edge(backM), backM), y));
  const section = [line(0, 0.02), line(PIT_WALL_M, 0.02), line(PIT_WALL_M, block.originY)];
  parts.of('deck').mesh(section.flat(), gridIndices(section.length, 2), CONCRETE);
}

function addEnd({ parts, layersAt }: Works, block: Block, hand: -1 | 1): void {
  const frame = deckFrameOf(block);
  const edgeAt = hand === 1 ? frame.rightAt : frame.leftAt;
  const onEdge = (backM: number, rowIndex: number) =>
    at(frame.point(edgeAt(backM), backM), rowFloorY(block, rowIndex));
  const last = block.rowCount - 1;
  const bottom = bottomOf(deckPrismOf(block));
  const [footFront, footBack] = hand === 1 ? [bottom[1], bottom[2]] : [bottom[0], bottom[3]];
  const [topFront, topBack] = [onEdge(0, 0), onEdge(frame.depthM, last)];

  const beside = range(0, block.rowCount).map((rowIndex) => {
    const share = ((rowIndex + 0.5) * block.rowDepth) / frame.depthM;
    const top = between3(topFront, topBack, share);
    const layers = layersAt(move(onPlan(top), rightOf(block.facingDeg), hand * 0.1));
    const footY = between3(footFront, footBack, share)[1];
    return {
      isJoined: layers.some(
        ({ kind, bottomY, topY }) =>
          kind === 'deck' && Math.abs(topY - top[1]) < 0.08 && bottomY < footY + 0.1,
      ),
      isDrop: top[1] - landingOf(layers, top[1]) > SAFE_DROP_M,
    };
  });
  if (beside.every(({ isJoined }) => isJoined)) return;

  const nooks = [0, last].map((row) => onEdge((row + 1) * block.rowDepth, row));
  const facing = at(rightOf(block.facingDeg + (hand === 1 ? 0 : 180)), 0);
  parts.of('deck').face([footFront, topFront, ...nooks, topBack, footBack], { ...CONCRETE, facing });

  for (const [from, to] of spellsOf(beside.map(({ isDrop }) => isDrop))) {
    addRail(
      parts.of('decoration'),
      onEdge(from * block.rowDepth, from),
      onEdge((to + 1) * block.rowDepth, to),
      0.95,
    );
  }
}

/** In strips from front to back, so that the shade can deepen along it. */
function addSoffit({ parts }: Works, block: Block): void {
  const [frontLeft, frontRight, backRight, backLeft] = bottomOf(deckPrismOf(block));
  const across = Math.ceil(distance3(backLeft, backRight) / SOFFIT_PANEL_M);
  const deep = Math.ceil(distance3(frontLeft, backLeft) / SOFFIT_PANEL_M / PANELS_A_STRIP);
  const lines = range(0, deep + 1);
  parts.of('deck').mesh(
    lines.flatMap((line) => [
      between3(frontLeft, backLeft, line / deep),
      between3(frontRight, backRight, line / deep),
    ]),
    gridIndices(deep + 1, 2),
    { colour: SOFFIT, finish: 'soffit', facing: DOWN },
    lines.flatMap((line): Uv[] => [
      [0, line * PANELS_A_STRIP],
      [across, line * PANELS_A_STRIP],
    ]),
  );
}

/** The tier front, the two ends and the underside of a deck. */
export function addDeckEdges(works: Works, block: Block): void {
  if (block.originY < 0) addPitWall(works, block);
  else addFront(works, block);
  addEnd(works, block, -1);
  addEnd(works, block, 1);
  if (block.deck.thicknessM !== null) addSoffit(works, block);
}
