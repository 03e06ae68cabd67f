import type { Span } from './seats/types';

/** Rounds before it prints, so that −0.04 gives "0.0" and never "-0.0". */
const fixed = (value: number, digits: number) => Number(value.toFixed(digits)).toFixed(digits);

export const grouped = (value: number) => fixed(value, 0).replace(/\B(?=(\d{3})+$)/g, ',');

export const formatMetres = (metres: number, digits = 1) => `${fixed(metres, digits)} m`;

/** Signed. Beside the words for looking up, pass the angle's size. */
export const formatAngle = (degrees: number, digits = 1) => `${fixed(degrees, digits)}°`;

export const formatPercent = (percent: number) => `${fixed(percent, 0)}%`;
export const formatYen = (yen: number) => `¥${grouped(yen)}`;
export const formatPower = (power: number) => `${Number(power.toFixed(1))}×`;

/** Minutes from midnight, on the 24-hour clock. */
export const formatClock = (minute: number) =>
  `${Math.floor(minute / 60)}:${String(minute % 60).padStart(2, '0')}`;

/** Judged on the angle as printed, so "0.0°" is never called looking up. */
export const isLookingUp = (angleDeg: number) => Number(fixed(angleDeg, 1)) < 0;

function joined(min: string, max: string): string {
  if (min === max) return min;
  // Without the spaces, the dash runs into a minus sign.
  return min.startsWith('-') ? `${min} – ${max}` : `${min}–${max}`;
}

/** Whole numbers, unless the ends are so close that only their tenths tell them apart. */
function measuredSpan([min, max]: Span): string {
  const digits = max - min < 2 ? 1 : 0;
  return joined(fixed(min, digits), fixed(max, digits));
}

export const formatMetresSpan = (span: Span) => `${measuredSpan(span)} m`;
export const formatAngleSpan = (span: Span) => `${measuredSpan(span)}°`;
export const formatPercentSpan = ([min, max]: Span) => `${joined(fixed(min, 0), fixed(max, 0))}%`;
