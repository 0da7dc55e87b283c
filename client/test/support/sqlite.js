// expo-sqlite's async API, over real SQLite.
import Database from 'better-sqlite3';

/** The phone's database file. Set `failWhen` to a pattern, and matching SQL fails as on a full disk. */
export const disk = { database: new Database(':memory:'), failWhen: null };

// Rethrown as plain errors: the native module's belong to another realm than Jest's.
const attempt = async (sql, run) => {
  if (disk.failWhen?.test(sql)) throw new Error('database or disk is full');
  try {
    return run(disk.database);
  } catch (error) {
    throw new Error(error.message);
  }
};

const execAsync = (sql) => attempt(sql, (database) => database.exec(sql));
const prepared =
  (method) =>
  (sql, ...values) =>
    attempt(sql, (database) => database.prepare(sql)[method](...values));

export const openDatabaseAsync = async () => ({
  execAsync,
  prepareAsync: async (sql) => {
    const statement = await attempt(sql, (database) => database.prepare(sql));
    return { executeAsync: (...values) => attempt(sql, () => statement.run(...values)) };
  },
  getFirstAsync: prepared('get'),
  getAllAsync: prepared('all'),
  closeAsync: async () => {},
  withTransactionAsync: async (task) => {
    try {
      await execAsync('BEGIN');
      await task();
      await execAsync('COMMIT');
    } catch (error) {
      await execAsync('ROLLBACK');
      throw error;
    }
  },
});

export const rowsOf = (table) => disk.database.prepare(`SELECT * FROM ${table}`).all();
