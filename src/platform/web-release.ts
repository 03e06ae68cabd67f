import { Platform } from 'react-native';
import { Workbox } from 'workbox-window';

/** Storing every venue for offline use would otherwise compete with the first screen. */
const SETTLE_MS = 1500;

type OnUpdate = (switchOver: () => void) => void;

/**
 * A new release is stored whole beside the old one, and waits until the app is closed or the user agrees to
 * switch over. So a page never runs with another release's files.
 */
function keepInBrowser(onUpdate: OnUpdate) {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  const workbox = new Workbox('/sw.js');
  workbox.addEventListener('waiting', () =>
    onUpdate(() => {
      workbox.addEventListener('controlling', () => location.reload());
      workbox.messageSkipWaiting();
    }),
  );
  // A browser that refuses service workers still runs the app while online.
  setTimeout(() => workbox.register().catch(() => undefined), SETTLE_MS);
}

/** Stores the app for use with no signal. On a phone it already is. */
export const keepOffline = Platform.select<(onUpdate: OnUpdate) => void>({
  web: keepInBrowser,
  default: () => undefined,
});

/** Asks the browser not to evict the user's data when the disk runs low. A phone never does. */
export const protectStorage = Platform.select({
  web: () => void navigator.storage.persist(),
  default: () => undefined,
});
