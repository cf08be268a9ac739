import { File } from 'expo-file-system';
import { defaultDatabaseDirectory } from 'expo-sqlite';

export const DATABASE_NAME = 'timebudget.sqlite';

export function getDatabaseFile() {
  // expo-sqlite reports a plain path, and expo-file-system accepts only URIs.
  return new File('file:///', defaultDatabaseDirectory, DATABASE_NAME);
}

/** Returns the write-ahead log that SQLite pairs with `databaseFile`. */
export function getWalFile(databaseFile) {
  return new File(`${databaseFile.uri}-wal`);
}
