import {
  formatAngle,
  formatAngleSpan,
  formatClock,
  formatMetres,
  formatMetresSpan,
  formatPercent,
  formatPercentSpan,
  formatPower,
  formatYen,
  isLookingUp,
} from './format';

it('prints each figure with its unit', () => {
  expect(formatMetres(28.278)).toBe('28.3 m');
  expect(formatAngle(15)).toBe('15.0°');
  expect(formatPercent(66.6)).toBe('67%');
  expect([980, 12_800, 1_250_000].map(formatYen)).toEqual(['¥980', '¥12,800', '¥1,250,000']);
  expect([8, 6.5].map(formatPower)).toEqual(['8×', '6.5×']);
  expect([545, 1140].map(formatClock)).toEqual(['9:05', '19:00']);
});

it('rounds before it gives an angle a sign', () => {
  expect([formatAngle(-0.04), isLookingUp(-0.04)]).toEqual(['0.0°', false]);
  expect([formatAngle(-0.06), isLookingUp(-0.06)]).toEqual(['-0.1°', true]);
});

it('prints a span as coarsely as still tells its ends apart', () => {
  expect(formatMetresSpan([62.2, 70.9])).toBe('62–71 m');
  expect(formatMetresSpan([62.2, 62.9])).toBe('62.2–62.9 m');
  expect(formatMetresSpan([62.21, 62.24])).toBe('62.2 m');
  expect(formatPercentSpan([0, 0.3])).toBe('0%');
  expect(formatAngleSpan([-5.2, -1])).toBe('-5 – -1°');
});
