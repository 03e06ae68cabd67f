import { clamp, firstBy, range, takeWhile, unique } from 'remeda';
import {
  boundsOf,
  contains,
  distanceToPolygon,
  overlaps,
  rayToSegment,
  type Polygon,
} from '../geometry/polygon';
import { between, dot, forwardOf, move, onPlan, subtract, unit, type Vec2 } from '../geometry/vector';
import { floorAt, type Place } from '../venue/block';
import { deckFrameOf } from '../venue/deck-frame';
import type { House } from '../venue/house';
import type { Block } from '../venue/model';
import { stageOutlineOf } from '../venue/stage-setup';

/** A tier carries on across a walkway, a tunnel's mouth or a press box up to this deep. */
const WIDEST_BREAK_M = 12;

/** A row that ends no further than this from a seat's line is still ahead of it. */
const ELBOW_ROOM_M = 0.35;

/** Where no deck is ahead of the seat itself, the block's middle and ends are tried too. */
const OTHER_SHARES = [0.5, 0.1, 0.9];

/** Within 60°. */
const faceAlike = (one: Block, other: Block) =>
  dot(forwardOf(one.facingDeg), forwardOf(other.facingDeg)) > 0.5;

/** The point at which a line, at this share of the deck's width, comes onto the next of these decks. */
function stepDown(decks: Block[], { deck: { outline } }: Block, share: number) {
  const front = between(outline[0], outline[1], share);
  const ahead = unit(subtract(front, between(outline[3], outline[2], share)));
  const from = move(front, ahead, 0.1);
  const steps = decks.flatMap((block) => {
    const next = block.deck.outline;
    const gapM = contains(next, from) ? 0 : rayToSegment(from, ahead, next[2], next[3]);
    return gapM < WIDEST_BREAK_M ? { block, gapM, point: move(from, ahead, gapM) } : [];
  });
  return firstBy(steps, ({ gapM }) => gapM);
}

/**
 * How many of a block's first rows end short of a line, where the tier's front is cut on a slant. An edge that
 * runs further back than across is the side of a fan, and cuts off nothing.
 */
function rowsCutOff(block: Block, rows: number, share: number): number {
  const { leftAt, rightAt, rowEndsOf } = deckFrameOf(block);
  const shortfallM = (row: number) => {
    const backM = (row + 0.5) * block.rowDepth;
    const lineM = leftAt(backM) * (1 - share) + rightAt(backM) * share;
    const [leftM, rightM] = rowEndsOf(row);
    return Math.max(leftM - lineM, lineM - rightM) - ELBOW_ROOM_M;
  };
  const cut = takeWhile(range(0, rows), (row) => shortfallM(row) > 0).length;
  const acrossM = shortfallM(0) - (cut < block.rowCount ? shortfallM(cut) : 0);
  return acrossM > cut * block.rowDepth ? cut : 0;
}

/** The rows between a point of a deck and the front of its tier, along a line that narrows with each wedge. */
function rowsAhead(tier: Block[], block: Block, point: Vec2): number {
  const { measuresOf, leftAt, rightAt } = deckFrameOf(block);
  const { rightM, backM } = measuresOf(point);
  const share = (rightM - leftAt(backM)) / (rightAt(backM) - leftAt(backM));
  // Chairs stand along the middle of their tread, so a seat's own row is left out.
  const rows = clamp(Math.floor(backM / block.rowDepth + 0.25), { min: 0, max: block.rowCount });

  const lower = tier.filter((other) => other !== block && other.originY <= block.originY);
  const bounds = boundsOf(block.deck.outline);
  const near = lower.filter(
    (other) => overlaps(bounds, boundsOf(other.deck.outline), WIDEST_BREAK_M) && faceAlike(block, other),
  );
  const next = [share, ...OTHER_SHARES].map((each) => stepDown(near, block, each)).find(Boolean);
  const rowsBelow = next ? rowsAhead(lower, next.block, next.point) : 0;
  return rows + (rowsBelow > 0 ? rowsBelow : -rowsCutOff(block, rows, share));
}

/** Round a centre stage the blocks turn inward, so rows are counted as the depth of chairs up to the stage's side. */
function rowsToCentreStage(blocks: Block[], block: Block, stage: Polygon): number {
  const { measuresOf } = deckFrameOf(block);
  const rowsOf = (outline: Polygon) =>
    outline.map((corner) => Math.round(-measuresOf(corner).backM / block.rowDepth));
  const gapOf = ({ deck: { outline } }: Block) => distanceToPolygon(stage, between(outline[0], outline[1]));
  const stageRow = Math.min(...rowsOf(stage));
  const nearerM = gapOf(block) - block.rowDepth;
  const rows = blocks
    .filter((other) => other.floorPlace && gapOf(other) < nearerM)
    .map(({ deck }) => rowsOf(deck.outline))
    .flatMap((ends) => range(Math.max(0, Math.min(...ends)), Math.min(stageRow, Math.max(...ends))));
  return unique(rows).length;
}

export function rowFromFrontOf({ blocks, layout }: House, place: Place): number {
  const { block, rowIndex } = place;
  if (!block.floorPlace) {
    const tier = blocks.filter(({ floor }) => floor === block.floor);
    return rowsAhead(tier, block, onPlan(floorAt(place))) + 1;
  }
  const rowsBefore =
    layout.type === 'concertCenter' && layout.stage
      ? rowsToCentreStage(blocks, block, stageOutlineOf(layout.stage))
      : block.floorPlace.rowsBefore;
  return rowsBefore + rowIndex + 1;
}
