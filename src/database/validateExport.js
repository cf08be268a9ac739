import { enlargePageCache } from './enlargePageCache';
import { APPLICATION_ID, SCHEMA_VERSION } from './migrations';
import { readSchemaVersion } from './prepareDatabase';
import { RECORD_COLUMNS } from './recordColumns';

function hasRequiredColumns(source) {
  return Object.entries(RECORD_COLUMNS).every(([table, columns]) => {
    const { columnCount } = source.getFirstSync(
      `SELECT COUNT(*) AS columnCount
       FROM pragma_table_list(?1) AS tableEntry, pragma_table_info(?1) AS columnEntry
       WHERE tableEntry.type = 'table'
         AND columnEntry.name COLLATE NOCASE IN (SELECT value FROM json_each(?2))`,
      [table, JSON.stringify(columns)],
    );
    return columnCount === columns.length;
  });
}

/** SQLite pads a partial last page with zeros, which `integrity_check` does not always detect. */
function isTruncated(source, byteCount) {
  const { expectedByteCount } = source.getFirstSync(
    'SELECT page_count * page_size AS expectedByteCount FROM pragma_page_count, pragma_page_size',
  );
  return byteCount < expectedByteCount;
}

function passesIntegrityCheck(source) {
  enlargePageCache(source);
  // A row that violates a CHECK constraint is skipped as invalid; the file is still intact.
  source.execSync('PRAGMA ignore_check_constraints = ON');
  return source.getFirstSync('PRAGMA integrity_check(1)').integrity_check === 'ok';
}

/**
 * Returns the error that prevents a restore from `source`, a file of `byteCount` bytes, or null.
 * Throws SQLite's error when the header or the schema is unreadable.
 */
export function validateExport(source, byteCount) {
  const applicationId = source.getFirstSync('PRAGMA application_id').application_id;
  const hasColumns = hasRequiredColumns(source);
  // A file rebuilt from an SQL dump keeps the tables, but its application_id is 0.
  const isExport = applicationId === APPLICATION_ID || (applicationId === 0 && hasColumns);
  if (!isExport) return { code: 'fileNotExport' };
  if (readSchemaVersion(source) > SCHEMA_VERSION) return { code: 'fileNewerSchema' };

  const isIntact = hasColumns && !isTruncated(source, byteCount) && passesIntegrityCheck(source);
  return isIntact ? null : { code: 'fileDamaged' };
}
