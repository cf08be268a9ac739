import { copyFileSync, readFileSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { SCHEMA_VERSION } from '../../../src/database/migrations';
import { prepareDatabase, readSchemaVersion } from '../../../src/database/prepareDatabase';
import { selectOpenErrorCode } from '../../../src/store/selectors';
import { createFileTestApp } from '../../support/createFileTestApp';
import { copyWithWal, editFile, PAGE_BYTE_COUNT, readTables } from '../../support/databaseFiles';
import { injectStatementFailure } from '../../support/injectStatementFailure';
import { openNodeDatabase } from '../../support/openNodeDatabase';
import {
  createTemporaryPath,
  deleteTemporaryDirectories,
} from '../../support/temporaryDirectories';

// Written by schema version 1 at FIXTURE_SAVED_AT. It is never regenerated.
const FIXTURE_PATH = join(__dirname, '../../fixtures/schema-version-1.sqlite');
const FIXTURE_SAVED_AT = Date.parse('2027-01-08T12:00Z');

let databasePath;

beforeEach(() => {
  databasePath = createTemporaryPath();
  copyFileSync(FIXTURE_PATH, databasePath);
});

afterEach(deleteTemporaryDirectories);

function launchApp(options) {
  return createFileTestApp({ databasePath, now: FIXTURE_SAVED_AT, ...options });
}

describe('the saved version 1 database', () => {
  test('migrates to the schema of a new installation', () => {
    const readSchema = (app) =>
      app.getDatabase().getAllSync('SELECT name, sql FROM sqlite_schema ORDER BY name');

    const app = launchApp();

    expect(readSchemaVersion(app.getDatabase())).toBe(SCHEMA_VERSION);
    expect(readSchema(app)).toEqual(readSchema(createFileTestApp()));
  });

  test('opens with its priorities', () => {
    expect(launchApp().listPriorities()).toMatchObject([
      { name: 'Reading', colour: '#2563EB', dailyBudgetMin: 90, alarmLeadMin: 5, archived: false },
      { name: 'Чтение 📚', dailyBudgetMin: 30, alarmLeadMin: 0, archived: true },
    ]);
  });

  test('opens with its sessions', () => {
    expect(launchApp().listSessions()).toMatchObject([
      {
        startAt: Date.parse('2027-01-06T23:30Z'),
        endAt: Date.parse('2027-01-07T00:20Z'),
        note: null,
      },
      {
        startAt: Date.parse('2027-01-08T09:00Z'),
        endAt: Date.parse('2027-01-08T09:40Z'),
        note: 'Chapter 4',
      },
      { startAt: FIXTURE_SAVED_AT, endAt: null },
    ]);
  });

  test('opens with its settings', () => {
    expect(launchApp().getState().data.settings).toMatchObject({
      appearance: 'dark',
      neglectHour: 16,
    });
  });

  test('restores as an export', async () => {
    const app = createFileTestApp({ now: FIXTURE_SAVED_AT });

    const { addedCounts } = await app.restoreFile(databasePath);

    expect(addedCounts).toEqual({ priorityCount: 2, sessionCount: 3 });
  });
});

describe.each([
  ['a newer database', 'newerSchema', () => editFile(databasePath, 'PRAGMA user_version = 99')],
  ['a file that is not SQLite', 'openFailed', () => writeFileSync(databasePath, 'not a database')],
  ['a truncated database', 'openFailed', () => truncateSync(databasePath, PAGE_BYTE_COUNT)],
])('%s', (description, expectedCode, changeFile) => {
  beforeEach(() => {
    changeFile();
  });

  test(`fails to open with ${expectedCode}`, () => {
    expect(selectOpenErrorCode(launchApp().getState())).toBe(expectedCode);
  });

  test('is untouched by the launch and by a retry', () => {
    const bytesBefore = readFileSync(databasePath);

    launchApp().runtime.openDatabase();

    expect(readFileSync(databasePath).equals(bytesBefore)).toBe(true);
  });
});

test('a retry loads the data once the cause has passed', () => {
  const openDatabase = jest.fn(() => openNodeDatabase(databasePath));
  openDatabase.mockImplementationOnce(() => {
    throw new Error('unable to open database file');
  });
  const app = launchApp({ openDatabase });

  app.runtime.openDatabase();

  expect(selectOpenErrorCode(app.getState())).toBeNull();
  expect(app.listPriorities()).toHaveLength(2);
});

test('a write survives a kill of the app before any checkpoint', () => {
  const app = launchApp();
  const piano = app.createPriority({ name: 'Piano' });

  const relaunchedApp = launchApp({ databasePath: copyWithWal(databasePath) });

  expect(relaunchedApp.listPriorities()).toContainEqual(piano);
});

test('a migration creates no table, whichever statement fails', () => {
  const database = openNodeDatabase(createTemporaryPath());
  const errorMessages = [];

  for (let failingIndex = 0; readSchemaVersion(database) === 0; failingIndex += 1) {
    expect(readTables(database)).toEqual({});
    try {
      injectStatementFailure(database, failingIndex, () => prepareDatabase(database));
    } catch (error) {
      expect(error.message).toContain('injected failure');
      errorMessages.push(error.message);
    }
  }

  expect(errorMessages.length).toBeGreaterThan(SCHEMA_VERSION);
  expect(readSchemaVersion(database)).toBe(SCHEMA_VERSION);
});
