import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, sep } from 'node:path';
import { exportApp, WEB_BUILD } from './expo-cli';
import { writeServiceWorker } from './service-worker';

/** The app would ask for the venue database only once its own script has run. */
function preloadDatabase() {
  const database = readdirSync(WEB_BUILD, { recursive: true, encoding: 'utf8' }).find((path) =>
    path.endsWith('.db'),
  );
  if (!database) throw new Error('The web export has no venue database');
  const link = `<link rel="preload" as="fetch" crossorigin href="/${database.replaceAll(sep, '/')}" />`;
  const page = join(WEB_BUILD, 'index.html');
  writeFileSync(page, readFileSync(page, 'utf8').replace('</head>', `${link}</head>`));
}

exportApp(['web'], WEB_BUILD);
preloadDatabase();
void writeServiceWorker(WEB_BUILD).then(({ count, size }) =>
  console.log(`Kept for offline use: ${count} files, ${(size / 1e6).toFixed(1)} MB`),
);
