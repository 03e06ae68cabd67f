import * as fc from 'fast-check';
import { compiledVenue } from '../../../tools/compiled-venues';
import { boundsOf } from '../geometry/polygon';
import { onPlan } from '../geometry/vector';
import { floorAt, placesOf, type Place } from '../venue/block';
import { openHouse } from '../venue/house';
import { neighbourOf, placeAt } from './hit-test';
import { planLabelsOf } from './labels';

const venue = compiledVenue('budokan');
const house = openHouse(venue, venue.layouts[0]);
const places = house.blocks.flatMap(placesOf);
const addressOf = (place: Place | null) =>
  place &&
  [
    place.block.floor,
    place.block.side,
    place.block.rowLabels[place.rowIndex],
    place.block.firstNumbers[place.rowIndex] + place.column,
  ].join(' ');
const placeOf = (address: string) => places.filter((place) => addressOf(place) === address)[0];

it('finds any seat from a tap on it, when its level is on top', () => {
  const slip = fc.double({ min: -0.1, max: 0.1, noNaN: true });
  fc.assert(
    fc.property(fc.nat(places.length - 1), slip, slip, (index, slipX, slipZ) => {
      const [x, z] = onPlan(floorAt(places[index]));
      expect(placeAt(house, [x + slipX, z + slipZ], places[index].block.floor, 1)).toEqual(places[index]);
    }),
    { seed: 3, numRuns: 200 },
  );
});

it('takes the upper tier where no level is on top, and nothing far from every seat', () => {
  expect(placeAt(house, onPlan(floorAt(placeOf('1f s E 20'))), null, 1)?.block.floor).toBe('2f');
  expect(placeAt(house, [0, -17], null, 1)).toBeNull();
});

it('steps across aisles and walkways, and stops at the edge of the level', () => {
  expect(addressOf(neighbourOf(house, placeOf('1f s A 24'), [1, 0]))).toBe('1f s A 25');
  expect(addressOf(neighbourOf(house, placeOf('2f s F 22'), [0, 1]))).toBe('2f s G 22');
  expect(neighbourOf(house, placeOf('2f s A 30'), [0, -1])).toBeNull();
});

it('labels sides from afar, and rows and numbers from close by', () => {
  const far = planLabelsOf(house, boundsOf(house.layout.rim), 4, '2f', 'ja').map(({ text }) => text);
  expect(far).toEqual(expect.arrayContaining(['南', '北東', 'A1']));

  const [x, z] = onPlan(floorAt(placeOf('2f s Q 22')));
  const near = planLabelsOf(
    house,
    { minX: x - 0.7, maxX: x + 0.6, minZ: z - 0.3, maxZ: z + 0.3 },
    90,
    '2f',
    'ja',
  );
  expect(near.map(({ text }) => text)).toEqual(['Q', '22', '23']);
});
