import { boundsOf, contains } from '@/domain/geometry/polygon';
import { footprintOf, heightsAt } from '@/domain/geometry/prism';
import type { Vec2 } from '@/domain/geometry/vector';
import type { House } from '@/domain/venue/house';
import { massesOf, type MassKind } from '@/domain/venue/masses';
import type { ClearanceOver } from './clearance';
import type { Parts } from './parts';

/** A deck or solid, where a plumb line passes through it. */
export interface Layer {
  kind: MassKind;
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

/** Tells what stands over any point of the plan, so that walls and rails go only where nothing adjoins. */
export function surroundingsOf(house: House): LayersAt {
  const pieces = massesOf(house).map((piece) => ({ ...piece, outline: footprintOf(piece.prism) }));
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
      .map(({ kind, prism }) => ({ kind, ...heightsAt(prism, point) }));
}
