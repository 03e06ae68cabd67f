import type { Venue } from '@/domain/venue/model';
import { VENUE_TABLES, type VenueRows } from '@/storage/venue-tables';
import { keys } from 'remeda';
import { openMemoryDatabase } from '../sqlite';

const rowsOf = (venue: Venue): { [Table in keyof VenueRows]: VenueRows[Table][] } => ({
  venues: [venue],
  venueDetails: [{ ...venue, venueId: venue.id }],
  layouts: venue.layouts,
  blocks: venue.blocks,
  solids: venue.solids.map((solid) => ({ ...solid, venueId: venue.id })),
});

/** The bundled, read-only SQLite file. */
export async function venueDatabaseOf(venues: Venue[]): Promise<Uint8Array> {
  const database = await openMemoryDatabase();
  await database.withTransactionAsync(async () => {
    for (const table of keys(VENUE_TABLES)) {
      const columns = Object.entries(VENUE_TABLES[table]);
      const declarations = columns.map(([name, type]) => `${name} ${type === 'JSON' ? 'TEXT' : type}`);
      await database.execAsync(`
        CREATE TABLE ${table} (${declarations.join(', ')});
        CREATE INDEX ${table}ByVenue ON ${table} (${table === 'venues' ? 'id' : 'venueId'});
      `);
      const insert = `INSERT INTO ${table} VALUES (${columns.map(() => '?').join(', ')})`;
      for (const row of venues.flatMap((venue): object[] => rowsOf(venue)[table])) {
        const values = columns.map(([name, type]) => {
          const value = Reflect.get(row, name);
          return type === 'JSON' ? JSON.stringify(value) : value;
        });
        await database.runAsync(insert, values);
      }
    }
  });
  return database.toBytes();
}
