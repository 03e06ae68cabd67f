import { polygonArea } from 'd3-polygon';
import { sumBy, unique } from 'remeda';
import { box, STANDING, tinyBlock, tinyHouse } from '../../../test/fixtures/tiny-house';
import { HEAT_BANDS, heatPatchesOf } from './heat';
import { japanInstantOf } from './japan-time';
import type { HeatMetric } from './types';

const open = tinyBlock({ origin: [-10, 0, 10], rowCount: 70 });
const closed = tinyBlock({ origin: [30, 0, 0] });
const house = tinyHouse({
  blocks: [open, closed],
  layout: { closedBlockIds: [closed.id] },
  solids: [box('canopy', [-20, 20, 50], [20, 21, 90])],
  site: { latitudeDeg: 35.68, longitudeDeg: 139.77, bearingDeg: 180 },
});
const batchesOf = (metric: HeatMetric, viewer = STANDING) => [
  ...heatPatchesOf(house, metric, viewer, japanInstantOf('2026-06-21', 720)),
];
const frontToBack = (metric: HeatMetric, viewer = STANDING) =>
  unique(batchesOf(metric, viewer).flatMap((batch) => batch.map(({ band }) => HEAT_BANDS[metric][band])));

it('covers the open blocks exactly, in several batches', () => {
  const batches = batchesOf('distance');
  const area = sumBy(batches.flat(), ({ outline }) => Math.abs(polygonArea(outline.map(([x, z]) => [x, z]))));
  expect(area).toBeCloseTo(41 * 0.5 * 70 * 0.9);
  expect(batches.length).toBeGreaterThan(1);
});

it('worsens from front to back', () => {
  expect(frontToBack('distance')).toEqual([20, 40, 60, 80]);
  expect(frontToBack('power')).toEqual([1, 2, 4, 6, 8]);
  expect(frontToBack('blocking')).toEqual([10, 30, 50, 70, 100]);
});

it("colours blocking for the user's own height", () => {
  expect(frontToBack('blocking', { ...STANDING, selfHeightCm: 220, frontHeightCm: 150 })).toEqual([10]);
});

it('tells a roof that shades from one that only keeps the rain off', () => {
  expect(frontToBack('sun')).toEqual(['sun', 'coveredSun', 'coveredShade']);
});
