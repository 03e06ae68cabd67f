import { at, facingFrom, move, onPlan, raised, rightOf, type Vec3 } from '../geometry/vector';
import { floorAt, type Place } from '../venue/block';
import type { LayoutType } from '../venue/model';

export type Posture = 'seated' | 'standing';
export type PostureSetting = Posture | 'auto';

/** Who is looking, and who is in front. The crowd shares the viewer's posture. */
export interface Viewer {
  selfHeightCm: number;
  frontHeightCm: number;
  posture: Posture;
  /** Soles lift the eye only when standing. */
  soleCm: number;
}

export const HEIGHT_RANGE_CM = { min: 100, max: 220 };
export const SOLE_RANGE_CM = { min: 0, max: 15 };
export const DEFAULT_HEIGHTS = { selfHeightCm: 160, frontHeightCm: 170 };

/** The body that the sightlines test and the scene draws. */
export const BODY = {
  headWidthM: 0.18,
  headHeightM: 0.23,
  shoulderWidthM: 0.42,
  /** From the crown down to the shoulders. */
  shoulderDropM: 0.3,
  /** The standard deviation of stature in a crowd. */
  statureSpreadCm: 6,
  /** How far a spectator leans to either side to see. */
  leanM: 0.15,
};

const CHAIR_HEIGHT_M = 0.45;

export const postureFor = (setting: PostureSetting, layoutType: LayoutType): Posture =>
  setting !== 'auto' ? setting : layoutType === 'baseball' ? 'seated' : 'standing';

export const usualViewer = (posture: Posture): Viewer => ({ ...DEFAULT_HEIGHTS, posture, soleCm: 0 });

export const eyeHeightM = ({ selfHeightCm, posture, soleCm }: Viewer) =>
  posture === 'seated' ? CHAIR_HEIGHT_M + 0.005 * selfHeightCm : 0.0093 * selfHeightCm + soleCm / 100;

/** The crown is 7% of stature above the eye in either posture. */
export const headTopM = (heightCm: number, posture: Posture) =>
  posture === 'seated' ? CHAIR_HEIGHT_M + 0.0057 * heightCm : heightCm / 100;

export const eyeAt = (place: Place, viewer: Viewer) => raised(floorAt(place), eyeHeightM(viewer));

/** The eye, moved that far to the right of its line of sight. */
export const leaned = (eye: Vec3, lookAt: Vec3, leanM: number) =>
  at(move(onPlan(eye), rightOf(facingFrom(onPlan(eye), onPlan(lookAt))), leanM), eye[1]);
