// expo-sqlite gives every failure the same `code`, so only SQLite's message identifies the cause.

/** SQLITE_FULL */
export function isDiskFullError(error) {
  return error.message.includes('database or disk is full');
}

/** SQLITE_NOTADB */
export function isNotDatabaseError(error) {
  return error.message.includes('file is not a database');
}

/** SQLITE_CORRUPT */
export function isCorruptionError(error) {
  return /database disk image is malformed|malformed database schema/.test(error.message);
}
