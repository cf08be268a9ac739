const TABLE_BY_ENTITY = { priority: 'Priority', session: 'Session' };

/** Removes the tombstones last updated before `cutoffAt`, except those still in the outbox. */
export function deleteTombstonesBefore(database, cutoffAt) {
  for (const [entity, table] of Object.entries(TABLE_BY_ENTITY)) {
    database.runSync(
      `DELETE FROM ${table}
       WHERE deleted = 1
         AND updatedAt < ?
         AND NOT EXISTS (SELECT 1 FROM SyncOutbox WHERE entity = ? AND entityId = ${table}.id)`,
      [cutoffAt, entity],
    );
  }
}
