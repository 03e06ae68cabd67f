import { groupBy, meanBy, sortBy } from 'remeda';
import { centroidOf, contains, type Bounds } from '../geometry/polygon';
import { onPlan, type Vec2 } from '../geometry/vector';
import { numberSpanOf } from '../seats/row-depth';
import { floorAt, placesOf } from '../venue/block';
import type { House } from '../venue/house';
import type { Block, Language } from '../venue/model';
import { blocksWithin } from './blocks-within';

/** The zoom from which each kind of label has room. */
const ROWS_POINTS_PER_M = 15;
export const NUMBERS_POINTS_PER_M = 44;

/** The room that a block's name keeps clear. */
const NAME_POINTS = { perLetter: 6.5, padding: 9, height: 19 };

interface PlanLabel {
  kind: 'block' | 'row' | 'number';
  text: string;
  at: Vec2;
  block: Block;
}

/** A block's label. Without one it is named by its side from afar, and by its numbers from close by. */
function namesOf(house: House, blocks: Block[], pointsPerM: number, language: Language): PlanLabel[] {
  const nameOf = (block: Block) => {
    const { label, side, seatsPerRow, seatWidth } = block;
    if (label) return label;
    if (Math.max(...seatsPerRow) * seatWidth * pointsPerM < 44) {
      return house.venue.sides.length > 4
        ? (house.venue.sides.find(({ id }) => id === side)?.[language] ?? '')
        : '';
    }
    return numberSpanOf(block).join('–');
  };
  const named = blocks.map((block) => ({ block, text: nameOf(block), at: centroidOf(block.deck.outline) }));
  const groups = groupBy(named, ({ block, text }) =>
    text ? `${block.floor} ${block.side} ${text}` : undefined,
  );
  return Object.values(groups).map((parts) => ({
    ...parts[0],
    kind: 'block',
    at: [meanBy(parts, ({ at }) => at[0]), meanBy(parts, ({ at }) => at[1])],
  }));
}

function spacedOut(labels: PlanLabel[], pointsPerM: number): PlanLabel[] {
  const kept: PlanLabel[] = [];
  for (const label of labels) {
    const collides = ({ at, text }: PlanLabel) =>
      Math.abs(at[1] - label.at[1]) * pointsPerM < NAME_POINTS.height &&
      Math.abs(at[0] - label.at[0]) * pointsPerM <
        NAME_POINTS.padding + (NAME_POINTS.perLetter * (text.length + label.text.length)) / 2;
    if (!kept.some(collides)) kept.push(label);
  }
  return kept;
}

const rowLabelsOf = (block: Block) =>
  block.rowLabels.map((text, rowIndex): PlanLabel => {
    return { kind: 'row', text, at: onPlan(floorAt({ block, rowIndex, column: -1.2 })), block };
  });

const numbersOf = (block: Block) =>
  placesOf(block).map((place): PlanLabel => {
    const text = String(block.firstNumbers[place.rowIndex] + place.column);
    return { kind: 'number', text, at: onPlan(floorAt(place)), block };
  });

/** The names, rows and numbers that fit in a part of the plan. Numbering that is not known is not shown. */
export function planLabelsOf(
  house: House,
  bounds: Bounds,
  pointsPerM: number,
  topLevel: string | null,
  language: Language,
): PlanLabel[] {
  const blocks = sortBy(
    blocksWithin(house, bounds),
    ({ floor }) => floor !== topLevel,
    ({ originY }) => -originY,
  );
  const shows = ({ at, block }: PlanLabel) =>
    at[0] > bounds.minX &&
    at[0] < bounds.maxX &&
    at[1] > bounds.minZ &&
    at[1] < bounds.maxZ &&
    (blocks.find(({ deck }) => contains(deck.outline, at)) ?? block).floor === block.floor;
  const withRows = pointsPerM < ROWS_POINTS_PER_M ? [] : blocks.filter(({ knownTo }) => knownTo !== 'block');
  const rest =
    pointsPerM < NUMBERS_POINTS_PER_M
      ? spacedOut(namesOf(house, blocks, pointsPerM, language), pointsPerM)
      : blocks.filter(({ knownTo }) => knownTo === 'seat').flatMap(numbersOf);
  return [...withRows.flatMap(rowLabelsOf), ...rest].filter(shows);
}
