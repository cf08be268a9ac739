function convertRow(row) {
  return { ...row, deleted: row.deleted === 1 };
}

function querySessions(database, clauses, parameters = []) {
  return database.getAllSync(`SELECT * FROM Session ${clauses}`, parameters).map(convertRow);
}

/** Returns the session with `id`, which can be a tombstone, or null. */
export function findSession(database, id) {
  return querySessions(database, 'WHERE id = ?', [id])[0] ?? null;
}

export function findRunningSession(database) {
  return querySessions(database, 'WHERE deleted = 0 AND endAt IS NULL')[0] ?? null;
}

export function findLatestSession(database) {
  return querySessions(database, 'WHERE deleted = 0 ORDER BY startAt DESC LIMIT 1')[0] ?? null;
}

/**
 * Returns the live sessions that overlap [startAt, endAt), oldest first; a null `endAt` is unbounded.
 * Live sessions never overlap, so the index scan begins at the last one to start by `startAt`.
 */
export function listSessionsInRange(database, { startAt, endAt }) {
  return querySessions(
    database,
    `WHERE deleted = 0
       AND startAt >= COALESCE(
         (SELECT MAX(startAt) FROM Session WHERE deleted = 0 AND startAt <= ?1), ?1)
       AND startAt < ?2
       AND (endAt IS NULL OR endAt > ?1)
     ORDER BY startAt`,
    [startAt, endAt ?? Number.MAX_SAFE_INTEGER],
  );
}

/**
 * Returns the other live sessions that the overlap rule needs for `session`, however long it is:
 * the last to start before it and the next two, of which the first can share its `startAt`.
 */
export function listAdjacentSessions(database, { id, startAt }) {
  const others = 'WHERE deleted = 0 AND id <> ?';
  return [
    ...querySessions(database, `${others} AND startAt < ? ORDER BY startAt DESC LIMIT 1`, [
      id,
      startAt,
    ]),
    ...querySessions(database, `${others} AND startAt >= ? ORDER BY startAt LIMIT 2`, [
      id,
      startAt,
    ]),
  ];
}

export function listSessionsOfPriority(database, priorityId) {
  return querySessions(database, 'WHERE deleted = 0 AND priorityId = ? ORDER BY startAt', [
    priorityId,
  ]);
}

export function countSessionsOfPriority(database, priorityId) {
  return database.getFirstSync(
    'SELECT COUNT(*) AS sessionCount FROM Session WHERE deleted = 0 AND priorityId = ?',
    [priorityId],
  ).sessionCount;
}

/** Avoids INSERT OR REPLACE, which would resolve a second running session by deleting the first. */
export function upsertSession(database, session) {
  database.runSync(
    `INSERT INTO Session (id, priorityId, startAt, endAt, note, source, createdAt, updatedAt, deleted)
     VALUES (?1, ?2, ?3, ?4, ?5, ?6, ?7, ?8, ?9)
     ON CONFLICT (id) DO UPDATE SET priorityId = ?2, startAt = ?3, endAt = ?4, note = ?5,
       source = ?6, createdAt = ?7, updatedAt = ?8, deleted = ?9`,
    [
      session.id,
      session.priorityId,
      session.startAt,
      session.endAt,
      session.note,
      session.source,
      session.createdAt,
      session.updatedAt,
      Number(session.deleted),
    ],
  );
}
