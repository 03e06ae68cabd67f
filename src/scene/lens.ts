import { clamp } from 'remeda';
import { Frustum, Matrix4, PerspectiveCamera } from 'three';
import { subtract3, toDegrees, toRadians, type Vec3 } from '../domain/geometry/vector';
import { fovDegOf } from '../domain/sight/optics';
import type { Optics } from '../domain/sight/types';
import type { PictureSize } from './messages';

/** How far the head is turned from the point looked at: right and up are positive. */
export interface Gaze {
  yawDeg: number;
  pitchDeg: number;
}

export const STRAIGHT_AHEAD: Gaze = { yawDeg: 0, pitchDeg: 0 };

export const turned = (gaze: Gaze, by: Gaze): Gaze => ({
  yawDeg: clamp(gaze.yawDeg + by.yawDeg, { min: -90, max: 90 }),
  pitchDeg: clamp(gaze.pitchDeg + by.pitchDeg, { min: -45, max: 45 }),
});

/** The part of a picture that shows the venue: all of it, or the square round the binoculars' circle. */
export interface Lens extends PictureSize {
  leftPx: number;
  bottomPx: number;
  /** Pixels for a metre at a metre's distance. */
  focalPx: number;
  isBinocular: boolean;
}

export function lensOf(optics: Optics, size: PictureSize): Lens {
  const shorterPx = Math.min(size.widthPx, size.heightPx);
  const isBinocular = optics.power > 1;
  const { widthPx, heightPx } = isBinocular ? { widthPx: shorterPx, heightPx: shorterPx } : size;
  return {
    widthPx,
    heightPx,
    leftPx: Math.floor((size.widthPx - widthPx) / 2),
    bottomPx: Math.floor((size.heightPx - heightPx) / 2),
    focalPx: shorterPx / 2 / Math.tan(toRadians(fovDegOf(optics)) / 2),
    isBinocular,
  };
}

const NEAR_M = 0.2;
const FAR_M = 4000;
const STEEPEST_RAD = toRadians(89);

/** A camera at the eye, not yet turned. */
export function cameraAt(eye: Vec3, { widthPx, heightPx }: PictureSize, focalPx: number) {
  const camera = new PerspectiveCamera(
    toDegrees(2 * Math.atan(heightPx / 2 / focalPx)),
    widthPx / heightPx,
    NEAR_M,
    FAR_M,
  );
  camera.position.fromArray(eye);
  return camera;
}

export function aimedCamera(
  { eye, lookAt }: { eye: Vec3; lookAt: Vec3 },
  lens: Lens,
  gaze: Gaze,
): PerspectiveCamera {
  const [x, y, z] = subtract3(lookAt, eye);
  const pitchRad = Math.atan2(y, Math.hypot(x, z)) + toRadians(gaze.pitchDeg);
  const camera = cameraAt(eye, lens, lens.focalPx);
  camera.rotation.set(
    clamp(pitchRad, { min: -STEEPEST_RAD, max: STEEPEST_RAD }),
    Math.atan2(-x, -z) - toRadians(gaze.yawDeg),
    0,
    'YXZ',
  );
  camera.updateMatrixWorld();
  return camera;
}

export const frustumOf = ({ projectionMatrix, matrixWorldInverse }: PerspectiveCamera) =>
  new Frustum().setFromProjectionMatrix(new Matrix4().multiplyMatrices(projectionMatrix, matrixWorldInverse));
