import { rowFloorY } from '@/domain/venue/block';
import type { Block } from '@/domain/venue/model';
import { CONCRETE } from '@/scene/venue/aisles';
import { deckFrameOf } from '@/scene/venue/deck-frame';
import { at, gridIndices, type Shapes } from '@/scene/venue/shapes';
import { range, unique } from 'remeda';
import type { Parts } from './parts';
import { addPortal, portalsOf } from './portals';

/** How far to the right a flight's edge is, by how far back. */
type Edge = (backM: number) => number;

/** Risers and treads between two edges, as one folded sheet. */
function addFlight(shapes: Shapes, block: Block, rows: number[], edges: Edge[]): void {
  const { point, depthM } = deckFrameOf(block);
  const folds = rows.flatMap((rowIndex) => [
    [rowIndex * block.rowDepth, rowFloorY(block, rowIndex)],
    [rowIndex === block.rowCount - 1 ? depthM : (rowIndex + 1) * block.rowDepth, rowFloorY(block, rowIndex)],
  ]);
  if (rows[0] > 0) folds.unshift([folds[0][0], rowFloorY(block, rows[0] - 1)]);
  // Listed edge by edge, each point is a steady step from the last, which halves the compressed size.
  const points = edges.flatMap((edge) => folds.map(([backM, y]) => at(point(edge(backM), backM), y)));
  shapes.mesh(points, gridIndices(2, folds.length), CONCRETE);
}

export function addTreads(parts: Parts, block: Block): void {
  const { leftAt, rightAt } = deckFrameOf(block);
  const portals = portalsOf(block);
  const breaks = unique([
    0,
    block.rowCount,
    ...portals.flatMap(({ firstRow, lastRow }) => [firstRow, lastRow + 1]),
  ]).sort((a, b) => a - b);
  breaks.slice(1).forEach((end, index) => {
    const start = breaks[index];
    const cuts = portals.filter(({ firstRow, lastRow }) => firstRow <= start && lastRow >= start);
    const edges = [leftAt, ...cuts.flatMap(({ leftM, rightM }) => [() => leftM, () => rightM]), rightAt];
    for (let edge = 0; edge < edges.length; edge += 2) {
      addFlight(parts.of('deck'), block, range(start, end), edges.slice(edge, edge + 2));
    }
  });
  for (const portal of portals) addPortal(parts, block, portal);
}
