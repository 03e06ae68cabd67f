import type { LaunchOptions } from '@playwright/test';
import which from 'which';

/** The headless shell comes first: it opens no browser window for each test. */
const NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  'chrome',
];

/** The Chromium on PATH, with software GL so that every machine draws the same pictures. */
export function chromiumOptions(extraArgs: string[] = []): LaunchOptions {
  const executablePath = NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error(`Chromium is not on PATH. Looked for: ${NAMES.join(', ')}`);
  return {
    executablePath,
    args: ['--use-angle=swiftshader-webgl', '--enable-unsafe-swiftshader', ...extraArgs],
  };
}
