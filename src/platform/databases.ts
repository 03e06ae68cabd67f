import type { Database, OpenBundled } from '@/storage/database';
import { DATABASES } from '@generated/assets';
import { deserializeDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';
import { once } from 'remeda';
import { readAssetBytes } from './asset-bytes';

const USER_FILE = 'user.db';
const TAB_LOCK = 'seat-view-tab';

/** A browser lets one tab at a time hold the database files. */
export class AnotherTabError extends Error {}

async function openInBrowser(): Promise<Database> {
  // Every tab holds this lock until it closes, so the holders can be counted.
  void navigator.locks.request(TAB_LOCK, { mode: 'shared' }, () => new Promise(() => undefined));
  try {
    return await openDatabaseAsync(USER_FILE);
  } catch (error) {
    const { held = [] } = await navigator.locks.query();
    throw held.filter(({ name }) => name === TAB_LOCK).length > 1 ? new AnotherTabError() : error;
  }
}

/**
 * Once for each run of the script, though Android mounts the app again whenever it recreates its activity.
 * A second open would share the first's connection, which closes when the first handle is garbage-collected.
 */
export const openUserFile = once(
  Platform.select({ web: openInBrowser, default: () => openDatabaseAsync(USER_FILE) }),
);

/** In memory, so that no copy on disk can outlive an update. */
export const openBundled: OpenBundled = async (file) => {
  // On the web a second open must wait for the first: expo-sqlite's worker would otherwise start twice.
  const [bytes] = await Promise.all([readAssetBytes(DATABASES[file]), openUserFile()]);
  return deserializeDatabaseAsync(bytes);
};
