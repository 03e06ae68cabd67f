import { CatmullRomCurve3, Vector3 } from 'three';
import { ParametricGeometry } from 'three/addons/geometries/ParametricGeometry.js';
import type { Vec3 } from '../../domain/geometry/vector';

export type Material =
  'skin' | 'hair' | 'top' | 'sleeve' | 'forearm' | 'skirt' | 'legs' | 'shoe' | 'hat' | 'prop' | 'shadow';

export interface Finish {
  material: Material;
  print?: 'face' | 'strands' | 'shirt' | 'folds';
  /** The share of the light that reaches each level of the piece, from its start (0) to its end (1). */
  exposure?: (along: number) => number;
}

/** One smooth surface of a figure that stands at the origin and faces +Z, so that its right hand is at −X. */
export interface Piece extends Omit<Finish, 'exposure'> {
  positions: ArrayLike<number>;
  normals: ArrayLike<number>;
  uvs: ArrayLike<number>;
  exposures: Float32Array;
  indices: ArrayLike<number>;
}

/** The share of the finest mesh's segments to use. */
export type Fineness = number;

/** At or below this, small parts such as ears and joints are left out. */
export const SKETCHY: Fineness = 0.25;

export const segments = (most: number, fineness: Fineness, least = 2) =>
  Math.max(least, Math.round(most * fineness));

/** Keeps the ends off the poles, where a surface has no normal. */
const POLE_GAP = 0.002;

/**
 * A surface that wraps round an axis. `turn` is 0 at the front and ±π at the seam behind; `along` runs
 * from 0 at the top to 1 at the bottom.
 */
export function wrap(
  finish: Finish,
  [around, down]: [number, number],
  pointAt: (turn: number, along: number) => Vec3,
): Piece {
  const { attributes, index } = new ParametricGeometry(
    (u, v, point) => point.fromArray(pointAt((2 * u - 1) * Math.PI, 1 - POLE_GAP - v * (1 - 2 * POLE_GAP))),
    around,
    down,
  );
  const { position, normal, uv } = attributes;
  return {
    material: finish.material,
    print: finish.print,
    positions: position.array,
    normals: normal.array,
    uvs: uv.array,
    exposures: Float32Array.from({ length: uv.count }, (_, at) => finish.exposure?.(1 - uv.getY(at)) ?? 1),
    indices: index?.array ?? [],
  };
}

export const ellipsoid = (finish: Finish, centre: Vec3, radii: Vec3, fineness: Fineness) =>
  wrap(finish, [segments(10, fineness, 4), segments(6, fineness)], (turn, along) => {
    const ring = Math.sin(along * Math.PI);
    return [
      centre[0] + radii[0] * ring * Math.sin(turn),
      centre[1] + radii[1] * Math.cos(along * Math.PI),
      centre[2] + radii[2] * ring * Math.cos(turn),
    ];
  });

/** A smooth curve that passes each point at even steps of its argument. */
function curveThrough(points: readonly Vec3[]): CatmullRomCurve3 {
  return new CatmullRomCurve3(
    points.map((point) => new Vector3(...point)),
    false,
    'catmullrom',
    0.4,
  );
}

/** Likewise for plain numbers. */
export function profileOf(values: readonly number[]): (along: number) => number {
  const curve = curveThrough(values.map((value) => [value, 0, 0]));
  const point = new Vector3();
  return (along) => curve.getPoint(along, point).x;
}

const SIDEWAYS = new Vector3(1, 0, 0);

/** A round limb through joints. It must not point straight sideways. */
export function limb(finish: Finish, joints: readonly Vec3[], radii: readonly number[], fineness: Fineness) {
  const bone = curveThrough(joints);
  const radiusAt = profileOf(radii);
  return wrap(
    finish,
    [segments(12, fineness, 4), segments(2 * (radii.length - 1), fineness, 1)],
    (turn, along) => {
      const tangent = bone.getTangent(along);
      const front = tangent.clone().cross(SIDEWAYS).normalize();
      return bone
        .getPoint(along)
        .addScaledVector(front.applyAxisAngle(tangent, -turn), radiusAt(along))
        .toArray();
    },
  );
}
