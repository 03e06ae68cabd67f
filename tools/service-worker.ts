import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { generateSW } from 'workbox-build';

const integrityOf = (path: string) =>
  `sha256-${createHash('sha256').update(readFileSync(path)).digest('base64')}`;

/** Writes the worker that stores every file of a web build on the first visit. */
export async function writeServiceWorker(directory: string) {
  const result = await generateSW({
    swDest: join(directory, 'sw.js'),
    globDirectory: directory,
    globPatterns: ['**/*'],
    // The default leaves out node_modules, where Expo puts SQLite's wasm and the font.
    globIgnores: ['metadata.json'],
    maximumFileSizeToCacheInBytes: Number.MAX_SAFE_INTEGER,
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
    // A release that is fetched while it is half uploaded then fails to install, and the old one stays.
    manifestTransforms: [
      (entries) => ({
        manifest: entries.map((entry) => ({ ...entry, integrity: integrityOf(join(directory, entry.url)) })),
      }),
    ],
    navigateFallback: '/index.html',
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
  });
  if (result.warnings.length > 0) throw new Error(result.warnings.join('\n'));
  return result;
}
