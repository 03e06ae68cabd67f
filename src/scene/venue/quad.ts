import { bottomOf, topOf, type Prism } from '../../domain/geometry/prism';
import { at, between3, distance3, type Vec2, type Vec3 } from '../../domain/geometry/vector';

export type Uv = readonly [u: number, v: number];

/** Bottom left, bottom right, top right, top left. */
export type Quad = readonly [Vec3, Vec3, Vec3, Vec3];

export const upright = (from: Vec2, to: Vec2, bottomY: number, topY: number): Quad => [
  at(from, bottomY),
  at(to, bottomY),
  at(to, topY),
  at(from, topY),
];

/** The part of a quad between two shares of its width and two of its height. */
export function partOf(quad: Quad, [left, right]: Uv, [bottom, top]: Uv): Quad {
  const point = (u: number, v: number) =>
    between3(between3(quad[0], quad[1], u), between3(quad[3], quad[2], u), v);
  return [point(left, bottom), point(right, bottom), point(right, top), point(left, top)];
}

export const widthOf = (quad: Quad) => Math.max(distance3(quad[0], quad[1]), distance3(quad[3], quad[2]));
export const heightOf = (quad: Quad) => Math.max(distance3(quad[0], quad[3]), distance3(quad[1], quad[2]));

/** The front comes first. */
export function sidesOf(prism: Prism): Quad[] {
  const [bottom, top] = [bottomOf(prism), topOf(prism)];
  return prism.map((_, index) => {
    const next = (index + 1) % prism.length;
    return [bottom[index], bottom[next], top[next], top[index]];
  });
}
