/** Returns the table's only row, or null. */
export function findScheduledAlarm(database) {
  return database.getFirstSync('SELECT * FROM ScheduledAlarm');
}

export function deleteScheduledAlarm(database) {
  database.runSync('DELETE FROM ScheduledAlarm');
}

/** The fixed rowid makes this one statement replace the row of any earlier session. */
export function replaceScheduledAlarm(database, { sessionId, notificationId, fireAt }) {
  database.runSync(
    'INSERT OR REPLACE INTO ScheduledAlarm (rowid, sessionId, notificationId, fireAt) VALUES (1, ?, ?, ?)',
    [sessionId, notificationId, fireAt],
  );
}
