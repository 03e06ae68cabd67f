import { expect, jest, test } from '@jest/globals';
import { openMemoryDatabase } from '../../tools/sqlite';
import { MIGRATIONS } from './migrations';
import { openSettingsStore } from './settings-store';
import { openUserDatabase } from './user-database';

const PAGE_BYTES = 4096;

async function fileAfter(sql: string) {
  const database = await openMemoryDatabase();
  await openUserDatabase(database);
  await database.execAsync(sql);
  return database.toBytes();
}

const usedFile = () => fileAfter(`INSERT INTO settings VALUES ('selfHeightCm', '150')`);

test.each([
  ['from a newer release', 'newer', () => fileAfter(`PRAGMA user_version = ${MIGRATIONS.length + 1}`)],
  ['that is no database', 'damaged', async () => new Uint8Array(PAGE_BYTES).fill(7)],
  ['with a ruined page', 'damaged', async () => (await usedFile()).fill(7, PAGE_BYTES, 2 * PAGE_BYTES)],
  ['that is cut short', 'damaged', async () => (await usedFile()).slice(0, 2 * PAGE_BYTES)],
])('a file %s is never overwritten', async (_, fault, fileOf) => {
  const database = await openMemoryDatabase(await fileOf());
  const writers = [jest.spyOn(database, 'execAsync'), jest.spyOn(database, 'runAsync')];
  const user = await openUserDatabase(database);
  const settings = await openSettingsStore(user);

  expect(user.fault).toBe(fault);
  await expect(settings.update({ language: 'ja' })).rejects.toThrow(fault);
  expect(settings.current().language).toBe('ja');
  for (const writer of writers) expect(writer).not.toHaveBeenCalled();
});

test('a migration that fails midway leaves nothing behind, and runs whole at the next launch', async () => {
  const database = await openMemoryDatabase();
  const { execAsync } = database;
  jest.spyOn(database, 'execAsync').mockImplementationOnce((sql) => execAsync(`${sql.split(';')[0]}; FAIL`));

  expect((await openUserDatabase(database)).fault).toBe('unwritable');
  expect(await database.getAllAsync('SELECT name FROM sqlite_schema', [])).toEqual([]);
  expect((await openUserDatabase(database)).fault).toBeNull();
});

test('a failed task does not take back one that was asked for meanwhile', async () => {
  const database = await openMemoryDatabase();
  const user = await openUserDatabase(database);
  await Promise.allSettled([
    user.transact(() => database.execAsync(`INSERT INTO settings VALUES ('lost', '1'); FAIL`)),
    user.transact(() => database.execAsync(`INSERT INTO settings VALUES ('kept', '1')`)),
  ]);

  expect(await database.getAllAsync('SELECT key FROM settings', [])).toEqual([{ key: 'kept' }]);
});
