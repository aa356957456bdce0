import { Database } from 'node-sqlite3-wasm';

/**
 * Real SQLite behind expo-sqlite's async methods, with a statement log and failure injection.
 * `closeAsync` keeps the data, so one instance stands for the database file across restarts.
 */
export function createTestDatabase(filePath?) {
  const sqlite = new Database(filePath);
  // The adapter's default is on; a phone's is off.
  sqlite.exec('PRAGMA foreign_keys = OFF');
  const statements = [];
  let shouldFail = (_sql) => false;

  async function execute(sql, run) {
    statements.push(sql);
    if (sql !== 'ROLLBACK' && shouldFail(sql)) throw new Error(`Injected failure in: ${sql}`);
    return run();
  }

  const database = {
    execAsync: (sql) => execute(sql, () => sqlite.exec(sql)),
    runAsync: (sql, parameters) => execute(sql, () => sqlite.run(sql, parameters)),
    getAllAsync: (sql, parameters) => execute(sql, () => sqlite.all(sql, parameters)),
    closeAsync: jest.fn(async () => sqlite.exec('PRAGMA foreign_keys = OFF')),

    // Like expo-sqlite's, it does not isolate overlapping calls.
    async withTransactionAsync(task) {
      try {
        await database.execAsync('BEGIN');
        await task();
        await database.execAsync('COMMIT');
      } catch (error) {
        await database.execAsync('ROLLBACK');
        throw error;
      }
    },

    /** The synchronous connection, for arranging and asserting. */
    sqlite,
    statements,

    /** Fails each statement for which `predicate(sql)` is true, until `stopFailing`. */
    failWhen(predicate) {
      shouldFail = predicate;
    },
    stopFailing() {
      shouldFail = () => false;
    },
    /** Fails only the statement `offset` statements from now; 0 is the next one. */
    failStatement(offset) {
      let remainingCount = offset;
      shouldFail = () => remainingCount-- === 0;
    },
    /** Returns every record of every table. */
    dumpTables() {
      return ['Game', 'Seat', 'Cell'].map((table) => sqlite.all(`SELECT * FROM ${table}`));
    },
  };
  return database;
}
