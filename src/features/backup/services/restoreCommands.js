import { runAndClose } from '../../../database/runAndClose';
import { commitTransaction } from '../../../store/commitChanges';
import { defineCommand } from '../../../store/defineCommand';
import { enqueueWatchState } from '../../../store/enqueueWatchState';
import { restoreRecords } from './restoreRecords';
import { tryDeleteCopy } from './tryDeleteCopy';

/**
 * Takes the `{ file }` of `pickExportFile`. Returns `{ countsBefore, countsAfter, addedCounts,
 * overlappingCount, invalidCount }`. After an error `file` remains, for a retry or a discard.
 */
export const restoreExportFile = defineCommand((context, { file }) => {
  const { database, fileImporter, reportError } = context;
  const result = commitTransaction(context, (now) => {
    const counts = runAndClose(fileImporter.openCopy(file), (source) =>
      restoreRecords({ source, database, now }),
    );
    enqueueWatchState(database, now);
    return counts;
  });
  tryDeleteCopy(fileImporter, file, reportError);
  return result;
});

/** Takes the `{ file }` of `pickExportFile` and deletes that copy, if it still exists. */
export const discardExportFile = defineCommand(({ fileImporter, reportError }, { file }) => {
  tryDeleteCopy(fileImporter, file, reportError);
  return {};
});
