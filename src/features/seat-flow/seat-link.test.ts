import { expect, test } from '@jest/globals';
import { linkKeyOf, paramsOf, readLink, seatHref, type SeatLink } from './seat-link';

test('a link gives back all that was put in it', () => {
  const link: SeatLink = {
    venueId: 'test-hall',
    seat: 'スタンド Aブロック 3〜5列',
    layoutId: 'end',
    setup: { runway: true, centreStage: [-1.25, 4], backStage: null, trolley: false },
    viewer: { selfHeightCm: 148, frontHeightCm: 181, posture: 'standing', soleCm: 0 },
    optics: { power: 10.5, realFovDeg: 5.2 },
    pick: 'farthest',
    at: new Date('2027-08-15T05:00:00Z'),
    priceYen: 9800,
  };
  expect(readLink(paramsOf(link))).toEqual(link);
});

test('defaults stay out of the address', () => {
  expect(
    seatHref('/view', {
      venueId: 'test-hall',
      pick: 'typical',
      optics: { power: 1, realFovDeg: null },
      viewer: {},
    }),
  ).toEqual({
    pathname: '/view',
    params: { venue: 'test-hall' },
  });
});

test.each([
  ['venue', undefined],
  ['seat', ['A', 'B']],
  ['selfHeight', '99'],
  ['frontHeight', '170.5'],
  ['sole', '16'],
  ['magnification', '21'],
  ['magnification', '8x'],
  ['fov', '0'],
  ['posture', 'lying'],
  ['pick', 'best'],
  ['centreStage', '1'],
  ['backStage', '0_Infinity'],
  ['at', 'noon'],
  ['price', '-1'],
])('a link whose %s is %j is refused, by name', (name, value) => {
  expect(readLink({ venue: 'test-hall', [name]: value })).toEqual({
    badParam: expect.stringContaining(name),
  });
});

test('a link’s key ignores order and foreign parameters', () => {
  const key = linkKeyOf({ venue: 'test-hall', seat: 'A' });
  expect(linkKeyOf({ seat: 'A', utm_source: 'chat', venue: 'test-hall' })).toBe(key);
  expect(linkKeyOf({ venue: 'test-hall', seat: 'B' })).not.toBe(key);
});
