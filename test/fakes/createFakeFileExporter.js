import { copyFileSync, statSync } from 'node:fs';
import { createFakeCopyCache } from './createFakeCopyCache';

/** A fileExporter that copies the real file at `databasePath` and records each shared path. */
export function createFakeFileExporter({ databasePath }) {
  const { createCopy, ...copyMethods } = createFakeCopyCache();
  const sharedPaths = [];
  let isStorageFull = false;

  return {
    ...copyMethods,
    copyDatabase(fileName) {
      if (isStorageFull)
        throw Object.assign(new Error('isStorageFull is true'), { code: 'ENOSPC' });
      const { uri } = createCopy(databasePath, fileName);
      const hasWal = statSync(`${databasePath}-wal`, { throwIfNoEntry: false })?.size > 0;
      if (hasWal) copyFileSync(`${databasePath}-wal`, `${uri}-wal`);
      return { uri, hasWal };
    },
    async shareCopy({ uri }) {
      sharedPaths.push(uri);
    },
    deleteOldExports() {},

    sharedPaths,
    setStorageFull(isFull) {
      isStorageFull = isFull;
    },
  };
}
