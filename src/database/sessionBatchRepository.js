// Each function handles a whole batch in one statement, passed as one JSON text, because
// expo-sqlite has a fixed cost for each call and for each bound or returned value.
import { RECORD_COLUMNS } from './recordColumns';

const COLUMNS = RECORD_COLUMNS.Session;

/** Returns a Map from id to `{ updatedAt, deleted }` for those of `sessions` that are stored. */
export function findSessionVersions(database, sessions) {
  const { rowsJson } = database.getFirstSync(
    `SELECT json_group_array(json_array(Session.id, updatedAt, deleted)) AS rowsJson
     FROM json_each(?) AS candidate JOIN Session ON Session.id = candidate.value`,
    [JSON.stringify(sessions.map((session) => session.id))],
  );
  const rows = JSON.parse(rowsJson);
  return new Map(
    rows.map(([id, updatedAt, deleted]) => [id, { updatedAt, deleted: deleted === 1 }]),
  );
}

/**
 * Returns those of `sessions` that overlap no stored live session. Live sessions never overlap each
 * other, so only the last one to start before a candidate's end needs a comparison.
 */
export function excludeStoredOverlaps(database, sessions) {
  const { indexesJson } = database.getFirstSync(
    `SELECT json_group_array(candidate.key) AS indexesJson FROM json_each(?1) AS candidate
     WHERE candidate.value ->> 'startAt' < (
       SELECT COALESCE(endAt, ?2) FROM Session
       WHERE deleted = 0 AND startAt < COALESCE(candidate.value ->> 'endAt', ?2)
       ORDER BY startAt DESC LIMIT 1)`,
    [JSON.stringify(sessions, ['startAt', 'endAt']), Number.MAX_SAFE_INTEGER],
  );
  const overlappingIndexes = new Set(JSON.parse(indexesJson));
  return sessions.filter((session, index) => !overlappingIndexes.has(index));
}

export function upsertSessions(database, sessions) {
  const values = COLUMNS.map((column) => `record ->> '${column}'`);
  const assignments = COLUMNS.map((column) => `${column} = excluded.${column}`);
  // MATERIALIZED parses each record once rather than once for each column.
  // Without a WHERE clause, SQLite would parse ON CONFLICT as the start of a join constraint.
  database.runSync(
    `WITH Batch AS MATERIALIZED (SELECT jsonb(value) AS record FROM json_each(?))
     INSERT INTO Session (${COLUMNS.join(', ')})
     SELECT ${values.join(', ')} FROM Batch WHERE TRUE
     ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}`,
    [JSON.stringify(sessions)],
  );
}
