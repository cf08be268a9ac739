import { createRuntime } from '../../src/createRuntime';
import { listSessionsInRange } from '../../src/database/sessionRepository';
import { getDefaultPriorityFields } from '../../src/domain/priorityRules';
import { MINUTE_MS } from '../../src/domain/time';
import { addPriority } from '../../src/features/priorities/services/priorityCommands';
import { logSession } from '../../src/features/sessions/services/sessionCommands';
import { startSession, stopSession } from '../../src/features/sessions/services/timerCommands';
import { unsupportedDeviceLink } from '../../src/platform/unsupportedDeviceLink';
import { unsupportedIntentInbox } from '../../src/platform/unsupportedIntentInbox';
import { unsupportedSnapshotWriter } from '../../src/platform/unsupportedSnapshotWriter';
import { selectPriorities, selectPriorityUsages } from '../../src/store/selectors';
import { createFakeAppState } from '../fakes/createFakeAppState';
import { createFakeClock } from '../fakes/createFakeClock';
import { createFakeNotifier } from '../fakes/createFakeNotifier';
import { openNodeDatabase } from './openNodeDatabase';
import { parseLocalTime } from './parseLocalTime';

/** Returns an `openDatabase` whose in-memory database survives a restart of the runtime. */
function createMemoryDatabaseOpener() {
  let database;
  return () => (database ??= { ...openNodeDatabase(), closeSync() {} });
}

/**
 * Creates the real runtime over real SQLite and fake adapters; `overrides` replaces dependencies.
 * Times are in any form that `parseLocalTime` accepts. The arrange methods throw on a refusal.
 */
export function createTestApp({ now = '12:00', permission, promptAnswer, ...overrides } = {}) {
  const clock = overrides.clock ?? createFakeClock(parseLocalTime(now));
  const reportedErrors = [];
  const dependencies = {
    clock,
    openDatabase: createMemoryDatabaseOpener(),
    notifier: createFakeNotifier({ clock, permission, promptAnswer }),
    appState: createFakeAppState(),
    getLocale: () => ({ languageTag: 'en-GB', uses24HourClock: true }),
    reportError: (error) => reportedErrors.push(error),
    deviceLink: unsupportedDeviceLink,
    intentInbox: unsupportedIntentInbox,
    snapshotWriter: unsupportedSnapshotWriter,
    fileExporter: { deleteOldExports() {} },
    ...overrides,
  };

  function runOrThrow(thunk) {
    const result = app.dispatch(thunk);
    if (!result.error) return result;
    throw new Error(`command failed with code ${result.error.code}`, { cause: result.error.cause });
  }

  const app = {
    ...dependencies,
    reportedErrors,
    runtime: createRuntime(dependencies),
    getDatabase: () => app.runtime.services.database,
    dispatch: (action) => app.runtime.store.dispatch(action),
    getState: () => app.runtime.store.getState(),
    waitForSubscribers: () => app.runtime.waitForSubscribers(),
    async restart() {
      await app.runtime.dispose();
      app.runtime = createRuntime(dependencies);
    },

    setNow: (time) => clock.setNow(parseLocalTime(time)),
    advanceMinutes: (minutes) => clock.setNow(clock.now() + minutes * MINUTE_MS),

    createPriority(fields) {
      const defaults = getDefaultPriorityFields(app.listPriorities());
      return runOrThrow(addPriority({ ...defaults, ...fields })).priority;
    },
    startSession: (priority) =>
      runOrThrow(startSession({ priorityId: priority.id })).startedSession,
    stopSession: () => runOrThrow(stopSession()).stoppedSession,
    logSession(priority, { startAt, endAt, note }) {
      const range = { startAt: parseLocalTime(startAt), endAt: parseLocalTime(endAt) };
      return runOrThrow(logSession({ priorityId: priority.id, ...range, note })).session;
    },

    listPriorities: () => selectPriorities(app.getState()),
    listSessions: () => listSessionsInRange(app.getDatabase(), { startAt: 0, endAt: null }),
    getUsage: (priority) =>
      selectPriorityUsages(app.getState()).find((usage) => usage.priority.id === priority.id),
  };
  return app;
}
