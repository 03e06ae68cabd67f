import type { Database } from '@/storage/database';
import { jest } from '@jest/globals';

/** Lets `allowed` more writes through and fails the rest, as a full disk does. Gives the way to end that. */
export function failWrites(database: Database, allowed = 0): () => void {
  const { runAsync } = database;
  const spy = jest
    .spyOn(database, 'runAsync')
    .mockImplementation((sql, values) =>
      allowed-- > 0 ? runAsync(sql, values) : Promise.reject(new Error('database or disk is full')),
    );
  return () => spy.mockRestore();
}
