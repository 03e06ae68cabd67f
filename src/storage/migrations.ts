/**
 * Entry n takes the user database from `PRAGMA user_version` n to n + 1. A released entry never changes:
 * phones in use have already run it.
 */
export const MIGRATIONS = [
  `CREATE TABLE settings (key TEXT PRIMARY KEY, value TEXT NOT NULL);
   CREATE TABLE saved_seats (
     id TEXT PRIMARY KEY,
     venueId TEXT NOT NULL,
     layoutId TEXT NOT NULL,
     seatKey TEXT NOT NULL,
     query TEXT NOT NULL,
     setup TEXT NOT NULL,
     selfHeightCm INTEGER NOT NULL,
     frontHeightCm INTEGER NOT NULL,
     posture TEXT NOT NULL,
     soleCm REAL NOT NULL,
     memo TEXT NOT NULL,
     priceYen INTEGER,
     createdAt TEXT NOT NULL,
     updatedAt TEXT NOT NULL,
     dataVersion INTEGER,
     missing INTEGER NOT NULL,
     names TEXT NOT NULL,
     seatCount INTEGER NOT NULL,
     blockId TEXT,
     "row" TEXT,
     number INTEGER,
     distanceM REAL NOT NULL,
     angleDeg REAL NOT NULL,
     blockedPct REAL NOT NULL,
     hiddenPct REAL NOT NULL,
     readouts TEXT NOT NULL,
     UNIQUE (venueId, layoutId, seatKey)
   );`,
];
