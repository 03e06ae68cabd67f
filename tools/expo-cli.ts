import { execFileSync } from 'node:child_process';
import { availableParallelism } from 'node:os';

/** Where the web app is built to and served from. */
export const WEB_BUILD = process.env.WEB_BUILD ?? 'dist';

/** The venue list's database, as the web build names it. */
export const LIST_ASSET = /venues\.\w+\.db$/;

/** Bundles the app with no network. It throws if that fails. */
export function exportApp(platforms: readonly string[], folder: string) {
  const args = [
    'export',
    ...platforms.flatMap((platform) => ['--platform', platform]),
    `--output-dir=${folder}`,
    // On two cores, Metro would use only one.
    `--max-workers=${availableParallelism()}`,
  ];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}
