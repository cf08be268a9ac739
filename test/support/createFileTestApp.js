import { copyFileSync } from 'node:fs';
import { basename } from 'node:path';
import { exportDatabase } from '../../src/features/backup/services/exportDatabase';
import { pickExportFile } from '../../src/features/backup/services/pickExportFile';
import { restoreExportFile } from '../../src/features/backup/services/restoreCommands';
import { createFakeFileExporter } from '../fakes/createFakeFileExporter';
import { createFakeFileImporter } from '../fakes/createFakeFileImporter';
import { createTestApp } from './createTestApp';
import { openNodeDatabase } from './openNodeDatabase';
import { createTemporaryPath } from './temporaryDirectories';

function throwOnError(result) {
  if (result.error) throw new Error(`thunk failed with code ${result.error.code}`);
  return result;
}

/**
 * Creates a test app whose database is the real file at `databasePath`, with export and restore.
 * A suite that uses it calls `deleteTemporaryDirectories` afterwards.
 */
export function createFileTestApp({ databasePath = createTemporaryPath(), ...options } = {}) {
  const app = createTestApp({
    openDatabase: () => openNodeDatabase(databasePath),
    fileExporter: createFakeFileExporter({ databasePath }),
    fileImporter: createFakeFileImporter(),
    ...options,
  });

  return Object.assign(app, {
    databasePath,

    /** Resolves to the path of what a receiving app gets: the shared file with nothing beside it. */
    async exportFile() {
      throwOnError(await app.dispatch(exportDatabase()));
      const sharedPath = app.fileExporter.sharedPaths.at(-1);
      const receivedPath = createTemporaryPath(basename(sharedPath));
      copyFileSync(sharedPath, receivedPath);
      return receivedPath;
    },
    pickFile(filePath) {
      app.fileImporter.setPickedPath(filePath);
      return app.dispatch(pickExportFile());
    },
    async restoreFile(filePath) {
      const { file } = throwOnError(await app.pickFile(filePath));
      return throwOnError(app.dispatch(restoreExportFile({ file })));
    },
  });
}
