import type { Vec3 } from '../geometry/vector';
import type { House } from '../venue/house';
import { hullOfPrism, rayToHull } from './hull';
import { firstHit, isOpaque, isSeeThrough, type PartKind } from './structure';
import { subjectsOf, type Subject } from './subjects';
import type { Obstacle } from './types';

/** Less than this is one stray point of a subject. */
const LEAST_PCT = 1.5;

/** From the back rows of a tier, the lip of the deck above can hang this far below the eye. */
const LIP_BELOW_EYE_M = 1;

const toward = (eye: Vec3, point: Vec3): Vec3 => [point[0] - eye[0], point[1] - eye[1], point[2] - eye[2]];

function obstaclesTo(house: House, eye: Vec3, { name, points }: Subject): Obstacle[] {
  // The stage's own deck does not hide the stage, nor a screen's housing the screen.
  const hides = (kind: PartKind) => kind !== name && isOpaque(kind);
  const platforms = house.platforms.map(({ outline, deckY }) =>
    hullOfPrism(outline.map(([x, z]) => [x, z, 0, deckY])),
  );

  function kindBefore(point: Vec3): Obstacle['kind'] | null {
    const along = toward(eye, point);
    const hit = firstHit(house, eye, along, 1, hides);
    if (platforms.some((hull) => rayToHull(hull, eye, along) < (hit?.travel ?? 1))) return 'platform';
    if (!hit) return null;
    return hit.kind === 'deck' && hit.hull.minY > eye[1] - LIP_BELOW_EYE_M ? 'deckAbove' : hit.kind;
  }

  const counts = new Map<Obstacle['kind'], number>();
  for (const point of points) {
    const kind = kindBefore(point);
    if (kind) counts.set(kind, (counts.get(kind) ?? 0) + 1);
  }
  return [...counts].map(([kind, count]) => ({
    kind,
    subject: name,
    hiddenPct: (100 * count) / points.length,
  }));
}

/** Each hidden point is put down to the nearest thing that hides it, so a subject's shares add up. */
export const obstaclesOf = (house: House, eye: Vec3): Obstacle[] =>
  subjectsOf(house, eye)
    .flatMap((subject) => obstaclesTo(house, eye, subject))
    .filter(({ hiddenPct }) => hiddenPct >= LEAST_PCT)
    .sort((a, b) => b.hiddenPct - a.hiddenPct);

export const isThroughNet = (house: House, eye: Vec3) =>
  firstHit(house, eye, toward(eye, house.target), 1, isSeeThrough) !== null;
