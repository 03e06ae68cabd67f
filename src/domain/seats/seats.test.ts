import { randomPlacesIn } from '../../../test/fixtures/random-places';
import { compiledVenue } from '../../../tools/compiled-venues';
import { DEFAULT_HEIGHTS, eyeAt } from '../sight/viewer';
import { placesOf, type Place } from '../venue/block';
import { isCleared, openHouse } from '../venue/house';
import type { Block } from '../venue/model';
import { PLAIN_SETUP } from '../venue/stage-setup';
import { keyOf } from './key';
import { areaLabelOf, labelOf } from './label';
import { pickSeats, queryOfPlace } from './pick';
import { selectSeats } from './select';
import type { SeatQuery } from './types';

const DOME = compiledVenue('tokyo-dome');
const [GAME, CONCERT] = DOME.layouts.map((layout) => openHouse(DOME, layout));
const seatsOf = (query: SeatQuery) => selectSeats(CONCERT, query)!;

const FLOOR_ROW: SeatQuery = { levels: ['arena'], blocks: ['B4'], rows: ['3'] };
const BALCONY_ROW: SeatQuery = { blocks: ['C40'], rows: ['2'] };

describe('selectSeats', () => {
  it('finds the floor only at a concert', () => {
    expect([GAME, CONCERT].map((house) => selectSeats(house, FLOOR_ROW)?.count)).toEqual([undefined, 12]);
  });

  it('folds run-on numbers round the end of the row, each chair once', () => {
    expect(seatsOf({ ...FLOOR_ROW, numbers: [[35, 60]] }).runs).toMatchObject([
      { column: 10, number: 35, count: 2 },
      { column: 0, number: 37, count: 10 },
    ]);
  });

  it('gives the whole row where its numbering is unknown', () => {
    expect(seatsOf({ ...BALCONY_ROW, numbers: [[170, 170]] }).runs).toEqual(seatsOf(BALCONY_ROW).runs);
  });

  it('gives back exactly the place that was tapped', () => {
    for (const place of randomPlacesIn(CONCERT, 300)) {
      const runs = seatsOf(queryOfPlace(place)).runs.map((run) => [
        run.block.id,
        run.rowIndex,
        run.column,
        run.count,
      ]);
      expect(runs).toEqual([[place.block.id, place.rowIndex, place.column, 1]]);
    }
  });
});

describe('pickSeats', () => {
  function distanceOf(place: Place): number {
    const eye = eyeAt(place, { ...DEFAULT_HEIGHTS, posture: 'standing', soleCm: 0 });
    return Math.hypot(...eye.map((value, axis) => value - CONCERT.target[axis]));
  }

  it.each(DOME.levels.map(({ id }) => id).filter((id) => seatsOf({ levels: [id] })))(
    'agrees with a look at every seat of %s',
    (level) => {
      const seats = seatsOf({ levels: [level] });
      const distances = seats.blocks.flatMap(placesOf).map(distanceOf);
      const { nearest, farthest } = pickSeats(CONCERT, seats);
      expect(distanceOf(nearest)).toBeCloseTo(Math.min(...distances), 6);
      expect(distanceOf(farthest)).toBeCloseTo(Math.max(...distances), 6);
    },
  );

  it('takes the middle of a range as typical', () => {
    const seats = seatsOf({ ...FLOOR_ROW, rows: ['3', '4', '5'], numbers: [[2, 8]] });
    expect(pickSeats(CONCERT, seats).typical).toMatchObject({ row: '4', number: 5 });
  });
});

describe('labels', () => {
  it('are cut to the seats that exist', () => {
    const seats = seatsOf({ blocks: ['D20'], rows: ['9', '10', '11'], numbers: [[100, 124]] });
    expect(labelOf(DOME, seats, 'ja')).toBe('2階 1塁側 D20ブロック 9〜10列 121〜124番');
    expect(labelOf(DOME, seats, 'en')).toBe('Level 2, 1B side, Block D20, Rows 9–10, Seats 121–124');
    expect(areaLabelOf(DOME, seats, 'ja')).toBe('2階 1塁側 D20ブロック');
  });

  it("never pass the model's own number off as a printed one", () => {
    expect(labelOf(DOME, seatsOf({ ...BALCONY_ROW, spots: [[3, 3]] }), 'ja')).toBe(
      'バルコニー 1塁側 C40ブロック 2列 推定位置 3',
    );
  });
});

describe('keyOf', () => {
  it('is equal for the same seats, however they were asked for', () => {
    const byNumber = seatsOf({ levels: ['2f'], sides: ['first'], rows: ['4'], numbers: [[121, 140]] });
    expect(keyOf(byNumber)).toBe(keyOf(seatsOf({ blocks: ['D20'], rows: ['4'] })));
  });

  it.each([FLOOR_ROW, BALCONY_ROW])('differs for two tickets that land on one place in %j', (row) => {
    const [first, second] = [15, 27].map((number) => keyOf(seatsOf({ ...row, numbers: [[number, number]] })));
    expect(first).not.toBe(second);
  });
});

it('lets no chair that a stage set-up takes out stand for a range, while any other is left', () => {
  const { centreStage } = CONCERT.layout.stage!.extras!;
  const house = openHouse(DOME, CONCERT.layout, { ...PLAIN_SETUP, runway: true, centreStage });
  const isPartlyCleared = (block: Block) =>
    new Set(placesOf(block).map((place) => isCleared(house, place))).size === 2;
  const blocks = [...house.cuts.keys()].filter(isPartlyCleared);
  expect(blocks.length).toBeGreaterThan(0);
  for (const block of blocks) {
    const picks = Object.values(pickSeats(house, seatsOf({ levels: ['arena'], blocks: [block.label] })));
    expect(picks.map((seat) => isCleared(house, seat))).toEqual([false, false, false]);
    const lost = placesOf(block).find((place) => isCleared(house, place))!;
    expect(pickSeats(house, seatsOf(queryOfPlace(lost))).typical).toMatchObject(lost);
  }
});
