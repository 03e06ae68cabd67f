import { readClipboard } from '@/platform/clipboard';
import { openBundled, openUserFile } from '@/platform/databases';
import { shareImage } from '@/platform/share-image';
import { randomUUID } from 'expo-crypto';
import { createContext } from 'react';

export const DEVICE_ADAPTERS = { openUserFile, openBundled, readClipboard, shareImage, newId: randomUUID };

export type Adapters = typeof DEVICE_ADAPTERS;

/** What the app asks of the device. Provide other adapters above the app to replace them. */
export const AdaptersContext = createContext<Adapters>(DEVICE_ADAPTERS);
