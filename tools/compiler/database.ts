import type { Venue, VenueSummary } from '@/domain/venue/model';
import { VENUE_TABLES, type VenueRows } from '@/storage/venue-tables';
import { entries } from 'remeda';
import { openMemoryDatabase } from '../sqlite';

async function fileOf(tables: { [Table in keyof VenueRows]?: VenueRows[Table][] }): Promise<Uint8Array> {
  const database = await openMemoryDatabase();
  await database.withTransactionAsync(async () => {
    for (const [table, rows] of entries(tables)) {
      const columns = Object.entries(VENUE_TABLES[table]);
      const declarations = columns.map(([name, type]) => `${name} ${type === 'JSON' ? 'TEXT' : type}`);
      await database.execAsync(`CREATE TABLE ${table} (${declarations.join(', ')})`);
      const insert = `INSERT INTO ${table} VALUES (${columns.map(() => '?').join(', ')})`;
      for (const row of rows) {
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

/** The SQLite file that start-up reads. */
export const listDatabaseOf = (venues: VenueSummary[]) => fileOf({ venues });

/** The SQLite file that is read when the venue is opened. */
export const venueDatabaseOf = (venue: Venue) =>
  fileOf({ venueDetails: [venue], layouts: venue.layouts, blocks: venue.blocks, solids: venue.solids });
