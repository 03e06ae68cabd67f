import { DEFAULT_SETTINGS } from '@/domain/saved/settings';
import { expect, test } from '@jest/globals';
import { failWrites } from '../../test/support/failing-writes';
import { openMemoryDatabase } from '../../tools/sqlite';
import type { Database } from './database';
import { openSettingsStore } from './settings-store';
import { openUserDatabase } from './user-database';

const launch = async (database: Database) => openSettingsStore(await openUserDatabase(database));

test('a fresh install has heights of 160 and 170 cm, and has not seen the disclaimer', async () => {
  const settings = await launch(await openMemoryDatabase());
  expect(settings.current()).toMatchObject({ selfHeightCm: 160, frontHeightCm: 170, disclaimerSeen: false });
});

test('changes last to the next launch, false and null among them', async () => {
  const database = await openMemoryDatabase();
  const settings = await launch(database);
  const binoculars = { power: 10, realFovDeg: 5.5 };
  void settings.update({ selfHeightCm: 152, shareAreaOnly: true, lastVenueId: 'hall', binoculars });
  await settings.update({ shareAreaOnly: false, lastVenueId: null });

  expect((await launch(database)).current()).toEqual({ ...DEFAULT_SETTINGS, selfHeightCm: 152, binoculars });
});

test.each([99, 221, 160.5, NaN])('a height of %s is refused', async (selfHeightCm) => {
  const settings = await launch(await openMemoryDatabase());
  await expect(settings.update({ selfHeightCm })).rejects.toThrow('selfHeightCm');
  expect(settings.current()).toEqual(DEFAULT_SETTINGS);
});

test('an unreadable setting takes its default and leaves the others', async () => {
  const database = await openMemoryDatabase();
  await (await launch(database)).update({ language: 'ja' });
  await database.execAsync(
    `INSERT INTO settings VALUES ('selfHeightCm', '{'), ('posture', '"lying"'), ('x', '1')`,
  );

  expect((await launch(database)).current()).toEqual({ ...DEFAULT_SETTINGS, language: 'ja' });
});

test('a change that fails midway is reported, and none of it is stored', async () => {
  const database = await openMemoryDatabase();
  const settings = await launch(database);
  failWrites(database, 1);

  await expect(settings.update({ selfHeightCm: 150, frontHeightCm: 180 })).rejects.toThrow('full');
  expect((await launch(database)).current()).toEqual(DEFAULT_SETTINGS);
});
