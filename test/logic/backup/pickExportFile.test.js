import { statSync, truncateSync, writeFileSync } from 'node:fs';
import { discardExportFile } from '../../../src/features/backup/services/restoreCommands';
import { i18n } from '../../../src/i18n/translate';
import { createFileTestApp } from '../../support/createFileTestApp';
import {
  corruptFile,
  createHistoryFile,
  editFile,
  PAGE_BYTE_COUNT,
  readTables,
} from '../../support/databaseFiles';
import { generateHistory } from '../../support/generateHistory';
import { deleteTemporaryDirectories } from '../../support/temporaryDirectories';

let app;
let filePath;

beforeEach(() => {
  app = createFileTestApp();
  app.logSession(app.createPriority({ name: 'Chess' }), { startAt: '09:00', endAt: '10:00' });
  filePath = createHistoryFile(generateHistory({ seed: 1, dayCount: 10, now: app.clock.now() }));
});

afterEach(deleteTemporaryDirectories);

function truncateBy(byteCount) {
  truncateSync(filePath, statSync(filePath).size - byteCount);
}

function replaceWithDatabase(sql) {
  truncateSync(filePath, 0);
  editFile(filePath, sql);
}

test('returns what the file holds and the current counts', async () => {
  expect(await app.pickFile(filePath)).toEqual({
    file: expect.objectContaining({ name: 'timebudget.sqlite' }),
    fileCounts: { priorityCount: 12, sessionCount: 200 },
    currentCounts: { priorityCount: 1, sessionCount: 1 },
  });
});

test('does not count the tombstones in the file', async () => {
  editFile(filePath, 'UPDATE Session SET deleted = 1 WHERE rowid <= 50');

  const { fileCounts } = await app.pickFile(filePath);

  expect(fileCounts.sessionCount).toBe(150);
});

test('reports a cancelled picker', async () => {
  expect(await app.pickFile(null)).toEqual({ isCancelled: true });
});

test('reports a picker that fails', async () => {
  app.fileImporter.pickFile = () => Promise.reject(new Error('input stream was null'));

  expect(await app.pickFile(filePath)).toEqual({ error: { code: 'fileUnreadable' } });
});

test('deletes the copy when the restore is not confirmed', async () => {
  const { file } = await app.pickFile(filePath);

  app.dispatch(discardExportFile({ file }));

  expect(app.fileImporter.countCopies()).toBe(0);
});

test('refuses a file over 200 MB', async () => {
  const { pickFile } = app.fileImporter;
  app.fileImporter.pickFile = async () => ({ ...(await pickFile()), byteCount: 200_000_001 });

  expect(await app.pickFile(filePath)).toEqual({ error: { code: 'fileTooLarge' } });
});

describe.each([
  ['an empty file', 'fileEmpty', () => truncateSync(filePath, 0)],
  ['a short text file', 'fileNotSqlite', () => writeFileSync(filePath, 'id,name')],
  ['a long text file', 'fileNotSqlite', () => writeFileSync(filePath, 'id,name\n'.repeat(5000))],
  ['a foreign database', 'fileNotExport', () => replaceWithDatabase('CREATE TABLE Note (text)')],
  [
    'a foreign database with a high user_version',
    'fileNotExport',
    () => replaceWithDatabase('CREATE TABLE Note (text); PRAGMA user_version = 99'),
  ],
  [
    'a foreign database with the same table names',
    'fileNotExport',
    () => replaceWithDatabase('CREATE TABLE Priority (id, name); CREATE TABLE Session (id, token)'),
  ],
  [
    'a foreign application_id',
    'fileNotExport',
    () => editFile(filePath, 'PRAGMA application_id = 7'),
  ],
  ['a newer schema', 'fileNewerSchema', () => editFile(filePath, 'PRAGMA user_version = 99')],
  [
    'a newer schema with other columns',
    'fileNewerSchema',
    () => editFile(filePath, 'PRAGMA user_version = 99; ALTER TABLE Session DROP COLUMN note'),
  ],
  ['a file truncated to its header', 'fileDamaged', () => truncateSync(filePath, 100)],
  ['a file truncated by a page', 'fileDamaged', () => truncateBy(PAGE_BYTE_COUNT)],
  ['a file truncated by a byte', 'fileDamaged', () => truncateBy(1)],
  ['a corrupt schema format number', 'fileDamaged', () => corruptFile(filePath, 47, 48)],
  ['a corrupt schema page', 'fileDamaged', () => corruptFile(filePath, 100, PAGE_BYTE_COUNT)],
  [
    'a corrupt table page',
    'fileDamaged',
    () => corruptFile(filePath, PAGE_BYTE_COUNT, 2 * PAGE_BYTE_COUNT),
  ],
  ['a dropped table', 'fileDamaged', () => editFile(filePath, 'DROP TABLE Session')],
  [
    'a view in place of a table',
    'fileDamaged',
    () =>
      editFile(
        filePath,
        'ALTER TABLE Session RENAME TO Old; CREATE VIEW Session AS SELECT * FROM Old',
      ),
  ],
])('%s', (description, code, changeFile) => {
  beforeEach(() => {
    changeFile();
  });

  test(`is refused with the message for ${code}`, async () => {
    expect(await app.pickFile(filePath)).toEqual({ error: { code } });
    expect(i18n.exists(`backup.errors.${code}`)).toBe(true);
  });

  test('leaves the database unchanged and no copy', async () => {
    const tablesBefore = readTables(app.getDatabase());

    await app.pickFile(filePath);

    expect(readTables(app.getDatabase())).toEqual(tablesBefore);
    expect(app.fileImporter.countCopies()).toBe(0);
  });
});
