import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, sep } from 'node:path';
import { exportApp, LIST_ASSET, WEB_BUILD } from './expo-cli';
import { writeServiceWorker } from './service-worker';

function addressOf(name: RegExp): string {
  const path = readdirSync(WEB_BUILD, { recursive: true, encoding: 'utf8' }).find((file) => name.test(file));
  if (!path) throw new Error(`The web export has no file that matches ${name}`);
  return `/${path.replaceAll(sep, '/')}`;
}

/** The app would ask for these only once its own script has run, and for SQLite's two files in turn. */
function fetchDatabaseEarly() {
  const links = [
    `<link rel="preload" as="fetch" crossorigin href="${addressOf(LIST_ASSET)}" />`,
    // A worker cannot use the page's preloads, but it shares the page's HTTP cache.
    ...[/worker-\w+\.js$/, /\.wasm$/].map((name) => `<link rel="prefetch" href="${addressOf(name)}" />`),
  ];
  const page = join(WEB_BUILD, 'index.html');
  writeFileSync(page, readFileSync(page, 'utf8').replace('</head>', `${links.join('')}</head>`));
}

exportApp(['web'], WEB_BUILD);
fetchDatabaseEarly();
void writeServiceWorker(WEB_BUILD).then(({ count, size }) =>
  console.log(`Kept for offline use: ${count} files, ${(size / 1e6).toFixed(1)} MB`),
);
