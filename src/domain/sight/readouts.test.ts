import { SEATED, STANDING, tinyBlock, tinyHouse } from '../../../test/fixtures/tiny-house';
import type { Vec3 } from '../geometry/vector';
import type { Block } from '../venue/model';
import { PLAIN_SETUP } from '../venue/stage-setup';
import { readoutsOf } from './readouts';
import type { Viewer } from './viewer';

/** From the last row of the first block. */
function lookFrom(blocks: Block[], viewer: Viewer, target: Vec3 = [0, 2.5, 0], column = 0) {
  const place = { block: blocks[0], rowIndex: blocks[0].rowCount - 1, column };
  return readoutsOf(tinyHouse({ blocks, target }), place, viewer);
}

/** One seat in each row, the last at this height and distance. */
const file = (floorY: number, z: number, rowCount: number, rowDepth = 0.9, rowRise = 0) =>
  tinyBlock({
    origin: [0, floorY - (rowCount - 1) * rowRise, z - (rowCount - 1) * rowDepth],
    seats: 1,
    rowCount,
    rowDepth,
    rowRise,
  });

describe('row 12, seat 34 of a floor block', () => {
  const block = tinyBlock({ origin: [-12, 0, 18], seats: 40, rowCount: 12 });
  const read = (viewer: Partial<Viewer>) => lookFrom([block], { ...STANDING, ...viewer }, [0, 2.5, 0], 33);

  it('is 28.3 m from the stage, looking slightly up', () => {
    const { eye, distanceM, angleDeg } = read({});
    expect(eye).toEqual([4.5, 1.488, 27.9].map((metres) => expect.closeTo(metres, 6)));
    expect(distanceM).toBeCloseTo(28.278687, 5);
    expect(angleDeg).toBeCloseTo(-2.050863, 5);
  });

  it.each([
    [150, 18, 11.7],
    [170, 100, 66.3],
    [190, 100, 99.5],
  ])(
    'behind people of %i cm is %i%% blocked straight ahead and %d%% hidden',
    (frontHeightCm, blocked, hidden) => {
      const { blockedPct, hiddenPct } = read({ frontHeightCm });
      expect(blockedPct).toBeCloseTo(blocked, 4);
      expect(hiddenPct).toBeCloseTo(hidden, 0);
    },
  );

  it('gains from soles only when standing', () => {
    expect(read({ soleCm: 10 }).hiddenPct).toBeLessThan(read({}).hiddenPct - 10);
    expect(read({ posture: 'seated', soleCm: 10 })).toEqual(read({ posture: 'seated' }));
  });
});

describe('blocked straight ahead', () => {
  it.each<[string, Block, Viewer, number, number]>([
    ['a flat floor 5 m from the target', file(0, 5, 3), STANDING, 2.5, 58.288889],
    ['the second row, seated', file(0, 8, 2), SEATED, 2.5, 62.611111],
    ['a 0.4 m rake at 7°', file(5, 40, 3, 0.85, 0.4), SEATED, 1, 0],
    ['a 0.4 m rake at 15°', file(13.2, 50, 3, 0.85, 0.4), SEATED, 1, 43.088235],
    ['a 0.5 m rake at 25°, standing', file(29, 60, 3, 0.85, 0.5), STANDING, 2.5, 100],
    ['a child on a 0.6 m rake', file(6, 30, 3, 0.8, 0.6), { ...SEATED, selfHeightCm: 110 }, 1, 10.625],
    ['a tall viewer, by the second head', file(0, 20, 9), { ...STANDING, selfHeightCm: 190 }, 1.5, 26.127778],
  ])('matches the worked figure for %s', (_, block, viewer, targetY, expected) => {
    expect(lookFrom([block], viewer, [0, targetY, 0]).blockedPct).toBeCloseTo(expected, 5);
  });

  it('counts the block across an aisle', () => {
    expect(lookFrom([file(0, 18, 1), file(0, 15, 5)], STANDING).blockedPct).toBeCloseTo(63, 5);
  });

  it('counts the neighbour when the stage lies along the row', () => {
    const row = tinyBlock({ origin: [30, 0, 0], seats: 10 });
    expect(lookFrom([row], STANDING, [0, 2.5, 0], 5).blockedPct).toBe(100);
    expect(lookFrom([row], STANDING, [0, 2.5, 0], 0).nobodyAhead).toBe(true);
  });

  it('is not changed by the rows of a tier above or below', () => {
    const rake = { seats: 1, rowCount: 10, rowDepth: 0.85, rowRise: 0.4 };
    const lower = tinyBlock({ ...rake, origin: [0, 1, 45.3], rowDepth: 0.7 });
    const upper = tinyBlock({ ...rake, origin: [0, 19, 42], thicknessM: 1 });
    const tall = { ...SEATED, selfHeightCm: 202 };
    expect(lookFrom([lower, upper], tall)).toEqual(lookFrom([lower], tall));
    expect(lookFrom([upper, lower], tall)).toEqual(lookFrom([upper], tall));
    expect(lookFrom([upper, { ...lower, rowDepth: 0.3, originZ: 48 }], SEATED).blockedPct).toBe(100);
  });
});

describe('no one in front', () => {
  const clear = { blockedPct: 0, hiddenPct: 0, nobodyAhead: true };
  const own = file(0, 40, 1);
  const place = { block: own, rowIndex: 0, column: 0 };
  const ahead = tinyBlock({ origin: [-2, 0, 23], seats: 9, rowCount: 5 });

  it('holds in the front row, whoever stands beyond the target', () => {
    expect(lookFrom([own, file(1, -2, 3)], STANDING)).toMatchObject(clear);
  });

  it('holds behind a closed block', () => {
    const house = tinyHouse({ blocks: [own, ahead], layout: { closedBlockIds: [ahead.id] } });
    expect(readoutsOf(house, place, STANDING)).toMatchObject(clear);
  });

  it('holds once a small stage has taken the place of the chairs ahead', () => {
    const house = tinyHouse({ blocks: [own, ahead], setup: { ...PLAIN_SETUP, centreStage: [0, 25] } });
    expect(lookFrom([own, ahead], STANDING).nobodyAhead).toBe(false);
    expect(readoutsOf(house, place, STANDING)).toMatchObject(clear);
  });

  it('is not claimed for a view down an aisle through a crowd', () => {
    const beside = tinyBlock({ origin: [1, 0, 20], rowCount: 20 });
    expect(lookFrom([own, beside], STANDING)).toMatchObject({ blockedPct: 0, nobodyAhead: false });
  });
});
