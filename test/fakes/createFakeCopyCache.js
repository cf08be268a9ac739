import { copyFileSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { openNodeDatabase } from '../support/openNodeDatabase';
import { createTemporaryDirectory } from '../support/temporaryDirectories';

/** Holds database copies in a temporary directory. The `uri` of a copy is its file path. */
export function createFakeCopyCache() {
  const cacheDirectory = createTemporaryDirectory();
  return {
    createCopy(sourcePath, fileName) {
      const uri = join(mkdtempSync(join(cacheDirectory, 'copy-')), fileName);
      copyFileSync(sourcePath, uri);
      return { uri };
    },
    openCopy: ({ uri }) => openNodeDatabase(uri),
    deleteCopy: ({ uri }) => rmSync(dirname(uri), { recursive: true, force: true }),
    countCopies: () => readdirSync(cacheDirectory).length,
  };
}
