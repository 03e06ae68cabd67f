import { boundsOf, centroidOf } from '@/domain/geometry/polygon';
import { footprintOf } from '@/domain/geometry/prism';
import { onPlan, type Vec2 } from '@/domain/geometry/vector';
import { outlinesPathOf, planShapesOf, seatsPathOf } from '@/domain/plan/shapes';
import type { PlanRole } from '@/domain/plan/types';
import { numberSpanOf } from '@/domain/seats/row-depth';
import { floorAt, stretchesOf } from '@/domain/venue/block';
import type { House } from '@/domain/venue/house';
import type { Block } from '@/domain/venue/model';
import { range } from 'remeda';

export const PLAN_SIZE_PX = 2000;
const GRID_M = 10;

const FILLS: Record<PlanRole, string> = {
  rim: '#fff',
  floor: '#f4f4f4',
  grass: '#e3f2df',
  dirt: '#ecd9c3',
  fieldLines: 'none',
  closedStand: '#bbb8',
  stand: 'none',
  floorBlock: 'none',
  stage: '#555',
  trolleyRoute: 'none',
};

const textAt = ([x, z]: Vec2, sizeM: number, text: string | number) =>
  `<text x="${x}" y="${z}" font-size="${sizeM}"><![CDATA[${text}]]></text>`;

/** Its seats, a dot on the first of them, and its name, rows and numbers. */
function drawingOf(block: Block, hueDeg: number, textM: number): string {
  const runs = block.rowLabels.flatMap((_, rowIndex) =>
    stretchesOf(block, rowIndex).map(([column, last]) => ({
      block,
      rowIndex,
      column,
      count: last - column + 1,
    })),
  );
  const [dotX, dotZ] = onPlan(floorAt(runs[0]));
  const [x, z] = centroidOf(block.deck.outline);
  const lines = [
    block.label,
    `r${block.rowLabels[0]}-${block.rowLabels.at(-1)}`,
    numberSpanOf(block).join('-'),
  ];
  return [
    `<path d="${seatsPathOf(runs)}" fill="hsl(${hueDeg} 80% 55% / 0.35)"/>`,
    `<circle cx="${dotX}" cy="${dotZ}" r="0.3" fill="red"/>`,
    ...lines.map((line, index) => textAt([x, z + (index - 0.7) * textM], textM, line)),
  ].join('');
}

/** A labelled SVG plan for venue authors, with a colour for each level. Its grid reads as x right and y ahead. */
export function planDrawingOf(house: House, levelIds?: string[]): string {
  const blocks = house.blocks.filter((block) => levelIds?.includes(block.floor) ?? true);
  const { minX, maxX, minZ, maxZ } = boundsOf(house.layout.rim);
  const sizeM = 1.06 * Math.max(maxX - minX, maxZ - minZ);
  const [left, top] = [(minX + maxX - sizeM) / 2, (minZ + maxZ - sizeM) / 2];
  const pixelM = sizeM / PLAN_SIZE_PX;
  const stroked = (path: string, fill: string, stroke: string) =>
    `<path d="${path}" fill="${fill}" stroke="${stroke}" stroke-width="${pixelM}"/>`;
  const ticksFrom = (start: number) =>
    range(Math.ceil(start / GRID_M), Math.ceil((start + sizeM) / GRID_M)).map((tick) => tick * GRID_M);
  const solids = house.solids.flatMap(({ prisms }) => prisms.map(footprintOf));
  const hueOf = (block: Block) => 215 + 97 * house.venue.levels.findIndex(({ id }) => id === block.floor);

  return [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${PLAN_SIZE_PX}" height="${PLAN_SIZE_PX}"`,
    ` viewBox="${left} ${top} ${sizeM} ${sizeM}" font-family="sans-serif" text-anchor="middle" style="background:#eee">`,
    ...planShapesOf(house, blocks).map(({ role, path }) => stroked(path, FILLS[role], '#777')),
    ...ticksFrom(left).map(
      (x) =>
        stroked(`M${x} ${top}v${sizeM}`, 'none', '#0002') + textAt([x, top + 22 * pixelM], 20 * pixelM, x),
    ),
    ...ticksFrom(top).map(
      (z) =>
        stroked(`M${left} ${z}h${sizeM}`, 'none', '#0002') + textAt([left + 24 * pixelM, z], 20 * pixelM, -z),
    ),
    stroked(outlinesPathOf(solids), '#a0f1', '#a0f'),
    ...blocks.map((block) => drawingOf(block, hueOf(block), 12 * pixelM)),
    '</svg>',
  ].join('\n');
}
