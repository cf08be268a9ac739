import { isRunningSession } from '../domain/sessionRules';
import { enqueueRecord } from './outboxRepository';
import { upsertPriority } from './priorityRepository';
import { upsertSession } from './sessionRepository';
import { writeSetting } from './settingRepository';

/** Writes the running session last, because the unique index rejects a second running row. */
export function writeRecords(database, { priorities = [], sessions = [] }) {
  const otherSessions = sessions.filter((session) => !isRunningSession(session));
  const orderedSessions = [...otherSessions, ...sessions.filter(isRunningSession)];
  priorities.forEach((priority) => upsertPriority(database, priority));
  orderedSessions.forEach((session) => upsertSession(database, session));
}

/** Queues the priorities last, so that the outbox, which sends the newest first, leads with them. */
export function enqueueRecords(database, { priorities = [], sessions = [] }, now) {
  sessions.forEach((session) => enqueueRecord(database, 'session', session, now));
  priorities.forEach((priority) => enqueueRecord(database, 'priority', priority, now));
}

export function writeChanges(database, { settings = {}, ...records }, now) {
  writeRecords(database, records);
  enqueueRecords(database, records, now);
  Object.entries(settings).forEach(([key, value]) => writeSetting(database, key, value));
}
