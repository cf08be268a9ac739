// expo-sqlite gives every failure the same `code`, so only SQLite's message identifies the cause.

/** SQLITE_FULL */
export function isDiskFullError(error) {
  return error.message.includes('database or disk is full');
}

/** SQLITE_NOTADB */
export function isNotDatabaseError(error) {
  return error.message.includes('file is not a database');
}

/** SQLITE_CORRUPT, or an invalid schema format number in the header */
export function isCorruptionError(error) {
  return /disk image is malformed|malformed database schema|unsupported file format/.test(
    error.message,
  );
}
