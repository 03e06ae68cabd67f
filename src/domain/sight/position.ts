import { cross, dot, forwardOf, onPlan, subtract, toDegrees } from '../geometry/vector';
import { floorAt, stretchesOf, type Place } from '../venue/block';
import type { House } from '../venue/house';
import type { Answers } from './types';

/** Behind the plate and in dead centre, neither side's dugout is the nearer by much. */
const NEUTRAL_HALF_WIDTH_M = 10;

/** A gap in the row, such as a portal, counts as an aisle. */
export function seatsToAisleOf({ block, rowIndex, column }: Place): number {
  const ends = stretchesOf(block, rowIndex).flat();
  return Math.min(...ends.map((end) => Math.abs(end - column)));
}

export function offAxisDegOf({ layout: { stage }, target }: House, place: Place): number | null {
  if (!stage || stage.inTheRound) return null;
  const axis = forwardOf(stage.facingDeg);
  const toSeat = subtract(onPlan(floorAt(place)), onPlan(target));
  return toDegrees(Math.atan2(Math.abs(cross(axis, toSeat)), dot(axis, toSeat)));
}

export function supportersOf({ layout, venue: { field } }: House, place: Place): Answers['supporters'] {
  if (layout.type !== 'baseball' || !field) return null;
  if (place.block.supporters) return place.block.supporters;
  const [x] = floorAt(place);
  if (Math.abs(x) < NEUTRAL_HALF_WIDTH_M) return null;
  return (x > 0 ? 'first' : 'third') === field.homeDugout ? 'home' : 'visitor';
}
