/** Returns `{ priorityCount, sessionCount }` of the rows that are not tombstones, valid or not. */
export function countLiveRecords(database) {
  return database.getFirstSync(
    `SELECT (SELECT COUNT(*) FROM Priority WHERE deleted IS NOT 1) AS priorityCount,
            (SELECT COUNT(*) FROM Session WHERE deleted IS NOT 1) AS sessionCount`,
  );
}
