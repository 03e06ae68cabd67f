import type { Venue, VenueSummary } from '@/domain/venue/model';
import { once } from 'remeda';
import type { Database, OpenBundled } from './database';
import { LIST_FILE, VENUE_TABLES, venueFileOf, type VenueRows } from './venue-tables';

export interface VenueStore {
  /** In the order of their readings. Opens no venue's file. */
  list(): Promise<VenueSummary[]>;
  /** The same id always gives the same object. A read that failed is tried again. */
  load(id: string): Promise<Venue | null>;
}

async function select<Table extends keyof VenueRows>(database: Database, table: Table, order = 'rowid') {
  const rows = await database.getAllAsync<Record<string, unknown>>(
    `SELECT * FROM ${table} ORDER BY ${order}`,
    [],
  );
  for (const [column, type] of Object.entries(VENUE_TABLES[table])) {
    if (type === 'JSON') for (const row of rows) row[column] = JSON.parse(row[column] as string);
  }
  return rows as unknown as VenueRows[Table][];
}

async function partsIn(database: Database) {
  const [[details], layouts, blocks, solids] = await Promise.all([
    select(database, 'venueDetails'),
    select(database, 'layouts'),
    select(database, 'blocks'),
    select(database, 'solids'),
  ]);
  return { ...details, layouts, blocks, solids };
}

export function createVenueStore(open: OpenBundled): VenueStore {
  const loads = new Map<string, Promise<Venue>>();

  async function read<Result>(file: string, query: (database: Database) => Promise<Result>) {
    const database = await open(file);
    return query(database).finally(() => database.closeAsync());
  }

  const list = once(() => read(LIST_FILE, (database) => select(database, 'venues', 'reading')));

  async function readVenue(summary: VenueSummary): Promise<Venue> {
    try {
      return { ...summary, ...(await read(venueFileOf(summary.id), partsIn)) };
    } catch (error) {
      loads.delete(summary.id);
      throw error;
    }
  }

  return {
    list,
    async load(id) {
      const summary = (await list()).find((venue) => venue.id === id);
      if (!summary) return null;
      const venue = loads.get(id) ?? readVenue(summary);
      loads.set(id, venue);
      return venue;
    },
  };
}
