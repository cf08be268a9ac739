import { findSession } from './sessionRepository';

/**
 * Returns the other live sessions that the overlap rule needs for `session`, however long it is:
 * the last to start before it and the next two, of which the first can share its `startAt`.
 */
export function listAdjacentSessions(database, session) {
  const otherIds = 'SELECT id FROM Session WHERE deleted = 0 AND id <> ?1';
  const rows = database.getAllSync(
    `SELECT id FROM (${otherIds} AND startAt < ?2 ORDER BY startAt DESC LIMIT 1)
     UNION ALL
     SELECT id FROM (${otherIds} AND startAt >= ?2 ORDER BY startAt LIMIT 2)`,
    [session.id, session.startAt],
  );
  return rows.map(({ id }) => findSession(database, id));
}
