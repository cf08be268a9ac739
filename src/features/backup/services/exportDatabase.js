import { lightFormat } from 'date-fns/lightFormat';
import { checkpointDatabase } from '../../../database/checkpointDatabase';
import { runAndClose } from '../../../database/runAndClose';
import { writeSetting } from '../../../database/settingRepository';
import {
  isCorruptionError,
  isDiskFullError,
  isNotDatabaseError,
} from '../../../database/sqliteErrors';
import { selectRunningSession } from '../../../store/selectors';
import { tryDeleteCopy } from './tryDeleteCopy';

/** Moves the copied WAL into the copy, which leaves the original files untouched. */
function checkpointCopy(fileExporter, copy) {
  try {
    runAndClose(fileExporter.openCopy(copy), checkpointDatabase);
  } catch (error) {
    // The pragma needs a readable schema. Closing the connection also checkpoints, and needs none.
    if (!isCorruptionError(error) && !isNotDatabaseError(error)) throw error;
  }
}

/**
 * Opens the share sheet with a copy of the database file, also when the database failed to open.
 * Resolves to `{}`, or to `{ error }` with the code 'exportStorageFull' or 'exportFailed'.
 */
export function exportDatabase() {
  return async (dispatch, getState, { database, clock, fileExporter, reportError }) => {
    const fileName = `timebudget-${lightFormat(clock.now(), 'yyyy-MM-dd')}.sqlite`;
    let copy = null;
    try {
      // A much later restore ends the running session at this time.
      if (selectRunningSession(getState())) writeSetting(database, 'exportedAt', clock.now());
      // Both calls are synchronous, so no write lands between the checkpoint and the copy.
      if (database) checkpointDatabase(database);
      copy = fileExporter.copyDatabase(fileName);
      if (copy.hasWal) checkpointCopy(fileExporter, copy);
      await fileExporter.shareCopy(copy);
      return {};
    } catch (cause) {
      reportError(cause);
      if (copy) tryDeleteCopy(fileExporter, copy, reportError);
      const isStorageFull = cause.code === 'ENOSPC' || isDiskFullError(cause);
      return { error: { code: isStorageFull ? 'exportStorageFull' : 'exportFailed' } };
    }
  };
}
