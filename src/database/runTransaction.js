/** Runs `execute` in one transaction and returns its result. Rethrows the original error. */
export function runTransaction(database, execute) {
  database.execSync('BEGIN IMMEDIATE');
  try {
    const result = execute();
    database.execSync('COMMIT');
    return result;
  } catch (error) {
    // On SQLITE_FULL, SQLite has already rolled back, and a second ROLLBACK would hide `error`.
    if (database.isInTransactionSync()) database.execSync('ROLLBACK');
    throw error;
  }
}
