import { boundsOf } from '../geometry/polygon';
import type { Vec3 } from '../geometry/vector';
import type { House } from '../venue/house';
import { massesOf, type MassKind } from '../venue/masses';
import { hullOfPrism, rayToHull, type Hull } from './hull';
import { perLayout } from './per-layout';

interface Part {
  kind: MassKind;
  hull: Hull;
}

interface Hit extends Part {
  /** In lengths of the ray's direction. */
  travel: number;
}

const CELL_M = 10;

/** The cells at either end run on for ever, and so hold whatever stands outside the building. */
const cellOf = (metres: number, count: number) =>
  Math.max(0, Math.min(count - 1, Math.floor(metres / CELL_M)));

/** The decks and solids of a layout, filed in a grid over its plan. */
const gridOf = perLayout((house) => {
  const parts = massesOf(house).map(({ kind, prism }): Part => ({ kind, hull: hullOfPrism(prism) }));
  const { minX, maxX, minZ, maxZ } = boundsOf(house.layout.rim);
  const countX = Math.ceil((maxX - minX) / CELL_M);
  const countZ = Math.ceil((maxZ - minZ) / CELL_M);
  const cells = Array.from({ length: countX * countZ }, (): Part[] => []);
  let topY = 0;
  for (const part of parts) {
    const { hull } = part;
    const lastX = cellOf(hull.maxX - minX, countX);
    const firstZ = cellOf(hull.minZ - minZ, countZ);
    const lastZ = cellOf(hull.maxZ - minZ, countZ);
    for (let x = cellOf(hull.minX - minX, countX); x <= lastX; x++) {
      for (let z = firstZ; z <= lastZ; z++) cells[x * countZ + z].push(part);
    }
    topY = Math.max(topY, hull.maxY);
  }
  return { cells, minX, minZ, countX, countZ, topY };
});

/** How far a ray travels before it leaves a cell along one axis. */
function travelOut(cell: number, count: number, fromM: number, along: number): number {
  if (along > 0 && cell < count - 1) return ((cell + 1) * CELL_M - fromM) / along;
  if (along < 0 && cell > 0) return (cell * CELL_M - fromM) / along;
  return Infinity;
}

/** The first deck or solid of a kind that `stops` the ray, within `limit` lengths of `along`. */
export function firstHit(
  house: House,
  from: Vec3,
  along: Vec3,
  limit: number,
  stops: (kind: MassKind) => boolean,
): Hit | null {
  const { cells, minX, minZ, countX, countZ, topY } = gridOf(house);
  const fromX = from[0] - minX;
  const fromZ = from[2] - minZ;
  let x = cellOf(fromX, countX);
  let z = cellOf(fromZ, countZ);
  let outX = travelOut(x, countX, fromX, along[0]);
  let outZ = travelOut(z, countZ, fromZ, along[2]);
  let enterY = from[1];
  let nearest: Part | null = null;
  let travel = along[1] > 0 ? Math.min(limit, (topY - from[1]) / along[1]) : limit;

  for (;;) {
    const leave = Math.min(outX, outZ, travel);
    const leaveY = from[1] + along[1] * leave;
    const lowY = along[1] > 0 ? enterY : leaveY;
    const highY = along[1] > 0 ? leaveY : enterY;
    const parts = cells[x * countZ + z];
    for (let index = 0; index < parts.length; index++) {
      const part = parts[index];
      if (part.hull.maxY < lowY || part.hull.minY > highY || !stops(part.kind)) continue;
      const toPart = rayToHull(part.hull, from, along);
      if (toPart >= travel) continue;
      travel = toPart;
      nearest = part;
    }
    if (!(travel > leave)) return nearest && { kind: nearest.kind, hull: nearest.hull, travel };

    enterY = leaveY;
    if (outX < outZ) {
      x += Math.sign(along[0]);
      outX = travelOut(x, countX, fromX, along[0]);
    } else {
      z += Math.sign(along[2]);
      outZ = travelOut(z, countZ, fromZ, along[2]);
    }
  }
}
