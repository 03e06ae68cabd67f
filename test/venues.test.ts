import { readFileSync, statSync } from 'node:fs';
import { readSeat } from '@/domain/seat-text/read';
import { openHouse } from '@/domain/venue/house';
import { createVenueStore } from '@/storage/venue-store';
import { compiledVenue, sourcePathOf, venueIds } from '../tools/compiled-venues';
import { auditOf, fingerprintOf, modelledSeatsOf } from '../tools/compiler/audit';
import { fingerprintsIn } from '../tools/compiler/compile';
import { openGenerated } from '../tools/sqlite';

describe.each(venueIds())('%s', (id) => {
  const venue = compiledVenue(id);

  it('has room for every spectator, off the field and the stage, and about the published number of them', () => {
    expect(auditOf(venue)).toEqual([]);
  });

  it('gives each block its own id', () => {
    expect(new Set(venue.blocks.map((block) => block.id)).size).toBe(venue.blocks.length);
  });

  it('has a data version for each change to its blocks', () => {
    const fingerprints = fingerprintsIn(readFileSync(sourcePathOf(id), 'utf8'));
    expect(fingerprints.at(-1)).toBe(fingerprintOf(venue));
    expect(fingerprints).toHaveLength(venue.dataVersion);
  });

  it('reads its example ticket as one seat', () => {
    const reading = readSeat(venue, venue.ticket.example);
    if (reading.status !== 'found') throw new Error(reading.message.en);
    expect(reading.seats.count === 1).toBe(reading.seats.blocks[0].knownTo === 'seat');
  });

  it('leaves most of its stands open in every layout', () => {
    for (const layout of venue.layouts) {
      const { blocks, closedBlocks } = openHouse(venue, layout);
      expect(closedBlocks.size).toBeLessThan(blocks.length / 2);
    }
  });

  it('comes out of its bundled database as it went in', async () => {
    expect(await createVenueStore(openGenerated).load(id)).toEqual(venue);
  });

  it('is in the manual with its current count', () => {
    const row = readFileSync('docs/venues.md', 'utf8')
      .split('\n')
      .find((line) => line.includes(`| \`${id}\` `));
    expect(row).toContain(modelledSeatsOf(venue).toLocaleString('en'));
  });
});

it('lists every venue from one small file', async () => {
  const open = jest.fn(openGenerated);
  const summaries = await createVenueStore(open).list();
  expect(summaries.map(({ id }) => id).sort()).toEqual(venueIds());
  expect(open.mock.calls).toEqual([['venues.db']]);
  expect(statSync('generated/venues.db').size / summaries.length).toBeLessThan(4000);
});

it('reads a venue once, however often it is asked for', async () => {
  const open = jest.fn(openGenerated);
  const store = createVenueStore(open);
  const [first, second] = await Promise.all([store.load('budokan'), store.load('budokan')]);
  expect(second).toBe(first);
  expect(await store.load('budokan')).toBe(first);
  expect(open.mock.calls).toEqual([['venues.db'], ['venues/budokan.db']]);
});

it('reads a venue again after its file could not be had', async () => {
  const open = jest.fn(openGenerated);
  const store = createVenueStore(open);
  await store.list();
  open.mockRejectedValueOnce(new Error('no signal'));
  await expect(store.load('budokan')).rejects.toThrow('no signal');
  expect(await store.load('budokan')).toEqual(compiledVenue('budokan'));
});

it.each(["' OR 1=1 --", '../venues', 'constructor'])('has no venue with the id %s', async (id) => {
  expect(await createVenueStore(openGenerated).load(id)).toBeNull();
});
