// The table is derived from the other tables at every launch, so its writes skip the disk sync.
function runWithoutDiskSync(database, sql, parameters = []) {
  database.execSync('PRAGMA synchronous = NORMAL');
  try {
    database.runSync(sql, parameters);
  } finally {
    database.execSync('PRAGMA synchronous = FULL');
  }
}

export function deleteScheduledAlarm(database) {
  // Without a WHERE clause, SQLite rewrites the table's page even when it is empty.
  runWithoutDiskSync(database, 'DELETE FROM ScheduledAlarm WHERE rowid = 1');
}

/** The fixed rowid makes this one statement replace the row of any earlier session. */
export function replaceScheduledAlarm(database, { sessionId, notificationId, fireAt }) {
  runWithoutDiskSync(
    database,
    'INSERT OR REPLACE INTO ScheduledAlarm (rowid, sessionId, notificationId, fireAt) VALUES (1, ?, ?, ?)',
    [sessionId, notificationId, fireAt],
  );
}
