import { rayToOutline, type Polygon } from '@/domain/geometry/polygon';
import { dot, facingFrom, forwardOf, move, subtract, type Vec2 } from '@/domain/geometry/vector';
import type { LayoutType, Stage, StageExtras } from '@/domain/venue/model';
import { clamp, range } from 'remeda';
import type { Frame } from './frame';
import type { StageSource } from './schema';

/** The share of an end stage's depth that lies in front of its backdrop. */
export const OPEN_DECK_SHARE = 0.6;

const TROLLEY_INSET_M = 2.5;
const TROLLEY_STEP_DEG = 10;

function trolleyRouteOf(floor: Polygon, middle: Vec2, facingDeg: number): Vec2[] {
  const reachAt = (deg: number) => rayToOutline(middle, forwardOf(deg), floor);
  return range(0, 360 / TROLLEY_STEP_DEG + 1).map((step) => {
    const deg = facingDeg + 180 + step * TROLLEY_STEP_DEG;
    const reachM = Math.min(...[-0.5, 0, 0.5].map((by) => reachAt(deg + by * TROLLEY_STEP_DEG)));
    return move(middle, forwardOf(deg), reachM - TROLLEY_INSET_M);
  });
}

function extrasOf(
  type: LayoutType,
  front: Vec2,
  facingDeg: number,
  floor: Polygon,
  middle: Vec2,
): StageExtras {
  const forward = forwardOf(facingDeg);
  const roomM = rayToOutline(front, forward, floor);
  const sizeM = clamp(Math.round(roomM / 9), { min: 4, max: 12 });
  const isBeforeStage = (point: Vec2) => dot(subtract(point, front), forward) > TROLLEY_INSET_M;
  return {
    centreStage: move(front, forward, 0.4 * roomM),
    backStage: move(front, forward, 0.88 * roomM - sizeM / 2),
    sizeM,
    runwayWidthM: sizeM > 8 ? 3 : 2,
    trolleyRoute: trolleyRouteOf(floor, middle, facingDeg).filter(
      (point) => type === 'concertCenter' || isBeforeStage(point),
    ),
  };
}

export function stageOf(
  source: StageSource,
  type: LayoutType,
  frame: Frame,
  floor: Polygon,
  middle: Vec2,
): Stage {
  const front = frame.point(source.front);
  const facingDeg = source.faces ? facingFrom(front, frame.point(source.faces)) : 0;
  return {
    centre: move(front, forwardOf(facingDeg), -source.depth / 2),
    facingDeg,
    widthM: source.width,
    depthM: source.depth,
    deckY: source.deck,
    trussY: source.truss,
    inTheRound: type !== 'concertEnd',
    extras: source.extras ? extrasOf(type, front, facingDeg, floor, middle) : null,
  };
}

/** The middle of the deck that performers use. A 360° stage has no backdrop, but is still played from its front. */
export const performerSpotOf = ({ centre, facingDeg, depthM }: Stage, type: LayoutType) =>
  type === 'concertCenter'
    ? centre
    : move(centre, forwardOf(facingDeg), (depthM * (1 - OPEN_DECK_SHARE)) / 2);
