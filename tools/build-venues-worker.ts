import { workerData } from 'node:worker_threads';
import { openHouse } from '@/domain/venue/house';
import { venueFileOf } from '@/storage/venue-tables';
import { ensure, write } from './build-cache';
import { compiledPathOf, sourcePathOf } from './compiled-venues';
import { venueDatabaseOf } from './compiler/database';
import { exitWith } from './compiler/fault';
import { compileVenueFile } from './compiler/source-file';
import { buildModel } from './model/build-model';

export interface VenueJob {
  id: string;
  hash: string;
}

async function build(jobs: VenueJob[]) {
  for (const { id, hash } of jobs) {
    await ensure(compiledPathOf(id), hash, async () => {
      const venue = compileVenueFile(sourcePathOf(id));
      write(`generated/${venueFileOf(id)}`, await venueDatabaseOf(venue));
      for (const layout of venue.layouts) {
        write(`generated/models/${layout.modelAsset}`, await buildModel(openHouse(venue, layout)));
      }
      return JSON.stringify(venue);
    });
  }
}

build(workerData).catch(exitWith);
