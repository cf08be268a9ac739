import { SESSION_BATCH_SIZE } from '../../../src/database/exportReader';
import { createFileTestApp } from '../../support/createFileTestApp';
import { createHistoryFile, readTables } from '../../support/databaseFiles';
import { generateHistory, writeHistory } from '../../support/generateHistory';
import { parseLocalTime } from '../../support/parseLocalTime';
import { deleteTemporaryDirectories } from '../../support/temporaryDirectories';

afterEach(deleteTemporaryDirectories);

function generateDays(dayCount, seed = 3) {
  return generateHistory({ seed, dayCount, now: parseLocalTime('12:00') });
}

/** Returns the length of the longest parameter list, as JSON, that a restore binds in a write. */
async function measureLongestWrite(dayCount) {
  const app = createFileTestApp();
  const runSync = jest.spyOn(app.getDatabase(), 'runSync');
  await app.restoreFile(createHistoryFile(generateDays(dayCount)));
  return Math.max(
    ...runSync.mock.calls.map(([, parameters = []]) => JSON.stringify(parameters).length),
  );
}

test('ten years of history survive export and restore row for row', async () => {
  const oldApp = createFileTestApp();
  const newApp = createFileTestApp();
  writeHistory(oldApp.getDatabase(), generateDays(3650));

  const { addedCounts } = await newApp.restoreFile(await oldApp.exportFile());

  const exportedTables = readTables(oldApp.getDatabase());
  const restoredTables = readTables(newApp.getDatabase());
  expect(addedCounts).toEqual({ priorityCount: 12, sessionCount: 73_000 });
  expect(restoredTables.Priority).toEqual(exportedTables.Priority);
  expect(restoredTables.Session).toEqual(exportedTables.Session);
});

test('the largest batch does not grow with the history', async () => {
  const growthRatio = (await measureLongestWrite(1000)) / (await measureLongestWrite(200));

  expect(growthRatio).toBeCloseTo(1, 1);
});

test('detects an overlap between the last session of a batch and the first of the next', async () => {
  const history = generateDays(200);
  history.sessions[SESSION_BATCH_SIZE].startAt = history.sessions[SESSION_BATCH_SIZE - 1].endAt - 1;

  const result = await createFileTestApp().restoreFile(createHistoryFile(history));

  expect(result).toMatchObject({ addedCounts: { sessionCount: 3999 }, overlappingCount: 1 });
});

test('adds exactly the sessions that fit between those of another history', async () => {
  const stored = generateDays(120, 4);
  const exported = generateDays(120, 5);
  const app = createFileTestApp({ databasePath: createHistoryFile(stored) });
  const fittingSessions = exported.sessions.filter(({ startAt, endAt }) =>
    stored.sessions.every((other) => other.endAt <= startAt || other.startAt >= endAt),
  );

  const { overlappingCount } = await app.restoreFile(createHistoryFile(exported));

  const listIds = (sessions) => sessions.map((session) => session.id).sort();
  expect(listIds(app.listSessions())).toEqual(listIds([...stored.sessions, ...fittingSessions]));
  expect(overlappingCount).toBe(2400 - fittingSessions.length);
});
