import type { Polygon } from './polygon';
import { cross, subtract, type Vec2, type Vec3 } from './vector';

/** A convex polygon on the plan, with a flat, possibly sloping, bottom and top. */
export type Prism = readonly (readonly [x: number, z: number, bottomY: number, topY: number])[];

export const prismOf = (outline: Polygon, bottomY: number, topY: number): Prism =>
  outline.map(([x, z]) => [x, z, bottomY, topY]);

export const footprintOf = (prism: Prism) => prism.map(([x, z]): Vec2 => [x, z]);
export const topOf = (prism: Prism) => prism.map(([x, z, , topY]): Vec3 => [x, topY, z]);
export const bottomOf = (prism: Prism) => prism.map(([x, z, bottomY]): Vec3 => [x, bottomY, z]);

/** Where a plumb line through a point of the plan meets the planes of the bottom and the top. */
export function heightsAt([a, b, c]: Prism, point: Vec2): { bottomY: number; topY: number } {
  const [ab, ac, ap] = [b, c, point].map((corner) => subtract([corner[0], corner[1]], [a[0], a[1]]));
  const u = cross(ap, ac) / cross(ab, ac) || 0;
  const v = cross(ab, ap) / cross(ab, ac) || 0;
  const heightOf = (end: 2 | 3) => a[end] * (1 - u - v) + b[end] * u + c[end] * v;
  return { bottomY: heightOf(2), topY: heightOf(3) };
}
