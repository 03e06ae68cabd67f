import { firstBy, sumBy } from 'remeda';
import { MathUtils } from 'three';
import { distance, facingFrom, forwardOf, onPlan, rightOf, type Vec3 } from '../domain/geometry/vector';
import { PANEL } from '../domain/sight/blocks-ahead';
import { BODY, DEFAULT_HEIGHTS, eyeAt, headTopM, usualViewer, type Posture } from '../domain/sight/viewer';
import type { Place } from '../domain/venue/block';
import type { Spectator } from './people/crowd';

const { smoothstep } = MathUtils;

/** Shares of a full lean, the least effort first. */
const LEANS = [0, 0.35, -0.35, 0.7, -0.7, 0.85, -0.85, 1, -1] as const;
/** Upright strips round the point looked at, each as tall as the sightlines' panel. */
const STRIPS_M = [-1.6, -0.3, -0.1, 0, 0.1, 0.3, 1.6];
/** A head crowds the view when its crown is less than this below the line of sight. */
const CLOSE_M = 0.15;
/** Nobody leans into a neighbour unless the view is that way. */
const ELBOW_ROOM_M = 0.6;

/** Against the upright line of sight: how far to its right, what share of the way along, and how far above. */
interface Head {
  sideM: number;
  share: number;
  overM: number;
  /** How far to one side it should be, so as not to crowd the view. */
  roomM: number;
}

const missOf = ({ sideM, share }: Head, lean: number, stripM: number) =>
  Math.abs(sideM - MathUtils.lerp(lean * BODY.leanM, stripM, share));

function coverBy(head: Head, lean: number, stripM: number): number {
  const missM = missOf(head, lean, stripM);
  if (missM > BODY.shoulderWidthM / 2) return 0;
  const overM = head.overM - (missM > BODY.headWidthM / 2 ? BODY.shoulderDropM : 0);
  return Math.min(1, 0.5 + overM / head.share / PANEL.heightM);
}

const crowdingBy = (head: Head, lean: number) =>
  (smoothstep(head.overM, -CLOSE_M, 0) * (1 - smoothstep(missOf(head, lean, 0), 0, head.roomM))) / head.share;

/**
 * The lean that best finds a gap between the heads, as the Blocked figure supposes that anyone does. It goes
 * by the default heights, so that the eye does not jump sideways while a height slider moves.
 */
export function naturalLeanM(others: Spectator[], place: Place, posture: Posture, lookAt: Vec3): number {
  const eye = eyeAt(place, usualViewer(posture));
  const facingDeg = facingFrom(onPlan(eye), onPlan(lookAt));
  const [ahead, right] = [forwardOf(facingDeg), rightOf(facingDeg)];
  const rangeM = distance(onPlan(eye), onPlan(lookAt));
  const heads: Head[] = [];
  for (const { floor, tallerCm } of others) {
    const sideM = (floor[0] - eye[0]) * right[0] + (floor[2] - eye[2]) * right[1];
    const share = ((floor[0] - eye[0]) * ahead[0] + (floor[2] - eye[2]) * ahead[1]) / rangeM;
    if (Math.abs(sideM) > -STRIPS_M[0] || share <= 0 || share >= 1 || floor[1] > eye[1]) continue;
    const crownY = floor[1] + headTopM(DEFAULT_HEIGHTS.frontHeightCm + tallerCm, posture);
    const roomM = share * rangeM < ELBOW_ROOM_M ? ELBOW_ROOM_M : BODY.shoulderWidthM / 2;
    heads.push({ sideM, share, roomM, overM: crownY - MathUtils.lerp(eye[1], lookAt[1], share) });
  }
  const coverAt = (lean: number) =>
    sumBy(STRIPS_M, (stripM) => Math.max(0, ...heads.map((head) => coverBy(head, lean, stripM))));
  const crowdingAt = (lean: number) => sumBy(heads, (head) => crowdingBy(head, lean));
  return BODY.leanM * firstBy(LEANS, coverAt, crowdingAt);
}
