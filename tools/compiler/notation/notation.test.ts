import * as fc from 'fast-check';
import { distance } from '@/domain/geometry/vector';
import { pathIn } from './path';
import { labelsIn, rampOf, seriesOf } from './series';

const rounded = (text: string) =>
  pathIn(text).map((point) => point.map((value) => Number(value.toFixed(2)) + 0));

it.each([
  ['a, b x2, -', ['a', 'b', 'b', '']],
  ['(a, b c) x2', ['a', 'b c', 'a', 'b c']],
  ['A11..A08', ['A11', 'A10', 'A09', 'A08']],
  ['8..11', ['8', '9', '10', '11']],
  ['1..61/20', ['1', '21', '41', '61']],
  ['A..B each 2', ['A', 'A', 'B', 'B']],
  ['1..4 & 2..5', ['1 2', '2 3', '3 4', '4 5']],
  ['same', ['same', 'same', 'same', 'same']],
])('expands the series %s', (text, values) => {
  expect(seriesOf('block', text, 4)).toEqual(values);
});

it('refuses a series that miscounts', () => {
  expect(() => seriesOf('first', '1..3', 4)).toThrow('first: 3 values, where 4 are needed');
  expect(() => seriesOf('first', '1..60/20', 4)).toThrow('steps of 20 from 1 miss 60');
});

it('expands lists and ramps', () => {
  expect(labelsIn('G-H J 9-10')).toEqual(['G', 'H', 'J', '9', '10']);
  expect(rampOf('6>9', 4)).toEqual([6, 7, 8, 9]);
  expect(rampOf('2 3*2 5', 4)).toEqual([2, 3, 3, 5]);
});

it('divides lines, arcs and polar steps', () => {
  expect(rounded('0,0 /1:3 8,0').join(' ')).toBe('0,0 2,0 8,0');
  expect(rounded('0,-10 /2~90 10,0').join(' ')).toBe('0,-10 7.07,-7.07 10,0');
  expect(rounded('about 0,5 10<0 /2 10<180').join(' ')).toBe('0,-5 10,5 0,15');
});

it('cuts any arc into equal chords that end at its end', () => {
  const arc = fc.tuple(
    fc.integer({ min: 1, max: 90 }),
    fc.integer({ min: 2, max: 12 }),
    fc.integer({ min: -270, max: 270 }).filter(Boolean),
  );
  fc.assert(
    fc.property(arc, ([x, parts, bendDeg]) => {
      const points = pathIn(`0,3 /${parts}~${bendDeg} ${x},-4`);
      expect(distance(points[parts], [x, -4])).toBeCloseTo(0);
      points
        .slice(1)
        .forEach((point, index) =>
          expect(distance(points[index], point)).toBeCloseTo(distance(points[0], points[1])),
        );
    }),
    { seed: 1 },
  );
});
