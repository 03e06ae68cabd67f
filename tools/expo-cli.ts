import { execFileSync } from 'node:child_process';

/** Where the web app is built to and served from. */
export const WEB_BUILD = process.env.WEB_BUILD ?? 'dist';

/** Runs Expo's command line with no network. It throws if the command fails. */
export function runExpo(args: string[]) {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}
