import { centroidOf } from '../../domain/geometry/polygon';
import { bottomOf, footprintOf, topOf, type Prism } from '../../domain/geometry/prism';
import { at, onPlan, subtract, type Vec3 } from '../../domain/geometry/vector';
import type { Rgb } from './colour';
import { FINISH_NAMES, FINISHES, type FinishName } from './finishes';
import type { Openness } from './openness';
import { heightOf, partOf, sidesOf, widthOf, type Quad, type Uv } from './quad';

/**
 * Each pass is one material: surfaces seen from one side, from both, surfaces with gaps, lit pictures, and
 * light in the air.
 */
export type Pass = 'oneSided' | 'opaque' | 'sheer' | 'picture' | 'glow';

export const UP: Vec3 = [0, 1, 0];
export const DOWN: Vec3 = [0, -1, 0];

export interface Paint {
  colour: Rgb | ((point: Vec3, index: number) => Rgb);
  /** Besides the finishes, a part of the atlas: solid, veiling what is behind it, or adding light to it. */
  finish: FinishName | 'picture' | 'mist' | 'glow';
  /** The size of the finish's cells. A quad takes a whole number of them. */
  cellM?: Uv;
  /** For sheets that lie on the ground: how many others may cover this one. */
  under?: number;
  /** For a large face of something closed: the way it faces, so that it costs nothing from behind. */
  facing?: Vec3;
}

/** Triangles have no normals: the shader lights whichever side is seen. */
export interface Triangles {
  positions: number[];
  /** sRGB and baked openness, as bytes. */
  paints: number[];
  /** u, v, the finish's index (for a part of the atlas, its opacity), and `Paint.under`. */
  patterns: number[];
  indices: number[];
}

/** The triangles of a sheet whose points are listed row by row. */
export function gridIndices(rows: number, columns: number): number[] {
  const indices: number[] = [];
  for (let row = 1; row < rows; row++) {
    for (let corner = row * columns + 1; corner < (row + 1) * columns; corner++) {
      indices.push(corner - columns - 1, corner - columns, corner - 1, corner - 1, corner - columns, corner);
    }
  }
  return indices;
}

const FINISH_INDICES = new Map<Paint['finish'], number>(FINISH_NAMES.map((name, index) => [name, index]));
const byteOf = (share: number) => Math.min(255, Math.round(share * 255));

function passOf({ finish, facing }: Paint): Pass {
  if (finish === 'picture') return finish;
  if (finish === 'mist' || finish === 'glow') return 'glow';
  if (FINISHES[finish].cellAlpha !== undefined) return 'sheer';
  return facing ? 'oneSided' : 'opaque';
}

function isAnticlockwise(a: Vec3, b: Vec3, c: Vec3, [x, y, z]: Vec3): boolean {
  const turn = (u: number, v: number) => (b[u] - a[u]) * (c[v] - a[v]) - (b[v] - a[v]) * (c[u] - a[u]);
  return x * turn(1, 2) + y * turn(2, 0) + z * turn(0, 1) > 0;
}

/** Collects painted faces by pass, for the model's builder and for what is added at run time. */
export class Shapes {
  readonly passes = new Map<Pass, Triangles>();
  private readonly opennessAt: Openness;

  constructor(opennessAt: Openness = () => 1) {
    this.opennessAt = opennessAt;
  }

  trianglesOf(pass: Pass): Triangles {
    const triangles = this.passes.get(pass) ?? { positions: [], paints: [], patterns: [], indices: [] };
    this.passes.set(pass, triangles);
    return triangles;
  }

  mesh(points: readonly Vec3[], indices: readonly number[], paint: Paint, uvs?: readonly Uv[]): void {
    const triangles = this.trianglesOf(passOf(paint));
    const first = triangles.positions.length / 3;
    const finish = FINISH_INDICES.get(paint.finish) ?? (paint.finish === 'glow' ? 0 : 1);
    const { under = 0 } = paint;
    points.forEach((point, index) => {
      const colour = typeof paint.colour === 'function' ? paint.colour(point, index) : paint.colour;
      triangles.positions.push(point[0], point[1], point[2]);
      triangles.paints.push(
        byteOf(colour[0]),
        byteOf(colour[1]),
        byteOf(colour[2]),
        byteOf(this.opennessAt(point)),
      );
      triangles.patterns.push(uvs ? uvs[index][0] : 0, uvs ? uvs[index][1] : 0, finish, under);
    });
    for (let corner = 0; corner < indices.length; corner += 3) {
      const a = indices[corner];
      const b = indices[corner + 1];
      const c = indices[corner + 2];
      const isTurned = paint.facing && !isAnticlockwise(points[a], points[b], points[c], paint.facing);
      triangles.indices.push(first + a, first + (isTurned ? c : b), first + (isTurned ? b : c));
    }
  }

  /** A convex polygon. Unless `uvs` are given, its cells follow the plan's axes. */
  face(points: readonly Vec3[], paint: Paint, uvs?: readonly Uv[]): void {
    const indices: number[] = [];
    for (let corner = 2; corner < points.length; corner++) indices.push(0, corner - 1, corner);
    const { cellM } = paint;
    this.mesh(
      points,
      indices,
      paint,
      uvs ?? (cellM && points.map(([x, , z]) => [x / cellM[0], z / cellM[1]])),
    );
  }

  quad(quad: Quad, paint: Paint): void {
    const { cellM } = paint;
    if (!cellM) return this.face(quad, paint);
    const across = Math.max(1, Math.round(widthOf(quad) / cellM[0]));
    const up = Math.max(1, Math.round(heightOf(quad) / cellM[1]));
    // Where one side is much the shorter, as on a gable, the courses stay level instead of fanning out.
    const ys = quad.map(([, y]) => y);
    const [lowY, highY] = [Math.min(...ys), Math.max(...ys)];
    const isTapered = Math.abs(ys[3] - ys[0] - ys[2] + ys[1]) > cellM[1] + 1;
    const [a, b, c, d] = isTapered ? ys.map((y) => (up * (y - lowY)) / (highY - lowY)) : [0, 0, up, up];
    this.face(quad, paint, [
      [0, a],
      [across, b],
      [across, c],
      [0, d],
    ]);
  }

  /** A quad with a band of another paint along its top. */
  hemmed(quad: Quad, paint: Paint, hem: Paint, hemM: number): void {
    const share = Math.max(0, 1 - hemM / heightOf(quad));
    this.quad(partOf(quad, [0, 1], [0, share]), paint);
    this.quad(partOf(quad, [0, 1], [share, 1]), hem);
  }

  /** `firstSide` is 1 to leave the front open for something else. */
  prism(prism: Prism, sides: Paint, ends: Paint = sides, firstSide = 0): void {
    const middle = centroidOf(footprintOf(prism));
    for (const side of sidesOf(prism).slice(firstSide)) {
      this.quad(side, { ...sides, facing: at(subtract(onPlan(side[0]), middle), 0) });
    }
    this.ends(prism, ends);
  }

  /** A prism's top, and its bottom where that is off the ground. */
  ends(prism: Prism, paint: Paint): void {
    const addEnd = (end: Vec3[], facing: Vec3) =>
      end.length === 4
        ? this.quad([end[0], end[1], end[2], end[3]], { ...paint, facing })
        : this.face(end, { ...paint, facing });
    addEnd(topOf(prism), UP);
    if (prism.some(([, , bottomY]) => bottomY > 0)) addEnd(bottomOf(prism), DOWN);
  }
}
