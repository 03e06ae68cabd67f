import { contains } from '../geometry/polygon';
import {
  between,
  cross,
  dot,
  forwardOf,
  move,
  onPlan,
  subtract,
  toDegrees,
  type Vec2,
} from '../geometry/vector';
import { floorAt, stretchesOf, type Place } from '../venue/block';
import type { House } from '../venue/house';
import type { Block } from '../venue/model';
import type { Answers } from './types';

/** Where to look for the tier's next deck: across the widest walkway, in steps shorter than a row. */
const PROBES_M = [0.1, 0.7, 1.3, 1.9, 2.5, 3.1];

/** Behind the plate and in dead centre, neither side's dugout is the nearer by much. */
const NEUTRAL_HALF_WIDTH_M = 10;

const behindFrontM = (block: Block, point: Vec2) =>
  dot(subtract(block.deck.outline[0], point), forwardOf(block.facingDeg));

/** The rows of the same tier that lie between this block and the tier's front. */
function rowsBefore(blocks: Block[], block: Block): number {
  const front = between(block.deck.outline[0], block.deck.outline[1]);
  const forward = forwardOf(block.facingDeg);
  const lower = blocks.filter(
    (other) => other !== block && other.floor === block.floor && other.originY <= block.originY,
  );
  for (const probeM of PROBES_M) {
    const probe = move(front, forward, probeM);
    const next = lower.find(
      (other) => contains(other.deck.outline, probe) && dot(forwardOf(other.facingDeg), forward) > 0,
    );
    if (!next) continue;
    const rows = Math.min(next.rowCount, Math.ceil(behindFrontM(next, probe) / next.rowDepth));
    return rows + rowsBefore(lower, next);
  }
  return 0;
}

export function rowFromFrontOf({ blocks, layout }: House, { block, rowIndex }: Place): number {
  // Round a centre stage the chairs turn inward, and the front of the floor's grid is no one's front.
  const floorPlace = layout.type === 'concertCenter' ? null : block.floorPlace;
  return (floorPlace?.rowsBefore ?? rowsBefore(blocks, block)) + rowIndex + 1;
}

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
