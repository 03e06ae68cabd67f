import { once } from 'node:events';
import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { Worker } from 'node:worker_threads';
import { build } from 'esbuild';
import { LIST_FILE } from '@/storage/venue-tables';
import { ensure, hashOf, hashOfFolder, isFresh } from './build-cache';
import type { VenueJob } from './build-venues-worker';
import {
  compiledPathOf,
  compiledVenue,
  databaseFiles,
  modelFiles,
  sourcePathOf,
  venueIds,
} from './compiled-venues';
import { exitWith, fault } from './compiler/fault';

// Each builder is loaded only when it has work: loading them all takes longer than a run with nothing to do.

/** A module together with the project's code that it imports. */
async function codeOf(path: string): Promise<string> {
  const options = { bundle: true, packages: 'external', platform: 'node', write: false } as const;
  return (await build({ entryPoints: [path], ...options })).outputFiles[0].text;
}

async function buildInThreads(code: string, jobs: VenueJob[]) {
  const length = Math.min(availableParallelism(), jobs.length);
  const threads = Array.from({ length }, (_, thread) => {
    const workerData = jobs.filter((_job, index) => index % length === thread);
    return once(new Worker(code, { eval: true, workerData, execArgv: [] }), 'exit');
  });
  if ((await Promise.all(threads)).some(([status]) => status !== 0)) fault('The venues did not build.');
}

/** Metro bundles only the assets that some module requires by name. Models that no layout names are removed. */
function listAssets(): string {
  const models = modelFiles();
  for (const file of readdirSync('generated/models')) {
    if (!models.includes(file)) rmSync(`generated/models/${file}`);
  }
  return [
    'export const DATABASES: Record<string, number> = {',
    ...databaseFiles().map((file) => `  '${file}': require('./${file}'),`),
    '};',
    'export const MODELS: Record<string, number> = {',
    ...models.map((file) => `  '${file}': require('./models/${file}'),`),
    '};\n',
  ].join('\n');
}

async function main() {
  const libraries = hashOf(readFileSync('package-lock.json'));
  const [venueCode, sceneCode] = await Promise.all(
    ['build-venues-worker', 'scene-page'].map((name) => codeOf(`tools/${name}.ts`)),
  );
  const jobs = venueIds().map((id) => ({
    id,
    hash: hashOf(libraries, venueCode, id, readFileSync(sourcePathOf(id))),
  }));
  await buildInThreads(
    venueCode,
    jobs.filter(({ id, hash }) => !isFresh(compiledPathOf(id), hash)),
  );

  const venues = hashOf(...jobs.map(({ hash }) => hash));
  await ensure(`generated/${LIST_FILE}`, venues, async () => {
    const { listDatabaseOf } = await import('./compiler/database');
    return listDatabaseOf(venueIds().map(compiledVenue));
  });
  await ensure('generated/assets.ts', venues, listAssets);

  const scene = hashOf(libraries, sceneCode, hashOfFolder('src/scene'), hashOfFolder('src/domain'));
  await ensure('generated/scene-page.ts', scene, async () => {
    const { buildScenePage } = await import('./scene-page');
    return `export const SCENE_PAGE: string = ${JSON.stringify(await buildScenePage())};\n`;
  });
}

main().catch(exitWith);
