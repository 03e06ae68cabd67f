export type SqlValue = string | number | null;

/** The part of expo-sqlite's database that the app uses. Tools and tests put sql.js behind it. */
export interface Database {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, values: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, values: SqlValue[]): Promise<Row[]>;
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
  closeAsync(): Promise<void>;
}

/** Opens a read-only database that ships in the app, by its path in the bundle. */
export type OpenBundled = (file: string) => Promise<Database>;
