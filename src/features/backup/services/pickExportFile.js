import { countLiveRecords } from '../../../database/countLiveRecords';
import { runAndClose } from '../../../database/runAndClose';
import { isCorruptionError, isNotDatabaseError } from '../../../database/sqliteErrors';
import { validateExport } from '../../../database/validateExport';
import { tryDeleteCopy } from './tryDeleteCopy';

const MAX_FILE_BYTE_COUNT = 200_000_000;

function inspectFile({ database, fileImporter }, file) {
  if (file.byteCount === 0) return { error: { code: 'fileEmpty' } };
  if (file.byteCount > MAX_FILE_BYTE_COUNT) return { error: { code: 'fileTooLarge' } };

  return runAndClose(fileImporter.openCopy(file), (source) => {
    const error = validateExport(source, file.byteCount);
    if (error) return { error };
    return {
      file,
      fileCounts: countLiveRecords(source),
      currentCounts: countLiveRecords(database),
    };
  });
}

function getReadErrorCode(cause) {
  if (isNotDatabaseError(cause)) return 'fileNotSqlite';
  return isCorruptionError(cause) ? 'fileDamaged' : 'fileUnreadable';
}

/**
 * Shows the document picker and inspects a copy of the picked file; changes no data. Resolves to
 * `{ isCancelled: true }`, `{ error }` or `{ file, fileCounts, currentCounts }`. The copy `file`
 * remains until it is passed to `restoreExportFile` or `discardExportFile`.
 */
export function pickExportFile() {
  return async (dispatch, getState, services) => {
    const { fileImporter, reportError } = services;
    let file = null;
    let result;
    try {
      file = await fileImporter.pickFile();
      result = file ? inspectFile(services, file) : { isCancelled: true };
    } catch (cause) {
      reportError(cause);
      result = { error: { code: getReadErrorCode(cause) } };
    }
    if (file && result.error) tryDeleteCopy(fileImporter, file, reportError);
    return result;
  };
}
