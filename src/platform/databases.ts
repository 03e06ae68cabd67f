import type { Database } from '@/storage/database';
import { VENUE_DATABASE } from '@generated/assets';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { deserializeDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';
import { once } from 'remeda';

const USER_FILE = 'user.db';
const TAB_LOCK = 'seat-view-tab';

interface Databases {
  user: Database;
  venues: Database;
}

/** A browser lets one tab at a time hold the database files. */
export class AnotherTabError extends Error {}

/** The bundled database is opened in memory, so no copy on disk can outlive an update. */
async function openBoth(venueBytes: Promise<Uint8Array>): Promise<Databases> {
  // On the web a second open must wait for the first: expo-sqlite's worker would otherwise start twice.
  const [user, bytes] = await Promise.all([openDatabaseAsync(USER_FILE), venueBytes]);
  return { user, venues: await deserializeDatabaseAsync(bytes) };
}

function openOnPhone(): Promise<Databases> {
  const asset = Asset.fromModule(VENUE_DATABASE).downloadAsync();
  return openBoth(asset.then(({ localUri, uri }) => new File(localUri ?? uri).bytes()));
}

async function openInBrowser(): Promise<Databases> {
  // Every tab holds this lock until it closes, so the holders can be counted.
  void navigator.locks.request(TAB_LOCK, { mode: 'shared' }, () => new Promise(() => undefined));
  const response = fetch(Asset.fromModule(VENUE_DATABASE).uri);
  try {
    return await openBoth(response.then(async (file) => new Uint8Array(await file.arrayBuffer())));
  } catch (error) {
    const { held = [] } = await navigator.locks.query();
    throw held.filter(({ name }) => name === TAB_LOCK).length > 1 ? new AnotherTabError() : error;
  }
}

/**
 * Once for each run of the script, though Android mounts the app again whenever it recreates its activity.
 * A second open would share the first's connection, which closes when the first handle is garbage-collected.
 */
export const openDatabases = once(Platform.select({ web: openInBrowser, default: openOnPhone }));
