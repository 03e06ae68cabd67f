import { range } from 'remeda';
import { Vector3 } from 'three';
import { between3, facingOf, onPlan, toRadians, type Vec3 } from '../../domain/geometry/vector';
import { chanceOf } from './chance';
import { tinted, type Rgb } from './colour';
import { addHalo } from './glows';
import type { Lighting } from './lighting';
import { PLAIN_UV, uvsOf } from './pictures/regions';
import { gridIndices, type Shapes } from './shapes';

const SKY_M = 3200;
const CLOUDS_M = 2800;
const SUN_M = 1800;
const ALTITUDES_DEG = [-3, 0, 2, 5, 9, 15, 24, 38, 60, 90];
const SECTORS = 24;
const CLOUDS = 34;

const toward = (bearingDeg: number, altitudeDeg: number, distanceM: number): Vec3 =>
  new Vector3()
    .setFromSphericalCoords(distanceM, toRadians(90 - altitudeDeg), toRadians(bearingDeg))
    .toArray();

/** The horizon's colour climbs higher, and is truer, on the sun's side. */
function skyColourOf({ zenith, horizon, darkness }: Lighting, toSun: Vec3, [x, y, z]: Vec3): Rgb {
  const sunward = 0.5 + (x * toSun[0] + z * toSun[2]) / (2 * SKY_M);
  const lowness = (1 - Math.max(0, y) / SKY_M) ** (3.5 + 3 * darkness - sunward);
  return between3(zenith, horizon, lowness * (1 - 0.7 * darkness * (1 - sunward)));
}

function addClouds(shapes: Shapes, { cloud, horizon, darkness }: Lighting, turnDeg: number): void {
  for (const index of range(0, CLOUDS)) {
    const height = (index / CLOUDS) ** 1.8;
    const [leftDeg, baseDeg] = [turnDeg + index * 137.5, 2 + 36 * height];
    const widthDeg = (16 + 26 * height) * (0.7 + 0.6 * chanceOf(index));
    const topDeg = baseDeg + widthDeg * (0.2 + 0.2 * chanceOf(index, 1)) * (1 - 0.5 * darkness);
    shapes.face(
      [
        toward(leftDeg, baseDeg, CLOUDS_M),
        toward(leftDeg + widthDeg, baseDeg, CLOUDS_M),
        toward(leftDeg + widthDeg, topDeg, CLOUDS_M),
        toward(leftDeg, topDeg, CLOUDS_M),
      ],
      { colour: between3(horizon, cloud, 0.6 + 0.4 * height), finish: 'mist' },
      uvsOf('clouds', index % 2 ? [0, 1] : [1, 0], index % 3 ? [0, 0.5] : [0.5, 1]),
    );
  }
}

export function addSky(shapes: Shapes, lighting: Lighting): void {
  const { toSun } = lighting;
  if (!toSun) return;
  const points = ALTITUDES_DEG.flatMap((altitudeDeg) =>
    range(0, SECTORS + 1).map((sector) => toward((360 * sector) / SECTORS, altitudeDeg, SKY_M)),
  );
  shapes.mesh(
    points,
    gridIndices(ALTITUDES_DEG.length, SECTORS + 1),
    { colour: (point) => skyColourOf(lighting, toSun, point), finish: 'picture' },
    points.map(() => PLAIN_UV),
  );
  addClouds(shapes, lighting, facingOf(onPlan(toSun)));
  if (toSun[1] <= 0) return;
  const sun = tinted(toSun, SUN_M);
  addHalo(shapes, [0, 0, 0], { centre: sun, radiusM: 700, colour: [0.7, 0.6, 0.42] });
  addHalo(shapes, [0, 0, 0], { centre: sun, radiusM: 90, colour: [1, 1, 0.9] });
}
