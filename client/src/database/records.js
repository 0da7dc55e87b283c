import { openDatabase } from './connection';

// Rows cross to and from SQLite as one JSON text a table: far quicker than a call for each row.
const READERS = {
  JSON: (column) => `json("${column}")`,
  BOOLEAN: (column) => `json(iif("${column}", 'true', 'false'))`,
};

const COLUMNS = `
  SELECT owner.name AS owner, field.name, field.type
  FROM sqlite_schema AS owner, pragma_table_info(owner.name) AS field
  WHERE owner.type = 'table'`;

// A change is a row put into this view, whose triggers hand it on to its table. So a whole save is
// one statement: atomic, prepared once, and a single trip to the database's thread.
const CHANGES = `
  PRAGMA temp_store = MEMORY;
  CREATE TEMP VIEW IF NOT EXISTS changes (owner, put, remove) AS SELECT NULL, NULL, NULL`;
const WRITE = `INSERT INTO changes SELECT key, value -> 'put', value -> 'remove' FROM json_each(?)`;

const WRITES_IN_LOG = 8;

const statementsFor = (table, columns) => {
  const pairs = columns.map(
    ({ name, type }) => `'${name}', ${READERS[type]?.(name) ?? `"${name}"`}`,
  );
  const names = columns.map(({ name }) => `"${name}"`);
  const values = columns.map(({ name }) => `record.value ->> '${name}'`);
  return {
    read: `SELECT json_group_array(json_object(${pairs})) AS records FROM "${table}"`,
    trigger: `
      CREATE TEMP TRIGGER IF NOT EXISTS "change_${table}" INSTEAD OF INSERT ON changes
      WHEN new.owner = '${table}' BEGIN
        DELETE FROM "${table}" WHERE id IN (SELECT value FROM json_each(new.remove));
        INSERT OR REPLACE INTO "${table}" (${names})
          SELECT ${values} FROM json_each(new.put) AS record;
      END`,
    clear: `DELETE FROM "${table}"`,
  };
};

/** The tables as lists of plain records. Callers queue their writes: transactions can't overlap. */
export const openRecords = async (tables) => {
  const database = await openDatabase();
  const columns = await database.getAllAsync(COLUMNS);
  const sql = Object.fromEntries(
    tables.map((table) => [
      table,
      statementsFor(
        table,
        columns.filter(({ owner }) => owner === table),
      ),
    ]),
  );
  await database.execAsync([CHANGES, ...tables.map((table) => sql[table].trigger)].join(';'));
  const write = await database.prepareAsync(WRITE);
  // The last launch may have left a full log.
  let writesInLog = WRITES_IN_LOG;

  return {
    read: async (table) => JSON.parse((await database.getFirstAsync(sql[table].read)).records),

    /** Applies `{ table: { put: [record], remove: [id] } }` whole, or not at all. */
    write: (changes) => {
      writesInLog += 1;
      return write.executeAsync(JSON.stringify(changes));
    },

    /** Keeps the log short, since a launch reads all of it. SQLite would do so inside some save. */
    trimLog: async () => {
      if (writesInLog < WRITES_IN_LOG) return;
      writesInLog = 0;
      await database.execAsync('PRAGMA wal_checkpoint');
    },

    erase: async () => {
      await database.withTransactionAsync(() =>
        database.execAsync(tables.map((table) => sql[table].clear).join(';')),
      );
      // Deleted rows stay in the file until it is rebuilt, and in its log until that is emptied.
      await database.execAsync('VACUUM; PRAGMA wal_checkpoint(TRUNCATE)');
    },
  };
};
