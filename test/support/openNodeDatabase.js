import { Database } from 'node-sqlite3-wasm';

/** Opens real SQLite behind the expo-sqlite methods that the app uses; in memory without `filePath`. */
export function openNodeDatabase(filePath) {
  const connection = new Database(filePath);
  // This build has no shared memory, so WAL mode needs an exclusive lock.
  connection.exec('PRAGMA locking_mode = EXCLUSIVE');
  return {
    databasePath: filePath,
    execSync: (sql) => connection.exec(sql),
    runSync: (sql, parameters) => connection.run(sql, parameters),
    getAllSync: (sql, parameters) => connection.all(sql, parameters),
    getFirstSync: (sql, parameters) => connection.get(sql, parameters),
    isInTransactionSync: () => connection.inTransaction,
    closeSync: () => connection.close(),
  };
}
