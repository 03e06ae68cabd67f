import { centroidOf, rectangle, type Polygon } from '../geometry/polygon';
import { onPlan, type Vec2 } from '../geometry/vector';
import { fieldMarkingsOf } from '../venue/ballfield';
import { floorAt, stretchesOf, type Place } from '../venue/block';
import { isOnFloor, type House } from '../venue/house';
import type { Block } from '../venue/model';
import { stageOutlineOf } from '../venue/stage-setup';
import { PLAN_ROLES, type PlanRole, type PlanShape } from './types';

const toCentimetre = (metres: number) => Math.round(metres * 100) / 100;
const lineOf = (points: readonly Vec2[]) =>
  points.map(([x, z], index) => `${index === 0 ? 'M' : 'L'}${toCentimetre(x)} ${toCentimetre(z)}`).join('');

export const outlinesPathOf = (outlines: readonly Polygon[]) =>
  outlines.map((outline) => `${lineOf(outline)}Z`).join('');

export const decksPathOf = (blocks: readonly Block[]) =>
  outlinesPathOf(blocks.map(({ deck }) => deck.outline));

/** The floor that `count` neighbouring seats take up, from a place onward. */
function runOutlineOf({ block, rowIndex, column, count }: Place & { count: number }): Polygon {
  const middle = onPlan(floorAt({ block, rowIndex, column: column + (count - 1) / 2 }));
  return rectangle(middle, block.facingDeg, count * block.seatWidth, block.rowDepth);
}

export const seatsPathOf = (runs: readonly (Place & { count: number })[]) =>
  outlinesPathOf(runs.map(runOutlineOf));

/** A line along each stretch of a block's rows. Dashed at the seats' pitch, it draws the chairs. */
export const rowsPathOf = (block: Block) =>
  block.rowLabels
    .flatMap((_, rowIndex) =>
      stretchesOf(block, rowIndex).map(([first, last]) =>
        lineOf([first - 0.5, last + 0.5].map((column) => onPlan(floorAt({ block, rowIndex, column })))),
      ),
    )
    .join('');

function fieldPathsOf({ venue, layout }: House): Partial<Record<PlanRole, string>> {
  if (layout.type !== 'baseball' || !venue.field) return { floor: outlinesPathOf([layout.floor]) };
  const { dirt, circles, lines, bases } = fieldMarkingsOf(venue.field);
  return {
    grass: outlinesPathOf([layout.floor]),
    dirt: outlinesPathOf([...dirt, ...circles]),
    fieldLines: lines.map(lineOf).join('') + outlinesPathOf([bases.slice(0, 4).map(centroidOf)]),
  };
}

/** The house from above, for the map, the shared image and the authors' plan. */
export function planShapesOf(house: House, blocks: readonly Block[] = house.blocks): PlanShape[] {
  const { layout, closedBlocks, platforms, trolleyRoute } = house;
  const open = blocks.filter((block) => !closedBlocks.has(block));
  const stages = layout.stage
    ? [stageOutlineOf(layout.stage), ...platforms.map(({ outline }) => outline)]
    : [];
  const paths: Partial<Record<PlanRole, string>> = {
    rim: outlinesPathOf([layout.rim]),
    ...fieldPathsOf(house),
    closedStand: decksPathOf(blocks.filter((block) => closedBlocks.has(block))),
    stand: decksPathOf(open.filter((block) => !isOnFloor(block))),
    floorBlock: decksPathOf(open.filter(isOnFloor)),
    stage: outlinesPathOf(stages),
    trolleyRoute: lineOf(trolleyRoute),
  };
  return PLAN_ROLES.flatMap((role) => (paths[role] ? { role, path: paths[role] } : []));
}
