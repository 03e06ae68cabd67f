import { boundsOf } from '../../domain/geometry/polygon';
import type { Vec3 } from '../../domain/geometry/vector';
import { perLayout } from '../../domain/sight/per-layout';
import { isOpaque, massesOf } from '../../domain/venue/masses';
import { raiseTo, type GridPoint } from './raster';

/** The share of the ambient light that reaches a point: 1 in the open, less under a deck or a canopy. */
export type Openness = (point: Vec3) => number;

const CELL_M = 1.25;
const REACH_M = 9;
const DEEPEST_SHADE = 0.56;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

/** A spiral of places round a point. What stands higher than `riseM` there hides sky; a stand's own rake does not. */
const PROBES = Array.from({ length: 24 }, (_, index) => {
  const radiusM = (REACH_M * index) / 24;
  const angle = index * GOLDEN_ANGLE;
  return { x: radiusM * Math.cos(angle), z: radiusM * Math.sin(angle), riseM: 1.2 + 0.75 * radiusM };
});

export const opennessOf = perLayout((house): Openness => {
  const { minX, maxX, minZ, maxZ } = boundsOf(house.layout.rim);
  const size = Math.ceil(Math.max(maxX - minX, maxZ - minZ) / CELL_M);
  const topYs = new Float32Array(size * size);
  // A truss is thinner than a cell of the grid, and would blotch what lies under it.
  for (const { prism } of massesOf(house).filter(({ kind }) => isOpaque(kind) && kind !== 'truss')) {
    const top = prism.map(([x, z, , topY]): GridPoint => [(x - minX) / CELL_M, (z - minZ) / CELL_M, topY]);
    raiseTo(topYs, size, top);
  }
  return (point) => {
    let hidden = 0;
    for (const probe of PROBES) {
      const column = Math.floor((point[0] + probe.x - minX) / CELL_M);
      const row = Math.floor((point[2] + probe.z - minZ) / CELL_M);
      const isOnGrid = column >= 0 && column < size && row >= 0 && row < size;
      if (isOnGrid && topYs[row * size + column] > point[1] + probe.riseM) hidden++;
    }
    return 1 - ((1 - DEEPEST_SHADE) * hidden) / PROBES.length;
  };
});
