import { readFileSync } from 'node:fs';
import { ensure, hashOf, hashOfFolder, hashOfModule } from './build-cache';
import { compiledPathOf, compiledVenue, sourcePathOf, venueIds } from './compiled-venues';
import { exitWith } from './compiler/fault';

// Each builder is imported only when it has work: loading them all takes longer than a run with nothing to do.

async function buildVenues() {
  const [compiler, modeller, writer] = await Promise.all(
    ['compiler/source-file', 'model/build-model', 'compiler/database'].map((name) =>
      hashOfModule(`tools/${name}.ts`),
    ),
  );
  const hashes: string[] = [];
  for (const id of venueIds()) {
    await ensure(compiledPathOf(id), hashOf(compiler, readFileSync(sourcePathOf(id))), async () => {
      const { compileVenueFile } = await import('./compiler/source-file');
      return JSON.stringify(compileVenueFile(sourcePathOf(id)));
    });
    const venue = compiledVenue(id);
    const hash = hashOf(readFileSync(compiledPathOf(id)));
    hashes.push(hash);
    for (const layout of venue.layouts) {
      await ensure(`generated/models/${layout.modelAsset}`, hashOf(modeller, hash), async () => {
        const { openHouse } = await import('@/domain/venue/house');
        const { buildModel } = await import('./model/build-model');
        return buildModel(openHouse(venue, layout));
      });
    }
  }
  await ensure('generated/venues.db', hashOf(writer, ...hashes), async () => {
    const { venueDatabaseOf } = await import('./compiler/database');
    return venueDatabaseOf(venueIds().map(compiledVenue));
  });
}

/** Metro bundles only the assets that some module requires by name. */
function listAssets() {
  const models = venueIds().flatMap((id) => compiledVenue(id).layouts.map(({ modelAsset }) => modelAsset));
  const code = [
    `export const VENUE_DATABASE: number = require('./venues.db');`,
    'export const MODELS: Record<string, number> = {',
    ...models.map((file) => `  '${file}': require('./models/${file}'),`),
    '};\n',
  ].join('\n');
  return ensure('generated/assets.ts', hashOf(code), () => code);
}

async function buildScene() {
  const hash = hashOf(
    await hashOfModule('tools/scene-page.ts'),
    hashOfFolder('src/scene'),
    hashOfFolder('src/domain'),
  );
  await ensure('generated/scene-page.ts', hash, async () => {
    const { buildScenePage } = await import('./scene-page');
    return `export const SCENE_PAGE: string = ${JSON.stringify(await buildScenePage())};\n`;
  });
}

buildVenues().then(listAssets).then(buildScene).catch(exitWith);
