import type { Database, OpenBundled } from '@/storage/database';
import { readFileSync } from 'node:fs';
import initSqlJs from 'sql.js';

interface MemoryDatabase extends Database {
  /** The database as a file. */
  toBytes(): Uint8Array;
}

/** Real SQLite in memory, behind the app's own database type. */
export async function openMemoryDatabase(bytes?: Uint8Array): Promise<MemoryDatabase> {
  const sqlite = new (await initSqlJs()).Database(bytes);
  return {
    execAsync: async (sql) => void sqlite.exec(sql),
    runAsync: async (sql, values) => sqlite.run(sql, values),
    async getAllAsync<Row>(sql: string, values: initSqlJs.SqlValue[]) {
      const statement = sqlite.prepare(sql, values);
      const rows: Row[] = [];
      while (statement.step()) rows.push(statement.getAsObject() as Row);
      statement.free();
      return rows;
    },
    async withTransactionAsync(task) {
      sqlite.run('BEGIN');
      try {
        await task();
        sqlite.run('COMMIT');
      } catch (error) {
        sqlite.run('ROLLBACK');
        throw error;
      }
    },
    closeAsync: async () => sqlite.close(),
    toBytes: () => sqlite.export(),
  };
}

/** The databases that `npm run assets` built. */
export const openGenerated: OpenBundled = (file) => openMemoryDatabase(readFileSync(`generated/${file}`));
