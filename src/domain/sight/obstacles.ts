import { prismOf } from '../geometry/prism';
import { subtract3, type Vec3 } from '../geometry/vector';
import type { House } from '../venue/house';
import { isNetOrGlass, isOpaque, type MassKind } from '../venue/masses';
import { hullOfPrism, rayToHull } from './hull';
import { firstHit } from './structure';
import { subjectsOf, type Subject } from './subjects';
import type { Obstacle } from './types';

/** Less than this is one stray point of a subject. */
const LEAST_PCT = 1.5;

/** From the back rows of a tier, the lip of the deck above can hang this far below the eye. */
const LIP_BELOW_EYE_M = 1;

/** Gives what first stops the line from an eye to a point, among the building and this show's small stages. */
export function blockerOf(house: House, hides: (kind: MassKind) => boolean) {
  const platforms = house.platforms.map(({ outline, deckY }) => hullOfPrism(prismOf(outline, 0, deckY)));
  return (eye: Vec3, point: Vec3): Obstacle['kind'] | null => {
    const along = subtract3(point, eye);
    const hit = firstHit(house, eye, along, 1, hides);
    if (platforms.some((hull) => rayToHull(hull, eye, along) < (hit?.travel ?? 1))) return 'platform';
    if (!hit) return null;
    return hit.kind === 'deck' && hit.hull.minY > eye[1] - LIP_BELOW_EYE_M ? 'deckAbove' : hit.kind;
  };
}

function obstaclesTo(house: House, eye: Vec3, { name, points }: Subject): Obstacle[] {
  // The stage's own deck does not hide the stage, nor a screen's housing the screen.
  const kindBetween = blockerOf(house, (kind) => kind !== name && isOpaque(kind));
  const counts = new Map<Obstacle['kind'], number>();
  for (const point of points) {
    const kind = kindBetween(eye, point);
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
  firstHit(house, eye, subtract3(house.target, eye), 1, isNetOrGlass) !== null;
