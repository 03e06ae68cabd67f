import { detailAt, fovDegOf, MAGNIFICATIONS, recommendedPowerAt } from './optics';

it('divides 60° by the power, unless the real field is known', () => {
  expect(MAGNIFICATIONS.map((power) => fovDegOf({ power, realFovDeg: null }))).toEqual(
    [60, 30, 15, 7.5].map((degrees) => expect.closeTo(degrees, 9)),
  );
  expect(fovDegOf({ power: 20, realFovDeg: null })).toBeCloseTo(3, 9);
  expect(fovDegOf({ power: 12, realFovDeg: 4.2 })).toBe(4.2);
});

it('recommends the lowest usual power that brings the target to about 12 m, else the highest', () => {
  expect([10, 20, 28, 70, 90, 120, 140, 200].map(recommendedPowerAt)).toEqual([1, 2, 4, 6, 8, 10, 12, 12]);
});

it('makes out more at 100 m as the power rises', () => {
  expect([1, 2, 8].map((power) => detailAt(100, power))).toEqual(['movement', 'identity', 'expression']);
});
