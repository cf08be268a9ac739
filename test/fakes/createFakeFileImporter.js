import { statSync } from 'node:fs';
import { basename } from 'node:path';
import { createFakeCopyCache } from './createFakeCopyCache';

/** A fileImporter whose picker returns the real file given to `setPickedPath`; null cancels. */
export function createFakeFileImporter() {
  const { createCopy, ...copyMethods } = createFakeCopyCache();
  let pickedPath = null;

  return {
    ...copyMethods,
    async pickFile() {
      if (pickedPath === null) return null;
      const { uri } = createCopy(pickedPath, 'import.sqlite');
      return { uri, name: basename(pickedPath), byteCount: statSync(uri).size };
    },

    setPickedPath(filePath) {
      pickedPath = filePath;
    },
  };
}
