import { AdaptersContext, DEVICE_ADAPTERS, type Adapters } from '@/features/services/adapters';
import type { Database, OpenBundled } from '@/storage/database';
import { expect } from '@jest/globals';
import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { randomUUID } from 'node:crypto';
import { openGenerated, openMemoryDatabase } from '../../tools/sqlite';

interface Options {
  /** By default, that of a fresh install. */
  user?: Database;
  /** By default, the bundled venues. */
  venues?: OpenBundled;
  adapters?: Partial<Adapters>;
}

/** Presses a control once it is there, and lets what follows settle. */
export async function press(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => void fireEvent.press(control));
}

/** Opens the real routes at a link, and waits until the app has started. */
export async function launch(initialUrl: string, adapters = DEVICE_ADAPTERS) {
  renderRouter('src/app', {
    initialUrl,
    wrapper: ({ children }) => <AdaptersContext value={adapters}>{children}</AdaptersContext>,
  });
  await waitFor(() => expect(screen.queryByTestId('starting')).not.toBeOnTheScreen());
}

/** Launches the app on real SQLite in memory. */
export async function renderApp(initialUrl: string, options: Options = {}) {
  const user = options.user ?? (await openMemoryDatabase());
  const adapters: Adapters = {
    ...DEVICE_ADAPTERS,
    openUserFile: async () => user,
    openBundled: options.venues ?? openGenerated,
    newId: randomUUID,
    ...options.adapters,
  };
  await launch(initialUrl, adapters);
  return { user };
}
