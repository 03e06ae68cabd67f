import { beforeAll, expect, test } from '@jest/globals';
import { draftOf, launchStore, seatAt } from '../../../test/support/test-hall';
import { openMemoryDatabase } from '../../../tools/sqlite';
import { arrangeSeats, savedVenuesOf, type SortKey } from './arrange';
import type { Figures, SavedSeat } from './types';

let saved: SavedSeat;

beforeAll(async () => {
  const store = await launchStore(await openMemoryDatabase());
  await store.saveAll([draftOf(seatAt('A', 1, 1))]);
  [saved] = store.seats();
});

const entry = (id: string, figures: Partial<Figures>[], rest: Partial<SavedSeat> = {}): SavedSeat => ({
  ...saved,
  id,
  readouts: figures.map((own) => ({ ...saved.readouts[0], ...own })),
  ...rest,
});

const bothWays = (seats: SavedSeat[], key: SortKey) =>
  (['asc', 'desc'] as const).map((direction) =>
    arrangeSeats(seats, { key, direction }, null)
      .map(({ id }) => id)
      .join(' '),
  );

test('a range sorts by its lower end, then by its upper', () => {
  const seats = [
    entry('100', [{ distanceM: 100 }]),
    entry('60–90', [{ distanceM: 80 }, { distanceM: 60 }, { distanceM: 90 }]),
    entry('60', [{ distanceM: 60 }]),
    entry('70', [{ distanceM: 70 }]),
  ];
  expect(bothWays(seats, 'distance')).toEqual(['60 60–90 70 100', '100 70 60–90 60']);
});

test('looking up sorts below looking down', () => {
  const seats = [entry('down', [{ angleDeg: 2 }]), entry('up', [{ angleDeg: -5 }])];
  expect(bothWays(seats, 'angle')).toEqual(['up down', 'down up']);
});

test('blocking sorts by the share hidden as printed, then by the share straight ahead', () => {
  const seats = [
    entry('a', [{ hiddenPct: 66.9, blockedPct: 100 }]),
    entry('b', [{ hiddenPct: 67.2, blockedPct: 40 }]),
    entry('c', [{ hiddenPct: 12, blockedPct: 100 }]),
  ];
  expect(bothWays(seats, 'blocked')).toEqual(['c b a', 'a b c']);
});

test('seats with no price, and then changed seats, come last in both directions', () => {
  const seats = [
    entry('changed', [{}], { priceYen: 5000, missing: true }),
    entry('none', [{}]),
    entry('dear', [{}], { priceYen: 9000 }),
    entry('free', [{}], { priceYen: 0 }),
  ];
  expect(bothWays(seats, 'price')).toEqual(['free dear none changed', 'dear free none changed']);
});

test('the filter offers each venue with its count, and keeps only that venue', () => {
  const seats = ['dome', 'hall', 'dome'].map((venueId, index) => entry(String(index), [{}], { venueId }));
  expect(savedVenuesOf(seats)).toMatchObject([
    { id: 'dome', count: 2 },
    { id: 'hall', count: 1 },
  ]);
  expect(arrangeSeats(seats, { key: 'saved', direction: 'asc' }, 'hall')).toEqual([seats[1]]);
});
