import { box, SEATED, STAGE, STANDING, tinyBlock, tinyHouse } from '../../../test/fixtures/tiny-house';
import type { Vec3 } from '../geometry/vector';
import type { Ballfield, Block, Screen } from '../venue/model';
import { PLAIN_SETUP } from '../venue/stage-setup';
import { answersOf } from './answers';

type Options = Parameters<typeof tinyHouse>[0];

function answersIn(
  block: Block,
  options: Options = {},
  { rowIndex = 0, column = 0, viewer = STANDING } = {},
) {
  const house = tinyHouse({ ...options, blocks: [block, ...(options.blocks ?? [])] });
  return answersOf(house, { block, rowIndex, column }, viewer);
}
const seatAt = (...origin: Vec3) => tinyBlock({ origin, seats: 1 });

const SCREEN: Screen = { centre: [0, 12, -5], facingDeg: 0, widthM: 10, heightM: 10 };
const FIELD: Ballfield = {
  fence: [
    [-60, -60],
    [0, -90],
    [60, -60],
  ],
  infield: 'dirt',
  grassColour: '#008000',
  dirtColour: '#804000',
  homeDugout: 'third',
  teamColour: '#000080',
};
const GAME: Options = { field: FIELD, target: [0, 1, 0], layout: { type: 'baseball', stage: null } };

it('suggests stabilised binoculars from 10×', () => {
  expect(answersIn(seatAt(0, 0, 95))).toMatchObject({ recommendedPower: 8, stabilised: false });
  expect(answersIn(seatAt(60, 0, 95))).toMatchObject({ recommendedPower: 10, stabilised: true });
});

it('gives the closest point of each stage and of the trolley, nearest first', () => {
  const setup = { runway: true, centreStage: [0, 25], backStage: [0, 60], trolley: true } as const;
  const { approaches } = answersIn(seatAt(16, 0, 50), { setup });
  expect(approaches.map(({ kind, point }) => [kind, ...point.map((metres) => +metres.toFixed(1))])).toEqual([
    ['trolley', 20, 3.5, 50],
    ['backStage', 4, 2.5, 56],
    ['centreStage', 4, 2.5, 29],
    ['runway', 1, 2.5, 25],
    ['mainStage', 10, 2.5, 5],
  ]);
  expect(approaches[0].distanceM).toBeCloseTo(Math.hypot(4, 3.5 - 1.488));
});

describe('obstacles', () => {
  const seat = seatAt(0, 0, 50);

  it('puts each hidden point down to the nearest thing in the way', () => {
    const solids = [box('tower', [0, 0, 40], [5, 10, 42]), box('wall', [-20, 0, 20], [20, 10, 21])];
    expect(answersIn(seat, { solids }).obstacles).toEqual(
      expect.arrayContaining([
        { kind: 'tower', subject: 'stage', hiddenPct: expect.closeTo(50, -1) },
        { kind: 'wall', subject: 'stage', hiddenPct: expect.closeTo(50, -1) },
      ]),
    );
  });

  it('lets neither the stage nor a screen hide itself', () => {
    const solids = [box('stage', [-10, 0, -5], [10, 3, 5]), box('screen', [-5, 7, -5.5], [5, 17, -4.5])];
    expect(answersIn(seat, { solids, layout: { screens: [SCREEN] } }).obstacles).toEqual([]);
  });

  it('counts a wing only where it hides what the front of the house can see', () => {
    const solids = [box('wing', [6, 1.5, -5], [10, 12, 1]), box('backdrop', [-10, 1.5, -3.5], [6, 12, -3])];
    expect(answersIn(seat, { solids }).obstacles).toEqual([]);
    // Of 144 m² in play, 64 lie upstage of the wing's face.
    expect(answersIn(seatAt(50, 0, 1), { solids }).obstacles).toEqual([
      { kind: 'wing', subject: 'stage', hiddenPct: (100 * 64) / 144 },
    ]);
  });

  it('sees nothing from a closed seat that the set is built over', () => {
    const solids = [box('wing', [-1, 0, 49], [1, 9, 51])];
    expect(answersIn(seat, { solids }).obstacles).toEqual([
      { kind: 'wing', subject: 'stage', hiddenPct: 100 },
    ]);
  });

  it.each(['net', 'glass'] as const)('sees through %s, and says so', (kind) => {
    const solids = [box(kind, [-20, 0, 40], [20, 10, 40.1])];
    expect(answersIn(seat, { solids })).toMatchObject({ obstacles: [], throughNet: true });
    expect(answersIn(seatAt(0, 15, 50), { solids }).throughNet).toBe(false);
  });

  it('finds the top half of the screen cut off by the deck above', () => {
    // The lip is 3.4 m up and 10 m ahead, which is on the line from the eye to the screen's middle.
    const above = tinyBlock({ origin: [-10, 4.4, 40.45], rowCount: 15, rowRise: 0.4, thicknessM: 1 });
    expect(answersIn(seat, { blocks: [above], layout: { screens: [SCREEN] } })).toMatchObject({
      obstacles: [{ kind: 'deckAbove', subject: 'screen', hiddenPct: 50 }],
      covered: true,
    });
  });

  it('finds the main stage hidden from a chair just behind a small one', () => {
    const setup = { ...PLAIN_SETUP, backStage: [0, 44] } as const;
    expect(answersIn(seat, { setup }, { viewer: SEATED }).obstacles).toEqual([
      { kind: 'platform', subject: 'stage', hiddenPct: 100 },
    ]);
  });

  it('says when the seat is behind the screen', () => {
    const layout = { screens: [SCREEN] };
    expect(answersIn(seatAt(30, 0, -10), { layout }).screenFacesAway).toBe(true);
    expect(answersIn(seatAt(30, 0, 0), { layout }).screenFacesAway).toBe(false);
  });

  it('finds less of the field behind the outfield fence as the seat rises', () => {
    const solids = [box('fence', [-60, 0, -91], [60, 4, -90.5])];
    const [low, high] = [3, 12].map((y) => answersIn(seatAt(0, y, -97), { ...GAME, solids }).obstacles);
    // From the low seat the fence's shadow ends at z = −50.5, which leaves 2,550 of 5,400 m² in view.
    expect(low).toEqual([{ kind: 'fence', subject: 'field', hiddenPct: expect.closeTo(53, -1) }]);
    expect(high).toEqual([]);
  });
});

describe('the body in view', () => {
  const seat = seatAt(0, 0, 50);

  it('is obstructed by a tower that hides little else of the stage', () => {
    expect(answersIn(seat, { solids: [box('tower', [-0.6, 0, 20], [0.6, 15, 22])] })).toMatchObject({
      bodyInView: 'obstructed',
      targetHiddenBy: 'tower',
      obstacles: [{ kind: 'tower', hiddenPct: 10 }],
    });
  });

  it('is whole past a pole that a lean clears, and through a rail', () => {
    const solids = [box('pole', [-0.05, 0, 45], [0.05, 9, 45.1]), box('rail', [-9, 0, 48], [9, 2, 48.1])];
    expect(answersIn(seat, { solids })).toMatchObject({
      bodyInView: 'whole',
      targetHiddenBy: null,
      throughNet: false,
    });
  });

  it('is cut off by a low wall', () => {
    // The line over the wall, halfway along, lands 0.6 m above the deck.
    expect(answersIn(seat, { solids: [box('wall', [-9, 0, 24.9], [9, 1.8, 25])] }).bodyInView).toBe(
      'waistUp',
    );
  });
});

describe('position', () => {
  it('measures the angle off the axis of an end stage only', () => {
    const angles = [seatAt(0, 0, 30), seatAt(-30, 0, 30), seatAt(30, 0, -30)].map(
      (seat) => answersIn(seat).offAxisDeg,
    );
    expect(angles).toEqual([0, 45, 135].map((degrees) => expect.closeTo(degrees)));
    expect(
      answersIn(seatAt(0, 0, 30), { layout: { stage: { ...STAGE, inTheRound: true } } }).offAxisDeg,
    ).toBeNull();
  });

  it('counts rows through the blocks of its own tier, across a walkway', () => {
    const front = tinyBlock({ origin: [-10, 1, 30], rowCount: 10, rowRise: 0.3 });
    const middle = tinyBlock({ origin: [-10, 4, 39], rowCount: 5, rowRise: 0.3 });
    const rear = tinyBlock({ origin: [-10, 6, 45.5], rowCount: 5, rowRise: 0.3 });
    const options = { blocks: [front, middle] };
    expect(answersIn(rear, options, { rowIndex: 2 })).toMatchObject({ rowFromFront: 18, floorHeightM: 6.6 });
    expect(answersIn({ ...rear, floor: 'upper' }, options, { rowIndex: 2 }).rowFromFront).toBe(3);
  });

  it('counts on past a tunnel’s mouth', () => {
    const front = tinyBlock({ origin: [-10, 1, 30], rowCount: 10, rowRise: 0.3 });
    const overTunnel = tinyBlock({ origin: [-10, 6, 45], rowCount: 5, rowRise: 0.3 });
    expect(answersIn(overTunnel, { blocks: [front] }).rowFromFront).toBe(11);
  });

  it.each([
    ['from a front that is cut on a slant', [3, 6, 9, 12], [4, 3, 1]],
    ['every row at the side of a fan', [9, 10, 11, 12], [4, 4, 4]],
  ])('counts %s', (_, seatsPerRow, expected) => {
    const block = tinyBlock({ origin: [0, 1, 30], seats: 12, rowCount: 4, rowRise: 0.3, seatsPerRow });
    expect([0, 4, 11].map((column) => answersIn(block, {}, { rowIndex: 3, column }).rowFromFront)).toEqual(
      expected,
    );
  });

  it('counts floor rows through the bands ahead, but from the stage where it is central', () => {
    const floorPlace = { rowsBefore: 30, seatsBefore: 0, seatsAcross: 41, numberedThrough: false };
    expect(answersIn(tinyBlock({ origin: [0, 0, 50], floorPlace })).rowFromFront).toBe(31);
    const ringside = tinyBlock({ origin: [-10, 0, 8], rowCount: 6, floorPlace });
    const inTheRound: Options = { layout: { type: 'concertCenter' } };
    expect(answersIn(ringside, inTheRound).rowFromFront).toBe(1);
    const corner = tinyBlock({ origin: [12, 0, 15.2], floorPlace });
    expect(answersIn(corner, { ...inTheRound, blocks: [ringside] }).rowFromFront).toBe(7);
  });

  it('counts the seats to the nearer aisle or portal', () => {
    const block = tinyBlock({ origin: [0, 0, 30], seats: 20, gaps: [[0, 12, 15]] });
    const counts = [0, 4, 9, 11, 17].map((column) => answersIn(block, {}, { column }).seatsToAisle);
    expect(counts).toEqual([0, 4, 2, 0, 1]);
  });

  it('marks a seat in a closed block as restricted', () => {
    const seat = seatAt(30, 0, 0);
    expect(answersIn(seat, { layout: { closedBlockIds: [seat.id] } }).restricted).toBe(true);
    expect(answersIn(seat).restricted).toBe(false);
  });

  it('takes sides from the cheering section, then from the dugouts, and only at a game', () => {
    const thirdBase = seatAt(-40, 0, 0);
    expect(answersIn(thirdBase, GAME).supporters).toBe('home');
    expect(answersIn(seatAt(40, 0, 0), GAME).supporters).toBe('visitor');
    expect(answersIn(seatAt(2, 0, 25), GAME).supporters).toBeNull();
    expect(answersIn({ ...thirdBase, supporters: 'visitor' }, GAME).supporters).toBe('visitor');
    expect(answersIn({ ...thirdBase, supporters: 'visitor' }, { field: FIELD }).supporters).toBeNull();
  });
});
