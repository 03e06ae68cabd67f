import { scalePow } from 'd3-scale';
import type { Detail, Optics } from './types';

export const NAKED_EYE: Optics = { power: 1, realFovDeg: null };

/** The steps of the magnification control. */
export const MAGNIFICATIONS = [1, 2, 4, 8] as const;

/** The naked eye, and the powers that shops sell for concerts. */
export const USUAL_POWERS = [1, 2, 4, 6, 8, 10, 12];

/** From here the hands' shake blurs what the power adds. */
export const STABILISED_FROM_POWER = 10;

/** Published advice for dome stands (8–10× at 100 m, 12× at 150 m) works out to about this. */
const COMFORTABLE_DISTANCE_M = 12;

/** How far the naked eye reads an expression, and tells who someone is. */
const EXPRESSION_WITHIN_M = 25;
const IDENTITY_WITHIN_M = 70;

/** 60° ÷ power. */
const fovDegByPower = scalePow().exponent(-1).domain([1, 8]).range([60, 7.5]);

/** The angle across the shorter side of the picture. */
export const fovDegOf = ({ power, realFovDeg }: Optics) => realFovDeg ?? fovDegByPower(power);

export const recommendedPowerAt = (distanceM: number) =>
  USUAL_POWERS.find((power) => distanceM / power <= COMFORTABLE_DISTANCE_M) ?? Math.max(...USUAL_POWERS);

export function detailAt(distanceM: number, power: number): Detail {
  const apparentM = distanceM / power;
  if (apparentM <= EXPRESSION_WITHIN_M) return 'expression';
  return apparentM <= IDENTITY_WITHIN_M ? 'identity' : 'movement';
}
