import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '@/domain/saved/settings';
import { parseJson } from './json';
import { createSnapshot, type Watchable } from './snapshot';
import type { UserDatabase } from './user-database';

export interface SettingsStore extends Watchable<Settings> {
  /** Takes effect at once. It rejects if the change cannot be stored, and then lasts until the app closes. */
  update(change: Partial<Settings>): Promise<void>;
}

/** Each value is checked alone, so that one unreadable setting does not reset the others. */
async function readSettings(user: UserDatabase): Promise<Settings> {
  const rows = await user.transact((database) =>
    database.getAllAsync<{ key: string; value: string }>('SELECT key, value FROM settings', []),
  );
  return rows.reduce((settings, { key, value }) => {
    const next = { ...settings, [key]: parseJson(value) };
    return key in DEFAULT_SETTINGS && settingsSchema.isValidSync(next) ? next : settings;
  }, DEFAULT_SETTINGS);
}

export async function openSettingsStore(user: UserDatabase): Promise<SettingsStore> {
  const [settings, publish] = createSnapshot(user.fault ? DEFAULT_SETTINGS : await readSettings(user));

  return {
    ...settings,
    async update(change) {
      publish(settingsSchema.validateSync({ ...settings.current(), ...change }));
      await user.transact(async (database) => {
        for (const [key, value] of Object.entries(change)) {
          await database.runAsync('REPLACE INTO settings VALUES (?, ?)', [key, JSON.stringify(value)]);
        }
      });
    },
  };
}
