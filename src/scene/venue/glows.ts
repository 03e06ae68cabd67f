import { Vector3 } from 'three';
import type { Vec3 } from '../../domain/geometry/vector';
import type { Rgb } from './colour';
import { uvsOf } from './pictures/regions';
import type { Shapes } from './shapes';

const UP = new Vector3(0, 1, 0);

const offset = (point: Vec3, direction: Vector3, byM: number): Vec3 =>
  new Vector3(...point).addScaledVector(direction, byM).toArray();

/** The eye stays in its seat, so light in the air is a flat picture that is turned to it once. */
export function addHalo(
  shapes: Shapes,
  eye: Vec3,
  halo: { centre: Vec3; radiusM: number; colour: Rgb },
): void {
  const { centre, radiusM, colour } = halo;
  const toEye = new Vector3(...eye).sub(new Vector3(...centre));
  const right = new Vector3().crossVectors(UP, toEye).normalize();
  const up = new Vector3().crossVectors(toEye, right).normalize();
  const corner = (across: number, rise: number) =>
    offset(offset(centre, right, across * radiusM), up, rise * radiusM);
  shapes.face(
    [corner(-1, -1), corner(1, -1), corner(1, 1), corner(-1, 1)],
    { colour, finish: 'glow' },
    uvsOf('halo'),
  );
}

export interface Beam {
  from: Vec3;
  to: Vec3;
  colour: Rgb;
}

/** How wide a beam is at its end, as a share of its length. */
const BEAM_SPREAD = 0.17;

export function addBeam(shapes: Shapes, eye: Vec3, { from, to, colour }: Beam): void {
  const axis = new Vector3(...to).sub(new Vector3(...from));
  const across = new Vector3(...eye)
    .sub(new Vector3(...from))
    .cross(axis)
    .normalize();
  const halfM = (axis.length() * BEAM_SPREAD) / 2;
  shapes.face(
    [
      offset(from, across, -halfM),
      offset(from, across, halfM),
      offset(to, across, halfM),
      offset(to, across, -halfM),
    ],
    { colour, finish: 'glow' },
    uvsOf('beam'),
  );
}
