import { archivePriority } from '../../../src/features/priorities/services/priorityCommands';
import {
  deleteSession,
  editSession,
} from '../../../src/features/sessions/services/sessionCommands';
import { saveSettings } from '../../../src/features/settings/services/saveSettings';
import { selectAppearance, selectRunningSession } from '../../../src/store/selectors';
import { createFileTestApp } from '../../support/createFileTestApp';
import { readTables } from '../../support/databaseFiles';
import { parseLocalTime } from '../../support/parseLocalTime';
import { deleteTemporaryDirectories } from '../../support/temporaryDirectories';

let oldApp;
let newApp;
let reading;

beforeEach(() => {
  oldApp = createFileTestApp({ now: '12:00' });
  newApp = createFileTestApp({ now: '13:00' });
  reading = oldApp.createPriority({ name: 'Reading' });
});

afterEach(deleteTemporaryDirectories);

async function restoreIntoNewApp() {
  return newApp.restoreFile(await oldApp.exportFile());
}

function logChess(startAt, endAt) {
  return newApp.logSession(newApp.createPriority({ name: 'Chess' }), { startAt, endAt });
}

describe('an ended session', () => {
  let session;

  beforeEach(() => {
    session = oldApp.logSession(reading, { startAt: '09:00', endAt: '10:00', note: 'Chapter 4' });
  });

  test('is added as it was exported', async () => {
    await restoreIntoNewApp();

    expect(newApp.listSessions()).toEqual([session]);
  });

  test('is counted in the result', async () => {
    logChess('07:00', '08:00');

    expect(await restoreIntoNewApp()).toEqual({
      countsBefore: { priorityCount: 1, sessionCount: 1 },
      countsAfter: { priorityCount: 2, sessionCount: 2 },
      addedCounts: { priorityCount: 1, sessionCount: 1 },
      overlappingCount: 0,
      invalidCount: 0,
    });
  });

  test('keeps an edit made here', async () => {
    await restoreIntoNewApp();
    const edit = newApp.dispatch(editSession({ id: session.id, changes: { note: 'Chapter 5' } }));

    await restoreIntoNewApp();

    expect(newApp.listSessions()).toEqual([edit.session]);
  });

  test('returns after a delete, newer than its tombstone', async () => {
    await restoreIntoNewApp();
    newApp.dispatch(deleteSession({ id: session.id }));

    await restoreIntoNewApp();

    expect(newApp.listSessions()).toEqual([{ ...session, updatedAt: parseLocalTime('13:00:01') }]);
  });

  test.each([
    ['08:30', '09:01'],
    ['09:59', '10:30'],
    ['09:15', '09:45'],
    ['08:00', '11:00'],
    ['09:00', '10:00'],
  ])('is skipped beside a stored session from %s to %s', async (startAt, endAt) => {
    const storedSession = logChess(startAt, endAt);

    const { overlappingCount } = await restoreIntoNewApp();

    expect(overlappingCount).toBe(1);
    expect(newApp.listSessions()).toEqual([storedSession]);
  });

  test.each([
    ['08:00', '09:00'],
    ['10:00', '11:00'],
  ])('is added beside a stored session from %s to %s', async (startAt, endAt) => {
    logChess(startAt, endAt);

    await restoreIntoNewApp();

    expect(newApp.listSessions()).toContainEqual(session);
  });

  test('is added over the time of a deleted session', async () => {
    newApp.dispatch(deleteSession({ id: logChess('09:00', '10:00').id }));

    await restoreIntoNewApp();

    expect(newApp.listSessions()).toEqual([session]);
  });

  test('is skipped after the start of the session running here', async () => {
    newApp.setNow('08:00');
    newApp.startSession(newApp.createPriority({ name: 'Chess' }));
    newApp.setNow('13:00');

    expect(await restoreIntoNewApp()).toMatchObject({ overlappingCount: 1 });
  });

  test('is skipped as invalid when it ends in the future', async () => {
    newApp.setNow('09:30');

    expect(await restoreIntoNewApp()).toMatchObject({
      addedCounts: { sessionCount: 0 },
      invalidCount: 1,
    });
  });
});

describe('a session running since 12:00 in the file', () => {
  let session;

  beforeEach(() => {
    session = oldApp.startSession(reading);
  });

  function getRestoredEndAt() {
    return newApp.listSessions().find(({ id }) => id === session.id).endAt;
  }

  test('keeps running an hour later', async () => {
    await restoreIntoNewApp();

    expect(selectRunningSession(newApp.getState())).toEqual(session);
  });

  test('ends at the time of the export when it started more than 24 hours ago', async () => {
    oldApp.setNow('15:00');
    newApp.setNow('2027-01-09T15:00');

    await restoreIntoNewApp();

    expect(getRestoredEndAt()).toBe(parseLocalTime('15:00'));
  });

  test('ends at the start of a session on this device that precedes the export', async () => {
    oldApp.setNow('15:00');
    newApp.setNow('16:00');
    newApp.logSession(newApp.createPriority({ name: 'Guitar' }), {
      startAt: '14:00',
      endAt: '14:30',
    });

    await restoreIntoNewApp();

    expect(getRestoredEndAt()).toBe(parseLocalTime('14:00'));
  });

  test('ends after a minute when it was exported as it started, over 24 hours ago', async () => {
    newApp.setNow('2027-01-09T12:01');

    await restoreIntoNewApp();

    expect(getRestoredEndAt()).toBe(parseLocalTime('12:01'));
  });

  test('ends after a minute when a later session is stored', async () => {
    logChess('12:30', '12:45');

    await restoreIntoNewApp();

    expect(getRestoredEndAt()).toBe(parseLocalTime('12:01'));
  });

  test('ends no later than now when its priority has to be archived', async () => {
    [...'ABCDEFGHIJKL'].forEach((name) => newApp.createPriority({ name }));
    newApp.setNow('12:00:20');

    await restoreIntoNewApp();

    expect(getRestoredEndAt()).toBe(parseLocalTime('12:00:20'));
  });

  test('does not replace the session running here', async () => {
    const runningSession = newApp.startSession(newApp.createPriority({ name: 'Chess' }));

    await restoreIntoNewApp();

    expect(selectRunningSession(newApp.getState())).toEqual(runningSession);
  });

  test('is skipped when a stored session covers its start', async () => {
    logChess('11:30', '12:30');

    expect(await restoreIntoNewApp()).toMatchObject({ overlappingCount: 1 });
  });

  test('does not resume after it was stopped here', async () => {
    await restoreIntoNewApp();
    newApp.dispatch(archivePriority({ id: reading.id }));

    await restoreIntoNewApp();

    expect(getRestoredEndAt()).toBe(parseLocalTime('13:00'));
  });

  test('returns with its real end after it was stopped and deleted here', async () => {
    await restoreIntoNewApp();
    newApp.dispatch(deleteSession({ id: newApp.stopSession().id }));
    newApp.setNow('15:00');

    await restoreIntoNewApp();

    expect(getRestoredEndAt()).toBe(parseLocalTime('13:00'));
  });

  test.each(['13:00', '2027-06-01T12:00'])(
    'adds nothing in a second restore at %s',
    async (now) => {
      newApp.setNow(now);
      await restoreIntoNewApp();

      expect(await restoreIntoNewApp()).toMatchObject({
        addedCounts: { sessionCount: 0 },
        overlappingCount: 0,
      });
    },
  );
});

test('queues for the watch only the priorities and the sessions since yesterday', async () => {
  oldApp.logSession(reading, { startAt: '2027-01-06T09:00', endAt: '2027-01-06T10:00' });
  const { id } = oldApp.logSession(reading, {
    startAt: '2027-01-07T09:00',
    endAt: '2027-01-07T10:00',
  });

  await restoreIntoNewApp();

  const queuedIds = readTables(newApp.getDatabase()).SyncOutbox.map((row) => row.entityId);
  expect(queuedIds).toEqual([id, reading.id]);
});

test('keeps the settings of this device', async () => {
  oldApp.dispatch(saveSettings({ appearance: 'dark' }));
  newApp.dispatch(saveSettings({ appearance: 'light' }));

  await restoreIntoNewApp();

  expect(selectAppearance(newApp.getState())).toBe('light');
});

test('deletes the copy after the restore', async () => {
  await restoreIntoNewApp();

  expect(newApp.fileImporter.countCopies()).toBe(0);
});
