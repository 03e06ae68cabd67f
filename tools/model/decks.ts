import { at, forwardOf } from '@/domain/geometry/vector';
import { rowFloorY } from '@/domain/venue/block';
import { deckFrameOf } from '@/domain/venue/deck-frame';
import type { Block } from '@/domain/venue/model';
import { rgbOf } from '@/scene/venue/colour';
import { CONCRETE, flightsOf, portalsOf, type Edge, type Flight, type Portal } from '@/scene/venue/flights';
import type { Uv } from '@/scene/venue/quad';
import { gridIndices, UP, type Paint } from '@/scene/venue/shapes';
import { clamp, range } from 'remeda';
import { addDoorway, addRail } from './fittings';
import type { Parts } from './parts';

const DOOR_M = 2.3;
/** Neighbouring decks overlap by this, so that rounding opens no crack between them. */
const LAP_M = 0.02;
/** Where the shade changes along a rake, it is baked at this many rows' interval. */
const SHADE_ROWS = 6;

/** A smooth slope through the foot of each riser, painted with its aisles' steps and its rows of chairs. */
function addRake(parts: Parts, block: Block, { firstRow, lastRow, left, right }: Flight): void {
  const { point, rowEndsOf } = deckFrameOf(block);
  const onRake = (rightM: number, row: number) =>
    at(point(rightM, row * block.rowDepth), rowFloorY(block, Math.max(0, row - 1)));
  const [front, back] = [firstRow, lastRow + 1].map((row) =>
    parts.opennessAt(onRake(left(row * block.rowDepth), row)),
  );
  const isFold = (row: number) => row === 1 || (Math.abs(front - back) > 0.2 && row % SHADE_ROWS === 1);
  const folds = [firstRow, ...range(firstRow + 1, lastRow + 1).filter(isFold), lastRow + 1];
  const [seatsLeft, seatsRight] = [0, 1].map((side): Edge => (backM) => {
    const share = (backM / block.rowDepth - firstRow) / (lastRow + 1 - firstRow);
    const endM = rowEndsOf(firstRow)[side] * (1 - share) + rowEndsOf(lastRow)[side] * share;
    return clamp(endM, { min: left(backM), max: right(backM) });
  });
  const addStrip = (edges: Edge[], paint: Paint) => {
    const knots = folds.flatMap((row) => edges.map((edge) => ({ row, rightM: edge(row * block.rowDepth) })));
    parts.of('deck').mesh(
      knots.map(({ row, rightM }) => onRake(rightM, row)),
      gridIndices(folds.length, 2),
      { ...paint, facing: UP },
      knots.map(({ row }): Uv => [0, row]),
    );
  };
  addStrip([(backM) => left(backM) - LAP_M, seatsLeft], { ...CONCRETE, finish: 'steps' });
  addStrip([seatsRight, (backM) => right(backM) + LAP_M], { ...CONCRETE, finish: 'steps' });
  addStrip([seatsLeft, seatsRight], { colour: rgbOf(block.seatColour), finish: 'rows' });
}

function addPortal(parts: Parts, block: Block, { firstRow, lastRow, leftM, rightM }: Portal): void {
  const { point } = deckFrameOf(block);
  const [floorY, noseY, topY] = [Math.max(0, firstRow - 1), firstRow, lastRow + 1].map((row) =>
    rowFloorY(block, row),
  );
  const [fronts, backs] = [firstRow, lastRow + 1].map((row) =>
    [leftM, rightM].map((sideM) => point(sideM, row * block.rowDepth)),
  );
  const [deck, decoration] = [parts.of('deck'), parts.of('decoration')];
  const rim = [at(fronts[0], noseY), at(backs[0], topY), at(backs[1], topY), at(fronts[1], noseY)];
  const floor = rim.map(([x, , z]) => at([x, z], floorY));
  deck.face(floor, CONCRETE);
  for (const side of [0, 1, 2]) {
    deck.face([floor[side], floor[side + 1], rim[side + 1], rim[side]], CONCRETE);
    addRail(decoration, rim[side], rim[side + 1], 0.7);
  }
  addDoorway(decoration, [backs[0], backs[1]], forwardOf(block.facingDeg), [
    floorY,
    Math.min(topY, floorY + DOOR_M),
  ]);
}

/** A deck's upper side. Its steps are added at run time, and only near the eye. */
export function addDeckTop(parts: Parts, block: Block): void {
  for (const flight of flightsOf(block)) addRake(parts, block, flight);
  for (const portal of portalsOf(block)) addPortal(parts, block, portal);

  const { point, leftAt, rightAt, depthM } = deckFrameOf(block);
  const rowsM = block.rowCount * block.rowDepth;
  if (depthM - rowsM < 0.01) return;
  const [front, back] = [rowsM - LAP_M, depthM + LAP_M].map((backM) => [
    point(leftAt(backM) - LAP_M, backM),
    point(rightAt(backM) + LAP_M, backM),
  ]);
  const walkway = [...front, ...back.reverse()];
  parts.of('deck').face(
    walkway.map((corner) => at(corner, rowFloorY(block, block.rowCount - 1))),
    { ...CONCRETE, facing: UP },
  );
}
