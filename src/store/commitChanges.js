import { enqueueRecord } from '../database/outboxRepository';
import { upsertPriority } from '../database/priorityRepository';
import { runTransaction } from '../database/runTransaction';
import { upsertSession } from '../database/sessionRepository';
import { writeSetting } from '../database/settingRepository';
import { isRunningSession } from '../domain/sessionRules';
import { getDayStartAt } from '../domain/time';
import { dataLoaded } from './dataSlice';
import { mergeWrittenSessions, readTodayData } from './loadData';

/**
 * Runs `writeRows(now)` in a transaction, reloads the store and returns the result of `writeRows`.
 * The reload is read before COMMIT, so the store and the database agree whichever statement fails.
 */
export function commitTransaction({ dispatch, database, clock }, writeRows) {
  const now = clock.now();
  const { result, todayData } = runTransaction(database, () => ({
    result: writeRows(now),
    todayData: readTodayData(database, now),
  }));
  dispatch(dataLoaded(todayData));
  return result;
}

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

function writeChanges(database, { settings = {}, ...records }, now) {
  writeRecords(database, records);
  enqueueRecords(database, records, now);
  Object.entries(settings).forEach(([key, value]) => writeSetting(database, key, value));
}

/**
 * Stores `changes`, `{ priorities, sessions, settings }`, and queues the records for the watch.
 * Sessions alone are merged into the store, because a reload costs more than their write.
 */
export function commitChanges(context, changes) {
  const { database, clock, dispatch, getState } = context;
  const now = clock.now();
  const { data } = getState();
  const writeRows = () => writeChanges(database, changes, now);

  if (changes.priorities || changes.settings || getDayStartAt(now) !== data.dayStartAt) {
    commitTransaction(context, writeRows);
    return;
  }
  runTransaction(database, writeRows);
  dispatch(dataLoaded(mergeWrittenSessions(data, changes.sessions, now)));
}
