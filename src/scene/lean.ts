import { firstBy, sumBy } from 'remeda';
import { MathUtils } from 'three';
import {
  distance,
  facingOf,
  forwardOf,
  move,
  onPlan,
  rightOf,
  subtract,
  type Vec3,
} from '../domain/geometry/vector';
import { BODY, DEFAULT_HEIGHTS, eyeAt, headTopM, type Posture } from '../domain/sight/viewer';
import type { Place } from '../domain/venue/block';
import type { Spectator } from './people/crowd';

const { smoothstep } = MathUtils;

const facingFrom = (eye: Vec3, lookAt: Vec3) => facingOf(subtract(onPlan(lookAt), onPlan(eye)));

export function leaned(upright: Vec3, lookAt: Vec3, leanM: number): Vec3 {
  const [x, z] = move(onPlan(upright), rightOf(facingFrom(upright, lookAt)), leanM);
  return [x, upright[1], z];
}

/** Shares of a full lean, the least effort first. */
const LEANS = [0, 0.7, -0.7, 1, -1] as const;
/** A head counts in part when its crown is this close to the line of sight, above or below. */
const CLOSE_M = 0.15;

/**
 * The lean that best finds a gap between the heads, as the Blocked figure supposes that anyone does. It goes
 * by the default heights, so that the eye does not jump sideways while a height slider moves.
 */
export function naturalLeanM(others: Spectator[], place: Place, posture: Posture, lookAt: Vec3): number {
  const eye = eyeAt(place, { ...DEFAULT_HEIGHTS, posture, soleCm: 0 });
  const [ahead, right] = [forwardOf, rightOf].map((axisOf) => axisOf(facingFrom(eye, lookAt)));
  const rangeM = distance(onPlan(eye), onPlan(lookAt));
  const heads: { sideM: number; nearness: number; weight: number }[] = [];
  for (const { floor, tallerCm } of others) {
    const sideM = (floor[0] - eye[0]) * right[0] + (floor[2] - eye[2]) * right[1];
    const share = ((floor[0] - eye[0]) * ahead[0] + (floor[2] - eye[2]) * ahead[1]) / rangeM;
    if (Math.abs(sideM) > BODY.leanM + BODY.headWidthM || share <= 0 || share >= 1) continue;
    const crownY = floor[1] + headTopM(DEFAULT_HEIGHTS.frontHeightCm + tallerCm, posture);
    const overM = crownY - MathUtils.lerp(eye[1], lookAt[1], share);
    heads.push({
      sideM,
      nearness: 1 - share,
      weight: smoothstep(overM, -CLOSE_M, CLOSE_M) / Math.sqrt(share),
    });
  }
  const hindranceOf = (lean: number) =>
    sumBy(heads, ({ sideM, nearness, weight }) => {
      const missM = Math.abs(sideM - lean * BODY.leanM * nearness);
      return weight * (1 - smoothstep(missM, BODY.headWidthM / 2, BODY.headWidthM));
    });
  return BODY.leanM * firstBy(LEANS, hindranceOf);
}
