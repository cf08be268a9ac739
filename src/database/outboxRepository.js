/** Queues `record` for the watch. Replaces its earlier row, so a greater `id` means a newer write. */
export function enqueueRecord(database, entity, record, queuedAt) {
  database.runSync(
    'INSERT OR REPLACE INTO SyncOutbox (entity, entityId, payload, queuedAt) VALUES (?, ?, ?, ?)',
    [entity, record.id, JSON.stringify(record), queuedAt],
  );
}

/** Returns `{ entity, record }` for the newest `limit` rows, newest first. */
export function listOutboxEntries(database, limit) {
  return database
    .getAllSync('SELECT entity, payload FROM SyncOutbox ORDER BY id DESC LIMIT ?', [limit])
    .map(({ entity, payload }) => ({ entity, record: JSON.parse(payload) }));
}

export function countOutboxRows(database) {
  return database.getFirstSync('SELECT COUNT(*) AS rowCount FROM SyncOutbox').rowCount;
}

/** Returns the queued version of a record, or null. */
export function findQueuedRecord(database, entity, entityId) {
  const row = database.getFirstSync(
    'SELECT payload FROM SyncOutbox WHERE entity = ? AND entityId = ?',
    [entity, entityId],
  );
  return row && JSON.parse(row.payload);
}

export function dequeueRecord(database, entity, entityId) {
  database.runSync('DELETE FROM SyncOutbox WHERE entity = ? AND entityId = ?', [entity, entityId]);
}

export function deleteOutboxRowsBefore(database, cutoffAt) {
  database.runSync('DELETE FROM SyncOutbox WHERE queuedAt < ?', [cutoffAt]);
}
