// Reads the live rows of a picked export through its own connection, `source`. A SQLite tool may
// have changed any value, constraint or index, so the records are unvalidated.
import { RECORD_COLUMNS } from './recordColumns';

export const SESSION_BATCH_SIZE = 2000;

/** Any other value maps to undefined, which fails validation. */
const BOOLEAN_BY_INTEGER = new Map([
  [0, false],
  [1, true],
]);

/**
 * Fetches the rows as one JSON text, because expo-sqlite converts each column of each row
 * separately. Omits a row that holds a BLOB, which is invalid and has no JSON form.
 */
function queryLiveRows(source, { table, condition = 'TRUE', order, parameters = [] }) {
  const columns = RECORD_COLUMNS[table];
  const members = columns.map((column) => `'${column}', ${column}`).join(', ');
  const types = columns.map((column) => `typeof(${column})`).join(', ');
  const { rowsJson } = source.getFirstSync(
    `SELECT json_group_array(json_object(${members}) ORDER BY ${order}) AS rowsJson
     FROM ${table} WHERE deleted IS NOT 1 AND ${condition} AND 'blob' NOT IN (${types})`,
    parameters,
  );
  return JSON.parse(rowsJson).map((row) => ({
    ...row,
    deleted: BOOLEAN_BY_INTEGER.get(row.deleted),
  }));
}

/** Returns the priorities in the user's order. */
export function readExportedPriorities(source) {
  const rows = queryLiveRows(source, { table: 'Priority', order: 'sortOrder, id' });
  return rows.map((row) => ({ ...row, archived: BOOLEAN_BY_INTEGER.get(row.archived) }));
}

/** Yields the ended sessions, one for each id, in order of `endAt`, SESSION_BATCH_SIZE at a time. */
export function* readEndedSessionBatches(source) {
  const order = 'endAt, startAt, id';
  // No index has this order. Sorting the rowids once spares each batch a scan of the table.
  source.execSync(
    `CREATE TEMP TABLE SessionOrder AS
     SELECT MIN(rowid) AS sessionRowid FROM Session
     WHERE deleted IS NOT 1 AND endAt IS NOT NULL GROUP BY id ORDER BY ${order}`,
  );
  const { rowCount } = source.getFirstSync('SELECT COUNT(*) AS rowCount FROM SessionOrder');
  for (let offset = 0; offset < rowCount; offset += SESSION_BATCH_SIZE) {
    yield queryLiveRows(source, {
      table: 'Session',
      condition: 'rowid IN (SELECT sessionRowid FROM SessionOrder WHERE rowid BETWEEN ? AND ?)',
      order,
      parameters: [offset + 1, offset + SESSION_BATCH_SIZE],
    });
  }
}

/** Returns the sessions without an end, newest first. Only an edited file has more than one. */
export function readRunningSessions(source) {
  return queryLiveRows(source, {
    table: 'Session',
    condition: 'endAt IS NULL',
    order: 'startAt DESC, id',
  });
}

/** Returns when the file was exported with a session running, or null if it does not say. */
export function readExportTime(source) {
  const { columnCount } = source.getFirstSync(
    "SELECT COUNT(*) AS columnCount FROM pragma_table_info('Setting') WHERE name IN ('key', 'value')",
  );
  if (columnCount < 2) return null;
  const row = source.getFirstSync(
    "SELECT CAST(value AS INTEGER) AS exportedAt FROM Setting WHERE key = 'exportedAt'",
  );
  return row?.exportedAt ?? null;
}
