import type { Venue, VenueSummary } from '@/domain/venue/model';
import { omit } from 'remeda';
import type { Database } from './database';
import { VENUE_TABLES, type VenueRows } from './venue-tables';

export interface VenueStore {
  /** In the order of their readings. Reads no blocks. */
  list(): Promise<VenueSummary[]>;
  /** The same id always gives the same object. */
  load(id: string): Promise<Venue | null>;
}

export function createVenueStore(database: Database): VenueStore {
  const loaded = new Map<string, Venue>();

  async function select<Table extends keyof VenueRows>(table: Table, clause: string, values: string[]) {
    const rows = await database.getAllAsync<Record<string, unknown>>(
      `SELECT * FROM ${table} ${clause}`,
      values,
    );
    for (const [column, type] of Object.entries(VENUE_TABLES[table])) {
      if (type === 'JSON') for (const row of rows) row[column] = JSON.parse(row[column] as string);
    }
    return rows as unknown as VenueRows[Table][];
  }

  async function read(id: string): Promise<Venue | null> {
    const partsIn = <Table extends keyof VenueRows>(table: Table) =>
      select(table, 'WHERE venueId = ? ORDER BY rowid', [id]);
    const [[summary], [details], layouts, blocks, solids] = await Promise.all([
      select('venues', 'WHERE id = ?', [id]),
      partsIn('venueDetails'),
      partsIn('layouts'),
      partsIn('blocks'),
      partsIn('solids'),
    ]);
    if (!summary) return null;
    return {
      ...summary,
      ...omit(details, ['venueId']),
      layouts,
      blocks,
      solids: solids.map(omit(['venueId'])),
    };
  }

  return {
    list: () => select('venues', 'ORDER BY reading', []),
    async load(id) {
      const venue = loaded.get(id) ?? (await read(id));
      // Of two reads that overlap, the first to finish is kept.
      if (venue && !loaded.has(id)) loaded.set(id, venue);
      return loaded.get(id) ?? null;
    },
  };
}
