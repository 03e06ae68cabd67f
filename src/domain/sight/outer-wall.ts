import { times } from 'remeda';
import { closestOnOutline, edgesOf, type Polygon } from '../geometry/polygon';
import { footprintOf } from '../geometry/prism';
import { between, distance, type Vec2 } from '../geometry/vector';
import type { House } from '../venue/house';
import { prismsOf } from '../venue/masses';
import { ceilingOf } from '../venue/roof';

/** Glass at least this tall and this near the rim is a window in the wall. */
const WINDOW = { heightM: 6, withinM: 6 };
export const WALL_BAY_M = 6;

/**
 * How high the wall is at a point of the rim. Where it reaches the eave it follows the roof up into any gable,
 * and at a window it ends at the sill.
 */
export function wallTopOf(house: House): (point: Vec2) => number {
  const { venue, layout } = house;
  const { wallTopY, roof } = venue.building;
  const topAt = roof && wallTopY >= roof.eaveY ? ceilingOf(roof, layout.rim) : () => wallTopY;
  const windows = (venue.site ? prismsOf(house, 'glass') : [])
    .filter((prism) => prism.some(([, , bottomY, topY]) => topY - bottomY > WINDOW.heightM))
    .map((prism) => ({
      outline: footprintOf(prism),
      sillY: Math.min(wallTopY, prism[0][2]),
    }));
  return (point) =>
    windows.find(({ outline }) => distance(closestOnOutline(outline, point), point) < WINDOW.withinM)
      ?.sillY ?? topAt(point);
}

/** The rim in lengths short enough for the wall's top to be straight along each. */
export const wallBaysOf = (rim: Polygon) =>
  edgesOf(rim).flatMap(([from, to]) => {
    const bays = Math.ceil(distance(from, to) / WALL_BAY_M);
    return times(bays, (bay): [Vec2, Vec2] => [
      between(from, to, bay / bays),
      between(from, to, (bay + 1) / bays),
    ]);
  });
