import { boundsOf, contains } from '@/domain/geometry/polygon';
import type { Vec2 } from '@/domain/geometry/vector';
import { deckPrismOf } from '@/domain/venue/block';
import { isOnFloor, type House } from '@/domain/venue/house';
import type { Prism, SolidKind } from '@/domain/venue/model';
import { outlineOf } from '@/scene/venue/shapes';
import type { ClearanceOver } from './clearance';
import type { Parts } from './parts';

/** A deck or solid, where a plumb line passes through it. */
export interface Layer {
  kind: SolidKind | 'deck';
  bottomY: number;
  topY: number;
}

type LayersAt = (point: Vec2) => Layer[];

/** What each step of building has to hand. */
export interface Works {
  house: House;
  parts: Parts;
  layersAt: LayersAt;
  clearanceOver: ClearanceOver;
}

export const isSolidDeck = ({ kind, bottomY }: Layer) => kind === 'deck' && bottomY < 0.01;

const CELL_M = 8;
const keyOf = (column: number, row: number) => column * 4096 + row;
const cellOf = (metres: number) => Math.floor(metres / CELL_M);

function layerOf(kind: Layer['kind'], [a, b, c]: Prism, point: Vec2): Layer {
  const areaOf = (one: readonly number[], other: readonly number[]) =>
    (one[0] - a[0]) * (other[1] - a[1]) - (one[1] - a[1]) * (other[0] - a[0]);
  const u = areaOf(point, c) / areaOf(b, c) || 0;
  const v = areaOf(b, point) / areaOf(b, c) || 0;
  const heightOf = (end: 2 | 3) => a[end] * (1 - u - v) + b[end] * u + c[end] * v;
  return { kind, bottomY: heightOf(2), topY: heightOf(3) };
}

/** Tells what stands over any point of the plan, so that walls and rails go only where nothing adjoins. */
export function surroundingsOf(house: House): LayersAt {
  const pieces = [
    ...house.blocks
      .filter((block) => !isOnFloor(block))
      .map((block) => ({ kind: 'deck' as const, prism: deckPrismOf(block) })),
    ...house.solids.flatMap(({ kind, prisms }) => prisms.map((prism) => ({ kind, prism }))),
  ].map((piece) => ({ ...piece, outline: outlineOf(piece.prism) }));
  const rim = boundsOf(house.layout.rim);
  const cells = new Map<number, typeof pieces>();
  for (const piece of pieces) {
    const { minX, maxX, minZ, maxZ } = boundsOf(piece.outline);
    for (
      let column = cellOf(Math.max(minX, rim.minX));
      column <= cellOf(Math.min(maxX, rim.maxX));
      column++
    ) {
      for (let row = cellOf(Math.max(minZ, rim.minZ)); row <= cellOf(Math.min(maxZ, rim.maxZ)); row++) {
        cells.set(keyOf(column, row), [...(cells.get(keyOf(column, row)) ?? []), piece]);
      }
    }
  }
  return (point) =>
    (cells.get(keyOf(cellOf(point[0]), cellOf(point[1]))) ?? [])
      .filter(({ outline }) => contains(outline, point))
      .map(({ kind, prism }) => layerOf(kind, prism, point));
}
