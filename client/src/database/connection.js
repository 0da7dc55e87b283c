import { openDatabaseAsync } from 'expo-sqlite';
import migrations from './migrations';

const FILE = 'meal-planner.db';

// With a write-ahead log a save is one append. A browser has no shared memory for the log's index,
// and SQLite needs none if it is told, before the first read, that it has the file to itself.
const SOLE_USER = 'PRAGMA locking_mode = EXCLUSIVE';
const WRITE_AHEAD = 'PRAGMA journal_mode = WAL';

export class NewerFormatError extends Error {}

const migrate = async (database) => {
  const { user_version: version } = await database.getFirstAsync('PRAGMA user_version');
  if (version > migrations.length) throw new NewerFormatError(`Format ${version}`);
  for (let next = version; next < migrations.length; next += 1) {
    await database.withTransactionAsync(() =>
      database.execAsync(`${migrations[next]}; PRAGMA user_version = ${next + 1};`),
    );
  }
};

/** Opens the database and brings it to today's format. One that fails is left as it was. */
export const openDatabase = async () => {
  const database = await openDatabaseAsync(FILE);
  try {
    await database.execAsync(SOLE_USER);
    await migrate(database);
    await database.execAsync(WRITE_AHEAD);
    return database;
  } catch (error) {
    await database.closeAsync();
    throw error;
  }
};
