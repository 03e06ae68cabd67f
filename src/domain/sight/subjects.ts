import { range } from 'remeda';
import { boundsOf, contains } from '../geometry/polygon';
import {
  at,
  dot,
  forwardOf,
  move,
  onPlan,
  rightOf,
  subtract,
  type Vec2,
  type Vec3,
} from '../geometry/vector';
import { fairGroundOf } from '../venue/ballfield';
import type { House } from '../venue/house';
import type { MassKind } from '../venue/masses';
import type { Ballfield, Screen, Stage } from '../venue/model';
import { perLayout } from './per-layout';
import { firstHit } from './structure';
import type { Obstacle } from './types';

/** Something that fans come to see, as evenly spread points. */
export interface Subject {
  name: Obstacle['subject'];
  points: Vec3[];
}

const STAGE_POINTS = 200;
const SCREEN_POINTS = 100;
/** Over the box round fair territory, about half of which is fair. */
const FIELD_POINTS = 400;

/** Performers and players are looked at 1 m above their feet, as the target is. */
export const atWaist = (point: Vec2, floorY: number) => at(point, floorY + 1);

/** The middles of about `count` near-square cells of a rectangle, measured from its centre. */
function spreadOver(width: number, height: number, count: number): Vec2[] {
  const pitch = Math.sqrt((width * height) / count);
  const middles = (length: number) => {
    const cells = Math.max(1, Math.round(length / pitch));
    return range(0, cells).map((cell) => ((cell + 0.5) / cells - 0.5) * length);
  };
  const ups = middles(height);
  return middles(width).flatMap((across) => ups.map((up): Vec2 => [across, up]));
}

const isSet = (kind: MassKind) => kind === 'wing' || kind === 'backdrop';

/** The playing area: the deck, less whatever the set screens off from straight in front. */
function stagePointsOf(house: House, { centre, facingDeg, widthM, depthM, deckY }: Stage): Vec3[] {
  const forward = forwardOf(facingDeg);
  const upstage: Vec3 = [-forward[0], 0, -forward[1]];
  return spreadOver(widthM, depthM, STAGE_POINTS)
    .map(([rightM, forwardM]) => move(move(centre, rightOf(facingDeg), rightM), forward, forwardM))
    .filter((point) => !firstHit(house, atWaist(move(point, forward, depthM), deckY), upstage, depthM, isSet))
    .map((point) => atWaist(point, deckY));
}

function fieldPointsOf(field: Ballfield): Vec3[] {
  const fair = fairGroundOf(field);
  const { minX, maxX, minZ, maxZ } = boundsOf(fair);
  return spreadOver(maxX - minX, maxZ - minZ, FIELD_POINTS)
    .map(([x, z]): Vec2 => [x + (minX + maxX) / 2, z + (minZ + maxZ) / 2])
    .filter((point) => contains(fair, point))
    .map((point) => atWaist(point, 0));
}

const actionOf = perLayout((house): Subject[] => {
  const { stage } = house.layout;
  const { field } = house.venue;
  if (stage) return [{ name: 'stage', points: stagePointsOf(house, stage) }];
  return field ? [{ name: 'field', points: fieldPointsOf(field) }] : [];
});

export const screensFacing = (house: House, eye: Vec3) =>
  house.layout.screens.filter(
    ({ centre, facingDeg }) => dot(subtract(onPlan(eye), onPlan(centre)), forwardOf(facingDeg)) > 0,
  );

function screenPointsOf(screens: Screen[]): Vec3[] {
  const area = screens.reduce((sum, { widthM, heightM }) => sum + widthM * heightM, 0);
  return screens.flatMap(({ centre, facingDeg, widthM, heightM }) =>
    spreadOver(widthM, heightM, (SCREEN_POINTS * widthM * heightM) / area).map(([right, up]) =>
      at(move(onPlan(centre), rightOf(facingDeg), right), centre[1] + up),
    ),
  );
}

/** The stage or fair territory, then the main screens that face this eye, taken together. */
export function subjectsOf(house: House, eye: Vec3): Subject[] {
  const points = screenPointsOf(screensFacing(house, eye));
  return points.length > 0 ? [...actionOf(house), { name: 'screen', points }] : actionOf(house);
}
