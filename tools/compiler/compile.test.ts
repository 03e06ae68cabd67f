import { readFileSync } from 'node:fs';
import * as fc from 'fast-check';
import { parse, stringify } from 'yaml';
import { contains } from '@/domain/geometry/polygon';
import { onPlan } from '@/domain/geometry/vector';
import { floorAt, placesOf } from '@/domain/venue/block';
import type { Venue } from '@/domain/venue/model';
import { auditOf, fingerprintOf } from './audit';
import { compileVenue } from './compile';

const HALL = parse(readFileSync('test/fixtures/test-hall.yaml', 'utf8'));

/** The test hall, with changes to its one stand and to the rest. */
const hallWith = (stand: object, rest: object = {}) =>
  compileVenue('hall', stringify({ ...HALL, stands: [{ ...HALL.stands[0], ...stand }], ...rest }));

function seatOf(venue: Venue, label: string, row: string, number: number) {
  const place = venue.blocks
    .flatMap(placesOf)
    .find(
      ({ block, rowIndex, column }) =>
        block.label === label &&
        block.rowLabels[rowIndex] === row &&
        block.firstNumbers[rowIndex] + column === number,
    );
  return place && floorAt(place).map((value) => Number(value.toFixed(2)) + 0);
}

describe('a stand', () => {
  it('sets its seats between its aisles, rising away from the floor', () => {
    const hall = hallWith({});
    expect(hall.blocks.map(({ id }) => id)).toEqual(['stand.A.r1.n1', 'stand.B.r1.n1']);
    expect(seatOf(hall, 'A', '1', 1)).toEqual([-5.25, 1, 10.4]);
    expect(seatOf(hall, 'B', '10', 10)).toEqual([5.25, 3.7, 17.6]);
  });

  it('numbers against its edge, and runs on from bay to bay', () => {
    const hall = hallWith({ numbering: 'against', first: '+' });
    expect(seatOf(hall, 'B', '1', 1)).toEqual([5.25, 1, 10.4]);
    expect(seatOf(hall, 'A', '1', 20)).toEqual([-5.25, 1, 10.4]);
  });

  it('mirrors both places and numbers in a copy', () => {
    const hall = hallWith({ edge: '-6,-10 0,-10', block: 'A', copies: [{ flip: 'x', mirror: 21 }] });
    expect(seatOf(hall, 'A', '1', 2)).toEqual([-4.75, 1, 10.4]);
    expect(seatOf(hall, 'A', '1', 19)).toEqual([4.75, 1, 10.4]);
  });

  it('leaves a hole for omitted seats, but realigns a shortened row', () => {
    const hall = hallWith({ omit: { 'A/2': '1 4-6' }, numbers: { 3: '1-2' } });
    expect(seatOf(hall, 'A', '2', 5)).toBeUndefined();
    expect(seatOf(hall, 'B', '2', 5)).toBeDefined();
    expect(seatOf(hall, 'A', '2', 7)).toEqual([-2.25, 1.3, 11.2]);
    expect(seatOf(hall, 'A', '3', 1)).toEqual([-3.25, 1.6, 12]);
  });

  it('omits seats from tagged bays before it adds to their numbers', () => {
    const hall = hallWith({ tag: '-, portal', add: '0, 20', omit: { 'portal/2': '4-6' } });
    expect(seatOf(hall, 'A', '2', 5)).toBeDefined();
    expect(seatOf(hall, 'B', '2', 25)).toBeUndefined();
    expect(seatOf(hall, 'B', '2', 27)).toBeDefined();
  });

  it('starts a band behind the walkway and a step above the band before', () => {
    const hall = hallWith({
      bands: [
        { rows: '1-2', walkway: 2 },
        { rows: '3-4', rise: 0.5 },
      ],
    });
    expect(seatOf(hall, 'A', '3', 1)).toEqual([-5.25, 1.8, 14]);
  });

  it('keeps every seat on its own deck and clear of the others, however it curves', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 15, max: 60 }),
        fc.integer({ min: -60, max: 0 }),
        fc.integer({ min: 2, max: 4 }),
        (radiusM, fromDeg, bays) => {
          const edge = `${radiusM}<${fromDeg} /${bays} ${radiusM}<${fromDeg + 50}`;
          const hall = hallWith({ edge, block: `1..${bays}`, rows: '1-4', seats: 'fit' });
          const strays = hall.blocks
            .flatMap(placesOf)
            .filter((place) => !contains(place.block.deck.outline, onPlan(floorAt(place))));
          expect(strays).toEqual([]);
          expect(auditOf(hall).filter((line) => !line.includes('published'))).toEqual([]);
        },
      ),
      { seed: 2, numRuns: 20 },
    );
  });
});

describe('a floor', () => {
  const floor = { level: 'stand', front: '0,7', bands: ['C1..C9'], rows: 30, seats: 8 };
  const loose = hallWith({}, { layouts: [{ ...HALL.layouts[0], floor }] }).blocks.filter(
    (block) => block.floorPlace,
  );

  it('drops the blocks and rows that the hall has no room for', () => {
    expect(loose.map(({ label }) => label)).toEqual(['C3', 'C4', 'C5', 'C6', 'C7']);
    expect(loose[2].rowCount).toBe(19);
  });
});

it.each([
  [{ seats: '10, 30' }, {}, 'hall: stand "stand": block B (bay 2): row 1 has 30 seats in 6.0 m'],
  [{ level: 'attic' }, {}, `hall: stand "stand": block A (bay 1): "attic" is not among the venue's levels`],
  [{ block: 'A..C' }, {}, 'block: 3 values, where 2 are needed'],
  [{ lastRow: 12 }, {}, 'there is no row 12'],
  [{ block: 'A' }, {}, 'both have row 10, seat 1'],
  [{ hieght: 2 }, {}, 'stands[0] has an unknown key: hieght'],
  [{ layouts: 'opera' }, {}, `"opera" is not among the venue's layouts`],
  [
    {},
    { ticket: { ...HALL.ticket, renumbered: { event: '祭 | the fair', levels: 'attic' } } },
    'ticket.renumbered names the unknown level "attic"',
  ],
  [
    {},
    { anchors: [{ level: 'stand', seats: { 'A r1 n1': '0,-10' } }] },
    'anchor stand A r1 n1 is 5.3 m from 0,-10',
  ],
])('names the fault in %j %j', (stand, rest, message) => {
  expect(() => hallWith(stand, rest)).toThrow(message);
});

describe('the audit', () => {
  const solid = { name: 'thing', colour: '#888888' };
  const roof = {
    shape: 'flat',
    pattern: 'panels',
    eave: 5,
    apex: 5,
    colour: '#888888',
    lineColour: '#888888',
  };
  const field = {
    fence: '-9,-19 9,-19',
    fenceHeight: 1,
    fenceColour: '#888888',
    infield: 'dirt',
    grass: '#888888',
    dirt: '#888888',
    homeDugout: 'first',
    teamColour: '#888888',
  };

  it('passes the test hall', () => expect(auditOf(hallWith({}))).toEqual([]));

  it.each([
    ['overlaps', { stands: [HALL.stands[0], { ...HALL.stands[0], block: 'C..D' }] }],
    ['a pillar solid', { solids: [{ ...solid, kind: 'pillar', at: '-5.25,-10.4', top: 9 }] }],
    [
      'a canopy solid',
      { solids: [{ ...solid, kind: 'canopy', along: '-6,-10 6,-10', depth: 9, bottom: 5, top: 6 }] },
    ],
    ['touches the roof', { building: { ...HALL.building, roof } }],
    ['field of play', { field, layouts: [{ id: 'end', type: 'baseball' }] }],
    ['against 230 published', { published: { seats: 230, layout: 'end' } }],
  ])('finds "%s"', (words, rest) => {
    expect(auditOf(hallWith({}, rest)).join()).toContain(words);
  });
});

it('changes the fingerprint when a block moves, and not when a name does', () => {
  const fingerprint = fingerprintOf(hallWith({}));
  expect(fingerprintOf(hallWith({ height: 1.1 }))).not.toBe(fingerprint);
  expect(fingerprintOf(hallWith({}, { aliases: ['ホール'] }))).toBe(fingerprint);
});
