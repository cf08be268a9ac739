import { countOutboxRows } from '../../src/database/outboxRepository';
import { findSession } from '../../src/database/sessionRepository';
import { validatePriority } from '../../src/domain/priorityRules';
import {
  findOverlappingSession,
  isRunningSession,
  validateSessionPriority,
} from '../../src/domain/sessionRules';
import { getDayStartAt } from '../../src/domain/time';

function indexLiveRecords(records) {
  return Object.fromEntries(
    records.filter((record) => !record.deleted).map((record) => [record.id, record]),
  );
}

/** Returns the rules that the phone's data breaks. Two running sessions count as an overlap. */
export function listPhoneViolations(phone) {
  const priorities = phone.listPriorities();
  const priorityById = indexLiveRecords(priorities);
  const sessions = phone.listSessions();
  return [
    ...priorities.map((priority) => validatePriority(priority, priorities)),
    ...sessions.map((session) =>
      validateSessionPriority(session, priorityById[session.priorityId]),
    ),
    ...sessions.map((session) => findOverlappingSession(session, sessions) && { code: 'overlap' }),
  ].filter(Boolean);
}

/** The watch lacks older sessions after a purge or a reinstall, but never today's. */
export async function expectConvergence({ phone, time, runWatchCommand }) {
  const { state, snapshot } = await runWatchCommand('read');
  const database = phone.getDatabase();
  const phoneSessions = phone.listSessions();
  const watchSessions = Object.values(state.sessionById);
  const expectedSessions = [
    ...phoneSessions.filter(({ endAt }) => endAt === null || endAt > getDayStartAt(time.now)),
    ...watchSessions.flatMap(({ id }) => findSession(database, id) ?? []),
  ];

  expect(countOutboxRows(database)).toBe(0);
  expect(state).toMatchObject({ outbox: [], isStateRequestAcknowledged: true });
  expect(indexLiveRecords(Object.values(state.priorityById))).toEqual(
    indexLiveRecords(phone.listPriorities()),
  );
  expect(indexLiveRecords(watchSessions)).toEqual(indexLiveRecords(expectedSessions));
  expect(snapshot.runningSession?.id).toBe(phoneSessions.find(isRunningSession)?.id);
}
