import { box, tinyBlock, tinyHouse } from '../../../test/fixtures/tiny-house';
import { toDegrees } from '../geometry/vector';
import type { Roof, Site } from '../venue/model';
import { japanInstantOf } from './japan-time';
import { isCovered, sunDirectionAt, sunSpellsOf, sunStateAt } from './sun';

/** In Tokyo, with the seats facing west. */
const SITE: Site = { latitudeDeg: 35.68, longitudeDeg: 139.77, bearingDeg: 270 };
const MIDSUMMER = '2026-06-21';
const ROOF: Roof = {
  shape: 'dome',
  pattern: 'ribs',
  eaveY: 30,
  apexY: 60,
  colour: '#ffffff',
  lineColour: '#000000',
  crown: null,
  retractable: false,
};

const block = tinyBlock({ origin: [0, 0, 50], seats: 1 });
const place = { block, rowIndex: 0, column: 0 };
const houseWith = (options: Parameters<typeof tinyHouse>[0]) =>
  tinyHouse({ blocks: [block], site: SITE, ...options });
const statesWith = (options: Parameters<typeof tinyHouse>[0]) =>
  sunSpellsOf(houseWith(options), place, MIDSUMMER).map(({ state }) => state);

it('puts the midsummer noon sun 78° up in the south, whichever way the venue lies', () => {
  const noon = japanInstantOf(MIDSUMMER, 11 * 60 + 43);
  const facingNorth = sunDirectionAt({ ...SITE, bearingDeg: 0 }, noon);
  expect(toDegrees(Math.asin(facingNorth[1]))).toBeCloseTo(90 - 35.68 + 23.44, 1);
  expect(facingNorth[2]).toBeCloseTo(0.21);
  expect(sunDirectionAt(SITE, noon)[0]).toBeCloseTo(-0.21);
});

it('gives an open seat sun from 4:30 to 19:00, in the eyes toward evening', () => {
  expect(sunSpellsOf(houseWith({}), place, MIDSUMMER)).toEqual([
    { state: 'dark', fromMinute: 0, toMinute: 270 },
    { state: 'sun', fromMinute: 270, toMinute: 880 },
    { state: 'facing', fromMinute: 880, toMinute: 1140 },
    { state: 'dark', fromMinute: 1140, toMinute: 1440 },
  ]);
});

it('shades the low sun with the wall round the rim', () => {
  expect(statesWith({ building: { wallTopY: 20 } })).toEqual([
    'dark',
    'shade',
    'sun',
    'facing',
    'shade',
    'dark',
  ]);
});

it('lets only the low sun in under a roof with open sides, and none where the wall meets it', () => {
  expect(statesWith({ building: { roof: ROOF } })).toEqual(['dark', 'sun', 'shade', 'facing', 'dark']);
  expect(statesWith({ building: { roof: ROOF, wallTopY: 30 } })).toEqual(['dark', 'shade', 'dark']);
  expect(isCovered(houseWith({ building: { roof: ROOF } }), place)).toBe(true);
});

it.each([
  ['canopy', 'shade', true],
  ['lights', 'shade', false],
  ['net', 'sun', false],
] as const)('under a %s at noon has %s, and cover is %s', (kind, state, covered) => {
  const house = houseWith({ solids: [box(kind, [-5, 8, 45], [5, 9, 55])] });
  expect(sunStateAt(house, place, japanInstantOf(MIDSUMMER, 720))).toBe(state);
  expect(isCovered(house, place)).toBe(covered);
});

it('is always in shade indoors', () => {
  expect(statesWith({ site: null })).toEqual(['shade']);
});
