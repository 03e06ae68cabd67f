import { readFileSync } from 'node:fs';
import { readSeat } from '@/domain/seat-text/read';
import { openHouse } from '@/domain/venue/house';
import { createVenueStore } from '@/storage/venue-store';
import { compiledVenue, sourcePathOf, venueIds } from '../tools/compiled-venues';
import { auditOf, fingerprintOf, modelledSeatsOf } from '../tools/compiler/audit';
import { fingerprintsIn } from '../tools/compiler/compile';
import { openMemoryDatabase } from '../tools/sqlite';

const openBundle = () => openMemoryDatabase(readFileSync('generated/venues.db'));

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

  it('comes out of the bundled database as it went in', async () => {
    expect(await createVenueStore(await openBundle()).load(id)).toEqual(venue);
  });

  it('is in the manual with its current count', () => {
    const row = readFileSync('docs/venues.md', 'utf8')
      .split('\n')
      .find((line) => line.includes(`| \`${id}\` `));
    expect(row).toContain(modelledSeatsOf(venue).toLocaleString('en'));
  });
});

it('lists the venues without reading any blocks', async () => {
  const database = await openBundle();
  await database.execAsync('DROP TABLE blocks');
  const summaries = await createVenueStore(database).list();
  expect(summaries.map(({ id }) => id).sort()).toEqual(venueIds());
});

it('takes a hostile venue id as text', async () => {
  expect(await createVenueStore(await openBundle()).load("' OR 1=1 --")).toBeNull();
});
