import * as fc from 'fast-check';
import { mean, range } from 'remeda';
import { STANDING, tinyBlock, tinyHouse } from '../../../test/fixtures/tiny-house';
import { cross, distance, dot, move, onPlan, subtract, toRadians, unit, type Vec2 } from '../geometry/vector';
import { floorAt, placesOf, type Place } from '../venue/block';
import type { House } from '../venue/house';
import { bodyInViewOf } from './body-in-view';
import { hiddenPctOf } from './crowd';
import { BODY, eyeAt, headTopM, type Viewer } from './viewer';

const floor = tinyBlock({ origin: [-20, 0, 10], seats: 81, rowCount: 70 });
const floorHouse = tinyHouse({ blocks: [floor] });
const inRow = (row: number) => ({ block: floor, rowIndex: row - 1, column: 40 });

const CROWDS = [150, 170, 190].map((frontHeightCm) => ({ ...STANDING, frontHeightCm }));
const figuresAt = (house: House, place: Place, leanM: number) =>
  CROWDS.map((viewer) => Math.round(hiddenPctOf(house, place, viewer, leanM)));

describe('behind crowds of 150, 170 and 190 cm', () => {
  it.each([
    [1, [0, 0, 0], [0, 0, 0]],
    [2, [5, 39, 74], [0, 1, 47]],
    [5, [11, 67, 96], [2, 26, 85]],
    [10, [14, 73, 99], [7, 51, 96]],
    [20, [24, 91, 100], [12, 65, 99]],
    [40, [38, 99, 100], [21, 81, 100]],
    [70, [57, 100, 100], [29, 85, 100]],
  ])('floor row %i has %j hidden with the head still, and %j leaning', (row, still, leaning) => {
    expect(figuresAt(floorHouse, inRow(row), 0)).toEqual(still);
    expect(figuresAt(floorHouse, inRow(row), BODY.leanM)).toEqual(leaning);
  });

  it('a lean clears the view from a 0.4 m rake, 15° above the stage', () => {
    const floorY = 2.5 + 60 * Math.tan(toRadians(15)) - 1.488;
    const block = tinyBlock({ origin: [-10, floorY - 4, 51.5], rowCount: 11, rowDepth: 0.85, rowRise: 0.4 });
    const house = tinyHouse({ blocks: [block] });
    expect(figuresAt(house, { block, rowIndex: 10, column: 20 }, 0)).toEqual([0, 47, 82]);
    expect(figuresAt(house, { block, rowIndex: 10, column: 20 }, BODY.leanM)).toEqual([0, 0, 9]);
  });
});

it('shows less of a performer the deeper the seat is in the crowd', () => {
  const verdicts = [1, 5, 10, 70].map((row) => bodyInViewOf(floorHouse, inRow(row), STANDING).bodyInView);
  expect(verdicts).toEqual(['whole', 'waistUp', 'headOnly', 'glimpses']);
  expect(bodyInViewOf(floorHouse, inRow(70), CROWDS[2]).bodyInView).toBe('none');
});

/** Within 0.0002 of the normal distribution. */
const shareBelow = (z: number) => 1 / (1 + Math.exp(-1.5976 * z - 0.070566 * z ** 3));

/** Every ray against every person, with nothing pruned. */
function plainHiddenPct(house: House, place: Place, viewer: Viewer): number {
  const eye = eyeAt(place, viewer);
  const target = onPlan(house.target);
  const gaze = unit(subtract(target, onPlan(eye)));
  const side: Vec2 = [-gaze[1], gaze[0]];
  const crownM = headTopM(viewer.frontHeightCm, viewer.posture);
  const spreadM = headTopM(viewer.frontHeightCm + 6, viewer.posture) - crownM;
  const people = house.blocks
    .flatMap(placesOf)
    .map(floorAt)
    .filter((person) => dot(subtract(onPlan(person), onPlan(eye)), gaze) > 0.01)
    .filter((person) => dot(subtract(onPlan(person), target), gaze) < 0);

  function clearShare(from: Vec2, to: Vec2): number {
    const along = unit(subtract(to, from));
    let levels = range(0, 8).map(() => 1);
    for (const person of people) {
      const offset = subtract(onPlan(person), from);
      const missM = Math.abs(cross(along, offset));
      if (missM > 0.21) continue;
      const dropM = missM < 0.09 ? 0.115 * (1 - Math.sqrt(1 - (missM / 0.09) ** 2)) : 0.3;
      const share = dot(along, offset) / distance(from, to);
      levels = levels.map((chance, level) => {
        const rayY = eye[1] + (house.target[1] - 0.875 + level / 4 - eye[1]) * share;
        return chance * shareBelow((rayY - person[1] - crownM + dropM) / spreadM);
      });
    }
    return mean(levels) ?? 0;
  }

  const strips = range(0, 48).map((strip) => {
    const to = move(target, side, (strip - 23.5) / 3);
    return Math.max(...[-0.15, 0, 0.15].map((leanM) => clearShare(move(onPlan(eye), side, leanM), to)));
  });
  return 100 * (1 - (mean(strips) ?? 0));
}

describe('in stands at any angle', () => {
  const blocks = fc
    .record({
      origin: fc.tuple(fc.integer({ min: -8, max: 8 }), fc.nat(2), fc.integer({ min: 12, max: 35 })),
      facingDeg: fc.integer({ min: 70, max: 290 }),
      direction: fc.constantFrom(1, -1),
      rowRise: fc.constantFrom(0, 0.15, 0.4),
    })
    .map((given) => tinyBlock({ ...given, seats: 12, rowCount: 8, gaps: [[3, 4, 7]] }));
  const viewers = fc.record({
    selfHeightCm: fc.integer({ min: 130, max: 200 }),
    frontHeightCm: fc.integer({ min: 150, max: 200 }),
    posture: fc.constantFrom('seated', 'standing'),
    soleCm: fc.nat(15),
  });
  const seats = fc
    .tuple(fc.array(blocks, { minLength: 3, maxLength: 3 }), fc.nat(91))
    .map(([all, index]) => ({
      house: tinyHouse({ blocks: all }),
      place: placesOf(all[0])[index],
    }));

  it('agrees with testing every ray against every person', () => {
    const agrees = fc.property(seats, viewers, ({ house, place }, viewer) => {
      expect(hiddenPctOf(house, place, viewer, BODY.leanM)).toBeCloseTo(
        plainHiddenPct(house, place, viewer),
        0,
      );
    });
    fc.assert(agrees, { seed: 1, numRuns: 120 });
  });

  it('never hides less behind a taller crowd', () => {
    const rises = fc.property(seats, viewers, ({ house, place }, viewer) => {
      const taller = { ...viewer, frontHeightCm: viewer.frontHeightCm + 1 };
      expect(hiddenPctOf(house, place, taller, BODY.leanM)).toBeGreaterThanOrEqual(
        hiddenPctOf(house, place, viewer, BODY.leanM),
      );
    });
    fc.assert(rises, { seed: 1, numRuns: 200 });
  });
});
