import { polygonCentroid, polygonContains, polygonHull } from 'd3-polygon';
import { cross, distance, dot, forwardOf, move, rightOf, subtract, type Vec2 } from './vector';

export type Polygon = readonly Vec2[];

export interface Bounds {
  minX: number;
  maxX: number;
  minZ: number;
  maxZ: number;
}

// d3 declares mutable tuples, but changes nothing that it is given.
type D3Point = [number, number];

export const contains = (polygon: Polygon, point: Vec2) =>
  polygonContains(polygon as D3Point[], point as D3Point);
export const centroidOf = (polygon: Polygon): Vec2 => polygonCentroid(polygon as D3Point[]);
export const hullOf = (points: readonly Vec2[]): Vec2[] => polygonHull(points as D3Point[]) ?? [];

export function boundsOf(points: readonly Vec2[]): Bounds {
  const bounds = { minX: Infinity, maxX: -Infinity, minZ: Infinity, maxZ: -Infinity };
  for (const point of points) {
    bounds.minX = Math.min(bounds.minX, point[0]);
    bounds.maxX = Math.max(bounds.maxX, point[0]);
    bounds.minZ = Math.min(bounds.minZ, point[1]);
    bounds.maxZ = Math.max(bounds.maxZ, point[1]);
  }
  return bounds;
}

export const overlaps = (a: Bounds, b: Bounds, marginM = 0) =>
  Math.max(a.minX - b.maxX, b.minX - a.maxX, a.minZ - b.maxZ, b.minZ - a.maxZ) <= marginM;

export const edgesOf = (polygon: Polygon) =>
  polygon.map((corner, index): [Vec2, Vec2] => [corner, polygon[(index + 1) % polygon.length]]);

/** Corners in the order front left, front right, back right, back left. */
export function rectangle(centre: Vec2, facingDeg: number, widthM: number, depthM: number): Vec2[] {
  const right = rightOf(facingDeg);
  const front = move(centre, forwardOf(facingDeg), depthM / 2);
  const back = move(centre, forwardOf(facingDeg), -depthM / 2);
  const half = widthM / 2;
  return [
    move(front, right, -half),
    move(front, right, half),
    move(back, right, half),
    move(back, right, -half),
  ];
}

export function closestOnSegment(from: Vec2, to: Vec2, point: Vec2): Vec2 {
  const along = subtract(to, from);
  const share = dot(subtract(point, from), along) / (dot(along, along) || 1);
  return move(from, along, Math.min(1, Math.max(0, share)));
}

/** The point of an open path that is closest to `point`. */
export function closestOnPath(path: readonly Vec2[], point: Vec2): Vec2 {
  let closest = path[0];
  for (let index = 1; index < path.length; index++) {
    const candidate = closestOnSegment(path[index - 1], path[index], point);
    if (distance(candidate, point) < distance(closest, point)) closest = candidate;
  }
  return closest;
}

export const closestOnOutline = (polygon: Polygon, point: Vec2) =>
  closestOnPath([...polygon, polygon[0]], point);

/** 0 from inside. */
export const distanceToPolygon = (polygon: Polygon, point: Vec2) =>
  contains(polygon, point) ? 0 : distance(closestOnOutline(polygon, point), point);

/** How many lengths of `along` a ray travels before it crosses the segment; Infinity where it misses. */
export function rayToSegment(origin: Vec2, along: Vec2, from: Vec2, to: Vec2): number {
  const edge = subtract(to, from);
  const offset = subtract(from, origin);
  const turn = cross(along, edge);
  if (Math.abs(turn) < 1e-9) return Infinity;
  const travel = cross(offset, edge) / turn;
  const share = cross(offset, along) / turn;
  // The slack keeps a ray from slipping between two segments at their shared corner.
  return travel > 0 && share >= -1e-9 && share <= 1 + 1e-9 ? travel : Infinity;
}

export const rayToOutline = (origin: Vec2, along: Vec2, polygon: Polygon) =>
  Math.min(...edgesOf(polygon).map(([from, to]) => rayToSegment(origin, along, from, to)));
