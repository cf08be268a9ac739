/** Queues `record` for the watch. Replaces its earlier row, so a greater `id` means a newer write. */
export function enqueueRecord(database, entity, record, queuedAt) {
  database.runSync(
    'INSERT OR REPLACE INTO SyncOutbox (entity, entityId, payload, queuedAt) VALUES (?, ?, ?, ?)',
    [entity, record.id, JSON.stringify(record), queuedAt],
  );
}
