import type { Database } from './database';
import { MIGRATIONS } from './migrations';

/** Why the user's file cannot be used. It is then left exactly as it is. */
export type UserDataFault = 'damaged' | 'newer' | 'unwritable';

type Task<Result> = (database: Database) => Promise<Result>;

export interface UserDatabase {
  fault: UserDataFault | null;
  /**
   * Runs the task once all earlier ones have ended. If it throws, nothing has changed. Otherwise `onCommit`
   * is called before the next task starts.
   */
  transact<Result>(task: Task<Result>, onCommit?: (result: Result) => void): Promise<Result>;
}

async function soundVersionOf(database: Database): Promise<number | null> {
  try {
    const [file] = await database.getAllAsync<{ user_version: number; quick_check: string }>(
      'SELECT user_version, quick_check FROM pragma_user_version, pragma_quick_check',
      [],
    );
    return file.quick_check === 'ok' ? file.user_version : null;
  } catch {
    return null;
  }
}

async function migrate(database: Database): Promise<UserDataFault | null> {
  const version = await soundVersionOf(database);
  if (version === null) return 'damaged';
  if (version > MIGRATIONS.length) return 'newer';
  if (version === MIGRATIONS.length) return null;

  const steps = [...MIGRATIONS.slice(version), `PRAGMA user_version = ${MIGRATIONS.length};`];
  try {
    await database.withTransactionAsync(() => database.execAsync(steps.join('\n')));
    return null;
  } catch {
    return 'unwritable';
  }
}

export async function openUserDatabase(database: Database): Promise<UserDatabase> {
  const fault = await migrate(database);
  // expo-sqlite's transaction takes in every statement sent on the connection meanwhile, so tasks queue.
  let queue: Promise<unknown> = Promise.resolve();

  return {
    fault,
    transact<Result>(task: Task<Result>, onCommit?: (result: Result) => void) {
      const outcome = queue.then(async () => {
        if (fault) throw new Error(`The user database is ${fault}`);
        let result!: Result;
        await database.withTransactionAsync(async () => {
          result = await task(database);
        });
        onCommit?.(result);
        return result;
      });
      queue = outcome.catch(() => undefined);
      return outcome;
    },
  };
}
