import { Box3, Matrix4, Vector3 } from 'three';
import { centroidOf } from '../../domain/geometry/polygon';
import { topOf, type Prism } from '../../domain/geometry/prism';
import { at, type Vec3 } from '../../domain/geometry/vector';
import { wallBaysOf, wallTopOf } from '../../domain/sight/outer-wall';
import type { House } from '../../domain/venue/house';
import { isOpaque, massesOf } from '../../domain/venue/masses';
import { ceilingOf } from '../../domain/venue/roof';
import { sidesOf } from './quad';
import { raiseTo, type GridPoint } from './raster';

export const SUN_MAP_SIZE = 768;
export const SUN_MAP_TOP_Y = 76;
/** A point is in shade only this far under what stops its ray, so that no surface shades itself. */
export const SUN_MAP_SLACK_M = 0.3;

/** The venue as the sun sees it: for each ray, the height at which it is stopped. */
export interface SunMap {
  /** From the world to the map's columns and rows. */
  matrix: Matrix4;
  /** Each texel holds a square of four neighbours, so that one fetch gives a soft edge. */
  texels: Uint8Array;
}

const facesOf = (prism: Prism) => [topOf(prism), ...sidesOf(prism)];

function shellOf(house: House): Vec3[][] {
  const { roof } = house.venue.building;
  const { rim } = house.layout;
  const [topAt, ceilingAt] = [wallTopOf(house), roof && ceilingOf(roof, rim)];
  const middle = centroidOf(rim);
  return wallBaysOf(rim).flatMap(([left, right]) => {
    const wall = [at(left, 0), at(right, 0), at(right, topAt(right)), at(left, topAt(left))];
    return ceilingAt ? [wall, [left, right, middle].map((point) => at(point, ceilingAt(point)))] : [wall];
  });
}

/** Drawn on the CPU from the prisms that the sun answers use, so it needs no shadow pass. */
export function sunMapOf(house: House, toSun: Vec3): SunMap {
  const matrix = new Matrix4().lookAt(new Vector3(...toSun), new Vector3(), new Vector3(0, 1, 0)).invert();
  const topY = Math.max(...house.blocks.map((block) => block.originY + block.rowCount * block.rowRise)) + 3;
  const { min, max } = new Box3().setFromPoints(
    house.layout.rim.flatMap(([x, z]) => [0, topY].map((y) => new Vector3(x, y, z).applyMatrix4(matrix))),
  );
  matrix
    .premultiply(new Matrix4().makeTranslation(-min.x, -min.y, 0))
    .premultiply(new Matrix4().makeScale(SUN_MAP_SIZE / (max.x - min.x), SUN_MAP_SIZE / (max.y - min.y), 1));

  const heights = new Uint8Array(SUN_MAP_SIZE * (SUN_MAP_SIZE + 1) + 1);
  const scratch = new Vector3();
  const faces = massesOf(house).flatMap(({ kind, prism }) => (isOpaque(kind) ? facesOf(prism) : []));
  for (const face of [...faces, ...shellOf(house)]) {
    const corners = face.map((corner): GridPoint => {
      scratch.set(...corner).applyMatrix4(matrix);
      return [scratch.x, scratch.y, Math.min(254, (255 * corner[1]) / SUN_MAP_TOP_Y)];
    });
    raiseTo(heights, SUN_MAP_SIZE, corners);
  }

  const texels = new Uint8Array(4 * SUN_MAP_SIZE ** 2);
  for (let cell = 0; cell < SUN_MAP_SIZE ** 2; cell++) {
    texels[4 * cell] = heights[cell];
    texels[4 * cell + 1] = heights[cell + 1];
    texels[4 * cell + 2] = heights[cell + SUN_MAP_SIZE];
    texels[4 * cell + 3] = heights[cell + SUN_MAP_SIZE + 1];
  }
  return { matrix, texels };
}
