import { Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { HOUR_MS } from '../domain/time';
import { createCopy, deleteCopiesCreatedBefore, deleteCopy, openCopy } from './databaseCopies';
import { getDatabaseFile, getWalFile } from './databaseFile';

/** `shareAsync` resolves before the receiving app has read the file, which can outlast a relaunch. */
const COPY_RETENTION_MS = HOUR_MS;

/**
 * iOS reports a full disk only in localized text, so the free space decides. Android counts
 * reserved blocks as free, but its message is never localized.
 */
function isOutOfSpace(error, requiredByteCount) {
  return (
    Paths.availableDiskSpace < requiredByteCount ||
    error.message.includes('No space left on device')
  );
}

/**
 * Copies the database to `fileName`, along with its WAL unless that is empty. Returns
 * `{ uri, hasWal }`. On a full disk, throws an error whose `code` is 'ENOSPC'.
 */
function copyDatabase(fileName) {
  const databaseFile = getDatabaseFile();
  const walFile = getWalFile(databaseFile);
  const walByteCount = walFile.exists ? walFile.size : 0;
  const hasWal = walByteCount > 0;
  try {
    const { uri } = createCopy(fileName, (file) => {
      databaseFile.copySync(file);
      if (hasWal) walFile.copySync(getWalFile(file));
    });
    return { uri, hasWal };
  } catch (cause) {
    const requiredByteCount = databaseFile.size + walByteCount;
    if (!isOutOfSpace(cause, requiredByteCount)) throw cause;
    const error = new Error(`no space for requiredByteCount ${requiredByteCount}`, { cause });
    throw Object.assign(error, { code: 'ENOSPC' });
  }
}

export const fileExporter = {
  copyDatabase,
  openCopy,
  deleteCopy,
  shareCopy: ({ uri }) => shareAsync(uri, { mimeType: 'application/vnd.sqlite3' }),
  deleteOldExports: () => deleteCopiesCreatedBefore(Date.now() - COPY_RETENTION_MS),
};
