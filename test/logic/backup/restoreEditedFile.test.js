import { renameSync } from 'node:fs';
import { createFileTestApp } from '../../support/createFileTestApp';
import { createHistoryFile, editFile } from '../../support/databaseFiles';
import { generateHistory } from '../../support/generateHistory';
import { parseLocalTime } from '../../support/parseLocalTime';
import {
  createTemporaryPath,
  deleteTemporaryDirectories,
} from '../../support/temporaryDirectories';

const { priorities, sessions } = generateHistory({
  seed: 2,
  dayCount: 3,
  now: parseLocalTime('12:00'),
});

const DROP_SESSION_CONSTRAINTS = `
  CREATE TABLE Rebuilt AS SELECT * FROM Session;
  DROP TABLE Session;
  ALTER TABLE Rebuilt RENAME TO Session;`;

let app;
let filePath;

beforeEach(() => {
  app = createFileTestApp({ now: '12:00' });
  filePath = createHistoryFile({ priorities, sessions });
});

afterEach(deleteTemporaryDirectories);

function restoreAfterEdit(sql) {
  editFile(filePath, `PRAGMA ignore_check_constraints = ON; ${sql}`);
  return app.restoreFile(filePath);
}

test('restores a renamed file', async () => {
  const renamedPath = createTemporaryPath('my backup (1).bin');
  renameSync(filePath, renamedPath);

  await app.restoreFile(renamedPath);

  expect(app.listSessions()).toEqual(sessions);
});

test.each([
  ['VACUUM', 'VACUUM'],
  [
    'another journal mode and page size',
    'PRAGMA journal_mode = DELETE; PRAGMA page_size = 1024; VACUUM',
  ],
  ['the header of a reimported dump', 'PRAGMA application_id = 0; PRAGMA user_version = 0'],
  ['an extra table and view', 'CREATE TABLE SessionOrder (a); CREATE VIEW Report AS SELECT 1'],
  ['a full-text table', 'CREATE VIRTUAL TABLE NoteSearch USING fts5(note)'],
  ['extra columns', 'ALTER TABLE Session ADD mood DEFAULT 3; ALTER TABLE Priority ADD icon'],
  [
    'the other tables dropped',
    'DROP TABLE Setting; DROP TABLE SyncOutbox; DROP TABLE ScheduledAlarm',
  ],
  ['no constraints or indexes', DROP_SESSION_CONSTRAINTS],
  ['a column name in another case', 'ALTER TABLE Session RENAME startAt TO STARTAT'],
  ['the rows in reverse order', 'UPDATE Session SET rowid = -rowid'],
  ['lower-case colours', 'UPDATE Priority SET colour = lower(colour)'],
  ['padded names', "UPDATE Priority SET name = '  ' || name || char(10)"],
])('restores every record of a file saved with %s', async (description, sql) => {
  await restoreAfterEdit(sql);

  expect(app.listPriorities()).toEqual(priorities);
  expect(app.listSessions()).toEqual(sessions);
});

test.each([
  ["'  Chapter 4 '", 'Chapter 4'],
  ["''", null],
])('stores the note %s as %p', async (sqlValue, expectedNote) => {
  await restoreAfterEdit(`UPDATE Session SET note = ${sqlValue} WHERE rowid = 1`);

  expect(app.listSessions()[0].note).toBe(expectedNote);
});

test.each([
  "id = ''",
  "priorityId = 'unknown'",
  "startAt = '2027-01-05 09:00'",
  'startAt = startAt + 0.5',
  'startAt = -1',
  'endAt = startAt',
  'endAt = 9223372036854775807',
  'endAt = 1e999',
  "endAt = ''",
  "note = printf('%.201c', 'a')",
  "note = x'00'",
  "source = 'tablet'",
  'deleted = 2',
])('skips and counts a session with %s', async (assignment) => {
  const { invalidCount } = await restoreAfterEdit(
    `UPDATE Session SET ${assignment} WHERE rowid = 1`,
  );

  expect(invalidCount).toBe(1);
  expect(app.listSessions()).toEqual(sessions.slice(1));
});

test.each([
  ['a row of nulls', 'INSERT INTO Session DEFAULT VALUES'],
  ['a repeated id', 'INSERT INTO Session SELECT * FROM Session LIMIT 1'],
])('skips and counts %s in a table without constraints', async (description, sql) => {
  const { invalidCount } = await restoreAfterEdit(DROP_SESSION_CONSTRAINTS + sql);

  expect(invalidCount).toBe(1);
  expect(app.listSessions()).toEqual(sessions);
});

test.each([
  "name = ' '",
  "name = printf('%.31c', 'a')",
  "name = x'41'",
  "colour = '#123456'",
  'dailyBudgetMin = 7',
  'alarmLeadMin = 1',
  "archived = 'yes'",
])('skips and counts a priority with %s, along with its sessions', async (assignment) => {
  const ownSessions = sessions.filter((session) => session.priorityId === priorities[0].id);

  const { invalidCount } = await restoreAfterEdit(
    `UPDATE Priority SET ${assignment} WHERE sortOrder = 0`,
  );

  expect(invalidCount).toBe(1 + ownSessions.length);
  expect(app.listPriorities()).toEqual(priorities.slice(1));
});

test('merges active priorities of the file that share a name', async () => {
  const { addedCounts } = await restoreAfterEdit("UPDATE Priority SET name = 'Reading'");

  expect(addedCounts).toEqual({ priorityCount: 1, sessionCount: 60 });
});

test('skips the later of two sessions that overlap in the file', async () => {
  const { overlappingCount } = await restoreAfterEdit(
    `UPDATE Session SET startAt = ${sessions.at(-2).endAt - 1} WHERE rowid = 60`,
  );

  expect(overlappingCount).toBe(1);
  expect(app.listSessions()).toEqual(sessions.slice(0, -1));
});

test('skips a session that covers many others, and keeps those', async () => {
  await restoreAfterEdit(`UPDATE Session SET endAt = ${sessions[50].endAt} WHERE rowid = 1`);

  expect(app.listSessions()).toEqual(sessions.slice(1));
});

test('keeps only the latest of several running sessions running', async () => {
  await restoreAfterEdit(
    `${DROP_SESSION_CONSTRAINTS} UPDATE Session SET endAt = NULL WHERE rowid >= 59`,
  );

  expect(app.listSessions().slice(58)).toMatchObject([
    { endAt: sessions[58].startAt + 60_000 },
    { endAt: null },
  ]);
});
