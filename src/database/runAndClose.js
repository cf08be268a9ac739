/** Returns `execute(database)`, and closes `database` whether or not that throws. */
export function runAndClose(database, execute) {
  try {
    return execute(database);
  } finally {
    database.closeSync();
  }
}
