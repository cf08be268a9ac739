import { MINUTE_MS } from '../../../src/domain/time';
import { createFakeClock } from '../../fakes/createFakeClock';
import { createFakeIntentInbox } from '../../fakes/createFakeIntentInbox';
import { createFakeSnapshotWriter } from '../../fakes/createFakeSnapshotWriter';
import { createTestApp } from '../../support/createTestApp';
import { parseLocalTime } from '../../support/parseLocalTime';

function formatTime(at) {
  return at === null ? 'now' : new Date(at).toTimeString().slice(0, 5);
}

/** Returns a test app at 12:00 with two priorities, and with methods that send intent commands. */
export function createIntentApp(overrides) {
  const clock = createFakeClock(parseLocalTime('12:00'));
  const intentInbox = createFakeIntentInbox({ clock });
  const snapshotWriter = createFakeSnapshotWriter();
  const app = createTestApp({ clock, intentInbox, snapshotWriter, ...overrides });
  const reading = app.createPriority({ name: 'Reading', dailyBudgetMin: 30, alarmLeadMin: 5 });
  const exercise = app.createPriority({ name: 'Exercise' });

  function sendCommand({ issuedAt = clock.now(), ...command }) {
    return intentInbox.sendCommand({ ...command, issuedAt: parseLocalTime(issuedAt) });
  }

  function describeSession({ priorityId, startAt, endAt }) {
    const { name } = app.listPriorities().find(({ id }) => id === priorityId);
    return `${name} ${formatTime(startAt)}-${formatTime(endAt)}`;
  }

  Object.assign(app, {
    sendStart: ({ id }, fields) => sendCommand({ type: 'start', priorityId: id, ...fields }),
    sendStop: (fields) => sendCommand({ type: 'stop', ...fields }),
    sendLog: ({ id }, durationMin, fields) =>
      sendCommand({ type: 'log', priorityId: id, durationMs: durationMin * MINUTE_MS, ...fields }),
    /** Returns strings such as "Reading 12:00-12:10" and "Exercise 12:10-now". */
    describeSessions: () => app.listSessions().map(describeSession),
  });
  return { app, reading, exercise };
}
