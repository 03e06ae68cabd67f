import { readoutsOf } from '@/domain/sight/readouts';
import { openHouse } from '@/domain/venue/house';
import type { Block, Venue } from '@/domain/venue/model';
import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import { readFileSync } from 'node:fs';
import { failWrites } from '../../test/support/failing-writes';
import { HOSTILE_MEMO } from '../../test/support/hostile-text';
import { draftOf, EVERY_SEAT, HALL, launchStore, seatAt } from '../../test/support/test-hall';
import { openMemoryDatabase } from '../../tools/sqlite';
import type { Database } from './database';
import { ListFullError } from './saved-seat-store';
import { openSettingsStore } from './settings-store';
import { openUserDatabase } from './user-database';

const SEAT = seatAt('A', 10, 10);
const OTHER_SEAT = seatAt('B', 1, 1);

let user: Database;
let store: Awaited<ReturnType<typeof launchStore>>;

const relaunched = async (venues?: Venue[]) => (await launchStore(user, venues)).seats();
const setDay = (day: number) => jest.setSystemTime(Date.UTC(2027, 0, day));

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick'] });
  setDay(1);
  user = await openMemoryDatabase();
  store = await launchStore(user);
});

describe('saving', () => {
  test('a seat keeps its address, notes, viewer and figures to the next launch', async () => {
    const viewer = { selfHeightCm: 151, frontHeightCm: 188, posture: 'standing', soleCm: 7 } as const;
    const draft = draftOf(SEAT, { viewer, memo: HOSTILE_MEMO, priceYen: 12000 });
    await store.saveAll([draft]);

    const { distanceM, angleDeg, blockedPct } = readoutsOf(draft.house, draft.seats.runs[0], viewer);
    expect(await relaunched()).toEqual(store.seats());
    expect(store.seats()).toMatchObject([
      {
        venueId: 'test-hall',
        layoutId: 'end',
        blockId: HALL.blocks[0].id,
        row: '10',
        number: 10,
        memo: HOSTILE_MEMO,
        priceYen: 12000,
        viewer,
        distanceM,
        angleDeg,
        blockedPct,
      },
    ]);
  });

  test('a range is saved as a range, with no seat standing for it', async () => {
    await store.saveAll([draftOf({ blocks: ['B'], rows: ['2', '3', '4'] })]);

    const [range] = await relaunched();
    expect(range).toMatchObject({ seatCount: 30, blockId: null, row: null, number: null });
    expect(range.names.seat.ja).toContain('2〜4列');
    expect(range.readouts).toHaveLength(3);
  });

  test('the same seat, however it is written, updates its entry', async () => {
    const [id] = await store.saveAll([draftOf(SEAT, { memo: 'old', priceYen: 9000 })]);
    setDay(2);
    await store.saveAll([draftOf({ ...SEAT, levels: ['stand'] }, { memo: 'new' })]);

    expect(await relaunched()).toMatchObject([
      {
        id,
        memo: 'new',
        priceYen: 9000,
        createdAt: '2027-01-01T00:00:00.000Z',
        updatedAt: '2027-01-02T00:00:00.000Z',
      },
    ]);
  });

  test('the same seat in another layout is another entry', async () => {
    await store.saveAll([draftOf(SEAT), draftOf(SEAT, { house: openHouse(HALL, HALL.layouts[1]) })]);
    expect(await relaunched()).toMatchObject([{ layoutId: 'end' }, { layoutId: 'centre' }]);
  });

  test('a double tap saves once', async () => {
    const [first, second] = await Promise.all([
      store.saveAll([draftOf(SEAT)]),
      store.saveAll([draftOf(SEAT)]),
    ]);
    expect(second).toEqual(first);
    expect(await relaunched()).toHaveLength(1);
  });

  test('a full list refuses the 201st seat, but still updates one that it has', async () => {
    await store.saveAll(EVERY_SEAT.map((query) => draftOf(query)));
    await expect(store.saveAll([draftOf({ blocks: ['A'] })])).rejects.toThrow(ListFullError);
    await store.saveAll([draftOf(EVERY_SEAT[0], { memo: 'still room' })]);

    const seats = await relaunched();
    expect(seats).toHaveLength(200);
    expect(seats[0].memo).toBe('still room');
  });

  test('a memo of 101 characters is refused', async () => {
    await expect(store.saveAll([draftOf(SEAT, { memo: '😀'.repeat(101) })])).rejects.toThrow('memo');
  });

  test('a write that fails midway changes nothing, and can be tried again', async () => {
    await store.saveAll([draftOf(SEAT, { memo: 'old' })]);
    const before = store.seats();
    const drafts = [draftOf(SEAT, { memo: 'new' }), draftOf(OTHER_SEAT)];
    const mend = failWrites(user, 1);

    await expect(store.saveAll(drafts)).rejects.toThrow('full');
    expect(store.seats()).toEqual(before);
    expect(await relaunched()).toEqual(before);

    mend();
    await store.saveAll(drafts);
    expect(await relaunched()).toMatchObject([{ memo: 'new' }, { memo: '' }]);
  });
});

describe('undoing a deletion', () => {
  test('brings the entry back as it was', async () => {
    await store.saveAll([draftOf(SEAT, { memo: 'keep me' })]);
    const [seat] = store.seats();
    await store.remove(seat.id);
    expect(await relaunched()).toEqual([]);

    await store.restore(seat);
    expect(await relaunched()).toEqual([seat]);
  });

  test('leaves a newer save of that seat alone', async () => {
    await store.saveAll([draftOf(SEAT, { memo: 'old' })]);
    const [seat] = store.seats();
    await store.remove(seat.id);
    await store.saveAll([draftOf(SEAT, { memo: 'new' })]);
    await store.restore(seat);

    expect(await relaunched()).toMatchObject([{ memo: 'new' }]);
  });
});

describe('new venue data', () => {
  const [blockA, blockB] = HALL.blocks;
  const revised = (change: Partial<Venue>) => [{ ...HALL, dataVersion: 2, ...change }];
  const withBlockA = (change: Partial<Block>) => revised({ blocks: [{ ...blockA, ...change }, blockB] });
  const raised = withBlockA({ originY: blockA.originY + 10 });

  beforeEach(async () => {
    await store.saveAll([draftOf(SEAT, { memo: 'mine' })]);
    setDay(9);
  });

  test.each([
    ['venue', []],
    ['layout', revised({ layouts: [HALL.layouts[1]] })],
    ['block', revised({ blocks: [blockB] })],
    ['row', withBlockA({ rowCount: 9, rowLabels: blockA.rowLabels.slice(0, 9) })],
    ['number', withBlockA({ seatsPerRow: blockA.seatsPerRow.map(() => 9) })],
  ])('without its %s marks the seat as changed, and data that restores it revives it', async (_, venues) => {
    const [seat] = store.seats();
    expect(await relaunched(venues)).toMatchObject([{ missing: true, memo: 'mine', names: seat.names }]);
    expect(await relaunched(revised({ dataVersion: 3 }))).toEqual([{ ...seat, dataVersion: 3 }]);
  });

  test('that moves the block recomputes the figures, and leaves the dates', async () => {
    const [before] = store.seats();
    const [after] = await relaunched(raised);

    const { house, seats, viewer } = draftOf(SEAT, { house: openHouse(raised[0], { ...HALL.layouts[0] }) });
    expect(after.distanceM).toBe(readoutsOf(house, seats.runs[0], viewer).distanceM);
    expect(after.angleDeg).toBeGreaterThan(before.angleDeg + 10);
    expect(after).toMatchObject({ missing: false, updatedAt: before.updatedAt });
  });

  test('is applied to every entry or to none', async () => {
    await store.saveAll([draftOf(OTHER_SEAT)]);
    failWrites(user, 1);

    await expect(relaunched(raised)).rejects.toThrow('full');
    expect(await relaunched()).toEqual(store.seats());
  });

  test('that makes two entries mean the same seats keeps both', async () => {
    await store.saveAll([
      draftOf({ blocks: ['A'] }, { memo: 'one' }),
      draftOf({ blocks: ['A', 'B'] }, { memo: 'two' }),
    ]);
    const seats = await relaunched(revised({ blocks: [blockA] }));

    expect(seats.slice(1)).toMatchObject([
      { memo: 'one', seatCount: 100 },
      { memo: 'two', seatCount: 100 },
    ]);
  });
});

describe('an entry that cannot be read', () => {
  test('stays listed as changed, and what it stored is not overwritten', async () => {
    const [id] = await store.saveAll([draftOf(SEAT), draftOf(OTHER_SEAT)]);
    await user.runAsync('UPDATE saved_seats SET query = ? WHERE id = ?', ['{"rows":10}', id]);
    const later = await launchStore(user, [{ ...HALL, dataVersion: 2 }]);
    await later.annotate(id, { memo: 'still mine', priceYen: null });

    expect(later.seats()).toMatchObject([{ missing: true, memo: 'still mine' }, { missing: false }]);
    expect(await user.getAllAsync('SELECT query FROM saved_seats WHERE id = ?', [id])).toEqual([
      { query: '{"rows":10}' },
    ]);
  });

  test('is described anew where only its cached figures are lost', async () => {
    await store.saveAll([draftOf(SEAT)]);
    await user.execAsync(`UPDATE saved_seats SET readouts = '['`);
    expect(await relaunched()).toEqual(store.seats());
  });
});

test('a user database of the first format still opens, with all that it holds', async () => {
  const first = await openMemoryDatabase(readFileSync('test/fixtures/user-format-1.db'));
  const settings = await openSettingsStore(await openUserDatabase(first));
  const { seats } = await launchStore(first, [{ ...HALL, dataVersion: 2 }]);

  expect(settings.current()).toMatchObject({ selfHeightCm: 152, language: 'ja', binoculars: { power: 10 } });
  expect(seats()).toMatchObject([
    {
      missing: false,
      layoutId: 'end',
      row: '3',
      number: 5,
      memo: '初日 👨‍👩‍👧‍👦',
      priceYen: 9800,
      viewer: { soleCm: 5 },
    },
    { missing: false, layoutId: 'centre', seatCount: 30, memo: '', priceYen: null },
  ]);
  expect(seats()[0].setup.runway).toBe(true);
});
