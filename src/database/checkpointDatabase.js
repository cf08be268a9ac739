/** Moves every committed write from the WAL into the main file, and empties the WAL. */
export function checkpointDatabase(database) {
  const { busy } = database.getFirstSync('PRAGMA wal_checkpoint(TRUNCATE)');
  if (busy !== 0) throw new Error(`wal_checkpoint returned busy = ${busy}`);
}
