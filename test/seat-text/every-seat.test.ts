import { buildSync } from 'esbuild';
import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { venueIds } from '../../tools/compiled-venues';

const TIMEOUT_MS = 600_000;

// Bundled, and in threads: through Babel and inside Jest's sandbox the same work takes four times as long.
const [worker] = buildSync({
  entryPoints: ['test/seat-text/every-seat-worker.ts'],
  bundle: true,
  platform: 'node',
  write: false,
}).outputFiles;

it.concurrent.each(venueIds())(
  'labels at %s read back to their own seats, in every layout',
  async (id) => {
    const [misread] = await once(new Worker(worker.text, { eval: true, workerData: id }), 'message');
    expect(misread).toEqual([]);
  },
  TIMEOUT_MS,
);
