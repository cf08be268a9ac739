import { restoreExportFile } from '../../../src/features/backup/services/restoreCommands';
import {
  addPriority,
  archivePriority,
  deletePriority,
  editPriority,
  reorderPriorities,
  unarchivePriority,
} from '../../../src/features/priorities/services/priorityCommands';
import {
  deleteSession,
  editSession,
  logSession,
} from '../../../src/features/sessions/services/sessionCommands';
import { startSession, stopSession } from '../../../src/features/sessions/services/timerCommands';
import { undoSessionWrite } from '../../../src/features/sessions/services/undoSessionWrite';
import { saveSettings } from '../../../src/features/settings/services/saveSettings';
import { applyRemoteRecord } from '../../../src/features/sync/services/applyRemoteRecord';
import {
  applyAcknowledgement,
  enqueueInitialState,
  purgeExpiredRows,
} from '../../../src/features/sync/services/outboxCommands';
import { readTodayData } from '../../../src/store/loadData';
import { createFileTestApp } from '../../support/createFileTestApp';
import { parseRange } from '../../support/createSessionsTestApp';
import { createHistoryFile, readTables } from '../../support/databaseFiles';
import { generateHistory } from '../../support/generateHistory';
import { injectStatementFailure } from '../../support/injectStatementFailure';
import { deleteTemporaryDirectories } from '../../support/temporaryDirectories';

let app;
let reading;
let chess;
let endedSession;
let runningSession;

beforeEach(() => {
  app = createFileTestApp({ now: '11:00' });
  reading = app.createPriority({ name: 'Reading' });
  chess = app.createPriority({ name: 'Chess' });
  endedSession = app.logSession(reading, { startAt: '09:00', endAt: '10:00' });
  runningSession = app.startSession(reading);
  app.setNow('12:00');
});

afterEach(deleteTemporaryDirectories);

function createDelivery(entity, record, changes) {
  return applyRemoteRecord({
    entity,
    record: { ...record, ...changes, updatedAt: app.clock.now() },
  });
}

/** The file holds two batches of sessions. */
async function createRestore() {
  const history = generateHistory({ seed: 6, dayCount: 101, now: app.clock.now() });
  return restoreExportFile(await app.pickFile(createHistoryFile(history)));
}

/** Each arranges what its write needs, and returns the thunk. */
const THUNK_FACTORIES = {
  'adding a priority': () => addPriority({ ...chess, name: 'Piano' }),
  'editing a priority': () => editPriority({ id: reading.id, changes: { name: 'Books' } }),
  'archiving the running priority': () => archivePriority({ id: reading.id }),
  'unarchiving a priority'() {
    app.dispatch(archivePriority({ id: chess.id }));
    return unarchivePriority({ id: chess.id });
  },
  'deleting a priority with its sessions': () => deletePriority({ id: reading.id }),
  'reordering priorities': () => reorderPriorities({ orderedIds: [chess.id, reading.id] }),
  'starting a session'() {
    app.stopSession();
    return startSession({ priorityId: chess.id });
  },
  'switching priorities': () => startSession({ priorityId: chess.id }),
  'stopping a session': () => stopSession(),
  'logging a session that shortens another': () =>
    logSession({
      priorityId: chess.id,
      ...parseRange('09:50', '10:30'),
      trimSessionIds: [endedSession.id],
    }),
  'editing a session': () => editSession({ id: endedSession.id, changes: { note: 'Chapter 4' } }),
  'deleting a session': () => deleteSession({ id: endedSession.id }),
  'undoing a switch': () => undoSessionWrite(app.dispatch(startSession({ priorityId: chess.id }))),
  'saving settings': () => saveSettings({ appearance: 'dark', neglectHour: 9 }),
  'restoring an export': createRestore,
  'receiving a session that ends the running one': () =>
    createDelivery('session', runningSession, {
      id: 'watch-session',
      ...parseRange('11:30', null),
    }),
  'receiving a deleted priority': () => createDelivery('priority', reading, { deleted: true }),
  'receiving an acknowledgement': () =>
    applyAcknowledgement({ entity: 'priority', id: chess.id, updatedAt: chess.updatedAt }),
  'queueing the initial state': () => enqueueInitialState(),
  'purging expired rows'() {
    app.dispatch(deleteSession({ id: endedSession.id }));
    app.setNow('2027-03-01T12:00');
    return purgeExpiredRows({ linkStatus: 'notPaired' });
  },
};

function readStoredState() {
  return {
    tables: readTables(app.getDatabase()),
    isInTransaction: app.getDatabase().isInTransactionSync(),
    storeData: app.getState().data,
  };
}

test.each(Object.entries(THUNK_FACTORIES))(
  '%s changes neither the database nor the store, whichever statement fails',
  async (description, createThunk) => {
    const thunk = await createThunk();
    await app.waitForSubscribers();
    const stateBefore = readStoredState();
    const failedStatements = [];
    expect(stateBefore.storeData).toMatchObject(readTodayData(app.getDatabase(), app.clock.now()));

    for (let failingIndex = 0; ; failingIndex += 1) {
      const { result, failedSql } = injectStatementFailure(app.getDatabase(), failingIndex, () =>
        app.dispatch(thunk),
      );
      if (failedSql === null) break;
      failedStatements.push(failedSql);
      expect(result.error.code).toBe('writeFailed');
      expect(readStoredState()).toEqual(stateBefore);
    }

    expect(failedStatements.at(-1)).toBe('COMMIT');
    expect(readStoredState().tables).not.toEqual(stateBefore.tables);
  },
);

test('a restore changes nothing when the file becomes unreadable after a batch', async () => {
  const thunk = await createRestore();
  const stateBefore = readStoredState();
  const { openCopy } = app.fileImporter;
  app.fileImporter.openCopy = (file) => {
    const source = openCopy(file);
    function getFirstSync(sql, parameters) {
      if (app.listSessions().length > 2) throw new Error('disk I/O error');
      return source.getFirstSync(sql, parameters);
    }
    return { ...source, getFirstSync };
  };

  const { error } = app.dispatch(thunk);

  expect(error.code).toBe('writeFailed');
  expect(readStoredState()).toEqual(stateBefore);
});

describe('a full database', () => {
  /** SQLite raises a limit below the current page count to that count. */
  function setMaxPageCount(pageCount) {
    app.getDatabase().execSync(`PRAGMA max_page_count = ${pageCount}`);
  }

  /** The note has 200 graphemes of 25 bytes, and so needs a new page. */
  function createLargeEdit() {
    return editSession({ id: endedSession.id, changes: { note: '👨‍👩‍👧‍👦'.repeat(200) } });
  }

  describe.each([
    ['an edit', createLargeEdit],
    ['a restore', createRestore],
  ])('%s', (description, createThunk) => {
    test('is refused as storageFull and changes nothing', async () => {
      const thunk = await createThunk();
      const stateBefore = readStoredState();
      setMaxPageCount(1);

      const { error } = app.dispatch(thunk);

      expect(error.code).toBe('storageFull');
      expect(readStoredState()).toEqual(stateBefore);
    });

    test('succeeds on a retry once there is space', async () => {
      const thunk = await createThunk();
      setMaxPageCount(1);
      app.dispatch(thunk);
      setMaxPageCount(100_000);

      expect(app.dispatch(thunk).error).toBeUndefined();
    });
  });
});
