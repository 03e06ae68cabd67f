import type { Block, Layout, Solid, Venue, VenueSummary } from '@/domain/venue/model';

/** A JSON column holds text. */
type ColumnType = 'TEXT' | 'INTEGER' | 'REAL' | 'JSON';

/** This file has the `venues` table alone, so that start-up does not grow with the venues' seats. */
export const LIST_FILE = 'venues.db';

/** Each venue has a file with the other tables. */
export const venueFileOf = (id: string) => `venues/${id}.db`;

/** The bundled databases: what a row of each table holds. */
export interface VenueRows {
  venues: VenueSummary;
  venueDetails: Omit<Venue, keyof VenueSummary | 'layouts' | 'blocks' | 'solids'>;
  layouts: Layout;
  blocks: Block;
  solids: Solid;
}

export const VENUE_TABLES: { [Table in keyof VenueRows]: Record<keyof VenueRows[Table], ColumnType> } = {
  venues: {
    id: 'TEXT',
    name: 'TEXT',
    reading: 'TEXT',
    nameEn: 'TEXT',
    aliases: 'JSON',
    city: 'JSON',
    kind: 'TEXT',
    layoutTypes: 'JSON',
    seatScheme: 'TEXT',
    dataVersion: 'INTEGER',
    silhouette: 'JSON',
  },
  venueDetails: {
    ticket: 'JSON',
    levels: 'JSON',
    sides: 'JSON',
    zones: 'JSON',
    confidence: 'JSON',
    published: 'JSON',
    site: 'JSON',
    field: 'JSON',
    building: 'JSON',
  },
  layouts: {
    id: 'TEXT',
    venueId: 'TEXT',
    type: 'TEXT',
    name: 'JSON',
    targetX: 'REAL',
    targetY: 'REAL',
    targetZ: 'REAL',
    modelAsset: 'TEXT',
    stage: 'JSON',
    closedBlockIds: 'JSON',
    floor: 'JSON',
    rim: 'JSON',
    screens: 'JSON',
  },
  blocks: {
    id: 'TEXT',
    venueId: 'TEXT',
    label: 'TEXT',
    floor: 'TEXT',
    side: 'TEXT',
    zones: 'JSON',
    gates: 'JSON',
    aisles: 'JSON',
    layoutIds: 'JSON',
    knownTo: 'TEXT',
    supporters: 'TEXT',
    seatColour: 'TEXT',
    originX: 'REAL',
    originY: 'REAL',
    originZ: 'REAL',
    facingDeg: 'REAL',
    rowDepth: 'REAL',
    rowRise: 'REAL',
    seatWidth: 'REAL',
    direction: 'INTEGER',
    rowCount: 'INTEGER',
    rowLabels: 'JSON',
    seatsPerRow: 'JSON',
    firstNumbers: 'JSON',
    rowOffsets: 'JSON',
    gaps: 'JSON',
    deck: 'JSON',
    floorPlace: 'JSON',
  },
  solids: { kind: 'TEXT', colour: 'TEXT', layoutIds: 'JSON', prisms: 'JSON' },
};
