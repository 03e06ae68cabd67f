import type { Watchable } from '@/storage/snapshot';
import { useSyncExternalStore } from 'react';

const subscribeToNothing = () => () => undefined;

/** A store's current value, or `meanwhile` until the store is open. */
export const useWatched = <Value>(store: Watchable<Value> | undefined, meanwhile: Value): Value =>
  useSyncExternalStore(store?.subscribe ?? subscribeToNothing, store?.current ?? (() => meanwhile));
