import { readFileSync, statSync, writeFileSync } from 'node:fs';
import { basename } from 'node:path';
import { exportDatabase } from '../../../src/features/backup/services/exportDatabase';
import { translate } from '../../../src/i18n/translate';
import { createFileTestApp } from '../../support/createFileTestApp';
import { createTestApp } from '../../support/createTestApp';
import { copyWithWal, editFile, queryFile } from '../../support/databaseFiles';
import {
  createTemporaryPath,
  deleteTemporaryDirectories,
} from '../../support/temporaryDirectories';

afterEach(deleteTemporaryDirectories);

function createAppWithReading() {
  const app = createFileTestApp();
  return { app, reading: app.createPriority({ name: 'Reading' }) };
}

function listPriorityNames(filePath) {
  return queryFile(filePath, 'SELECT name FROM Priority ORDER BY sortOrder').map((row) => row.name);
}

function createThrowingFunction(message) {
  return () => {
    throw new Error(message);
  };
}

describe('an open database', () => {
  test('exports 2 priorities and 5 sessions that are still in the WAL', async () => {
    const { app, reading } = createAppWithReading();
    app.createPriority({ name: 'Exercise' });
    const sessions = ['05', '06', '07', '08', '09'].map((hour) =>
      app.logSession(reading, { startAt: `${hour}:00`, endAt: `${hour}:30` }),
    );
    expect(statSync(`${app.databasePath}-wal`).size).toBeGreaterThan(0);

    const filePath = await app.exportFile();

    expect(queryFile(filePath, 'PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
    expect(listPriorityNames(filePath)).toEqual(['Reading', 'Exercise']);
    expect(queryFile(filePath, 'SELECT * FROM Session ORDER BY startAt')).toEqual(
      sessions.map((session) => ({ ...session, deleted: 0 })),
    );
  });

  test('exports the bytes of the live file', async () => {
    const { app } = createAppWithReading();

    const filePath = await app.exportFile();

    expect(readFileSync(filePath).equals(readFileSync(app.databasePath))).toBe(true);
  });

  test.each(['00:01', '23:59'])('names the file with the local date at %s', async (time) => {
    const app = createFileTestApp({ now: `2025-03-04T${time}` });

    expect(basename(await app.exportFile())).toBe('timebudget-2025-03-04.sqlite');
  });

  test('includes later writes in a second export on the same day', async () => {
    const { app } = createAppWithReading();
    await app.exportFile();
    app.createPriority({ name: 'Exercise' });

    expect(listPriorityNames(await app.exportFile())).toEqual(['Reading', 'Exercise']);
  });
});

describe('a failure', () => {
  test('reports a copy that runs out of storage', async () => {
    const { app } = createAppWithReading();
    app.fileExporter.setStorageFull(true);

    const { error } = await app.dispatch(exportDatabase());

    expect(translate(`backup.errors.${error.code}`)).toBe('Export failed: not enough storage.');
  });

  test('reports a checkpoint that runs out of storage', async () => {
    const { app } = createAppWithReading();
    app.getDatabase().getFirstSync = createThrowingFunction('database or disk is full');

    expect(await app.dispatch(exportDatabase())).toEqual({ error: { code: 'exportStorageFull' } });
  });

  test('shares nothing after an incomplete checkpoint', async () => {
    const { app } = createAppWithReading();
    jest.spyOn(app.getDatabase(), 'getFirstSync').mockReturnValueOnce({ busy: 1 });

    const result = await app.dispatch(exportDatabase());

    expect(result).toEqual({ error: { code: 'exportFailed' } });
    expect(app.fileExporter.sharedPaths).toEqual([]);
  });

  test('deletes the copy when the share sheet fails', async () => {
    const { app } = createAppWithReading();
    app.fileExporter.shareCopy = () => Promise.reject(new Error('no current activity'));

    const result = await app.dispatch(exportDatabase());

    expect(result).toEqual({ error: { code: 'exportFailed' } });
    expect(app.fileExporter.countCopies()).toBe(0);
  });

  test('resolves when the copy cannot be deleted either', async () => {
    const { app } = createAppWithReading();
    app.fileExporter.shareCopy = () => Promise.reject(new Error('no current activity'));
    app.fileExporter.deleteCopy = createThrowingFunction('permission denied');

    expect(await app.dispatch(exportDatabase())).toEqual({ error: { code: 'exportFailed' } });
  });
});

describe('a database that failed to open', () => {
  function createUnopenedApp(databasePath) {
    return createFileTestApp({
      databasePath,
      openDatabase: createThrowingFunction('disk I/O error'),
    });
  }

  test('exports the writes that are still in its WAL', async () => {
    const app = createUnopenedApp(copyWithWal(createAppWithReading().app.databasePath));

    expect(listPriorityNames(await app.exportFile())).toEqual(['Reading']);
  });

  test('leaves the file and its WAL untouched', async () => {
    const databasePath = copyWithWal(createAppWithReading().app.databasePath);
    const readFiles = () =>
      ['', '-wal'].map((suffix) => readFileSync(databasePath + suffix, 'hex'));
    const filesBefore = readFiles();

    await createUnopenedApp(databasePath).exportFile();

    expect(readFiles()).toEqual(filesBefore);
  });

  test('exports the writes in the WAL when the schema is malformed', async () => {
    const { app: crashedApp } = createAppWithReading();
    crashedApp
      .getDatabase()
      .execSync(
        "PRAGMA writable_schema = ON; UPDATE sqlite_schema SET sql = 'CREATE (' WHERE name = 'Setting'",
      );
    const app = createUnopenedApp(copyWithWal(crashedApp.databasePath));

    expect(readFileSync(await app.exportFile()).includes('Reading')).toBe(true);
  });

  test('exports a file with a newer schema', async () => {
    const databasePath = await createAppWithReading().app.exportFile();
    editFile(databasePath, 'PRAGMA user_version = 99');

    const filePath = await createFileTestApp({ databasePath }).exportFile();

    expect(queryFile(filePath, 'PRAGMA user_version')).toEqual([{ user_version: 99 }]);
  });

  test('exports a file that is not SQLite as it is', async () => {
    const databasePath = createTemporaryPath();
    writeFileSync(databasePath, 'not a database');

    const filePath = await createFileTestApp({ databasePath }).exportFile();

    expect(readFileSync(filePath, 'utf8')).toBe('not a database');
  });
});

describe('cleanup', () => {
  test('deletes old exports at launch', () => {
    const deleteOldExports = jest.fn();

    createTestApp({ fileExporter: { deleteOldExports } });

    expect(deleteOldExports).toHaveBeenCalledTimes(1);
  });

  test('reports a failure and still launches', () => {
    const deleteOldExports = createThrowingFunction('permission denied');

    const app = createTestApp({ fileExporter: { deleteOldExports } });

    expect(app.reportedErrors).toEqual([new Error('permission denied')]);
  });
});
