import { expect, test } from '@jest/globals';
import { draftOf, seatAt } from '../../../test/support/test-hall';
import type { Viewer } from '../sight/viewer';
import { bestOf, commonViewerOf, middlesOf } from './comparison';

test.each([
  ['the lowest', [30, 10, 20], [false, true, false]],
  ['all that print as the lowest does', [10.2, 10.4, 20], [true, true, false]],
  ['nothing where all print alike', [10.2, 10.4], [false, false]],
  ['nothing where only one column has a value', [10, null], [false, false]],
  ['no empty cell', [null, 20, 10], [false, false, true]],
])('a row marks %s', (_, costs, marks) => {
  expect(bestOf(costs.map((cost) => (cost === null ? null : { cost, text: cost.toFixed(0) })))).toEqual(
    marks,
  );
});

test('a range is judged by the middle of its span, wherever its typical seat lies', () => {
  const clear = { distanceM: 50, angleDeg: 5, blockedPct: 0, hiddenPct: 0, nobodyAhead: false };
  const middles = middlesOf([clear, { ...clear, distanceM: 48 }, { ...clear, distanceM: 80, hiddenPct: 40 }]);
  expect(middles).toEqual({ distanceM: 64, angleDeg: 5, blockedPct: 0, hiddenPct: 20 });
});

test('columns share the viewer that all were saved with, or else the default', () => {
  const tall: Viewer = { selfHeightCm: 190, frontHeightCm: 170, posture: 'seated', soleCm: 0 };
  const usual: Viewer = { ...tall, selfHeightCm: 155 };
  const [first, second] = [1, 2].map((row) => draftOf(seatAt('A', row, 1), { viewer: { ...tall } }));

  expect(commonViewerOf([first, second], () => usual)).toEqual(tall);
  expect(commonViewerOf([first, draftOf(seatAt('B', 1, 1))], () => usual)).toEqual(usual);
});
