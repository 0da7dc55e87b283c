import { openDatabaseAsync } from 'expo-sqlite';
import migrations from './migrations';

const FILE = 'meal-planner.db';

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
    await migrate(database);
    return database;
  } catch (error) {
    await database.closeAsync();
    throw error;
  }
};
