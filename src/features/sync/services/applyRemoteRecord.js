import { dequeueRecord } from '../../../database/outboxRepository';
import { findPriority, listPriorities } from '../../../database/priorityRepository';
import {
  findRunningSession,
  findSession,
  listAdjacentSessions,
  listSessionsOfPriority,
} from '../../../database/sessionRepository';
import { writeSetting } from '../../../database/settingRepository';
import { enqueueRecords, writeRecords } from '../../../database/writeRecords';
import { shouldApplyRecord } from '../../../domain/merge';
import {
  repairPriority,
  repairReceivedSession,
  repairStoredSessions,
} from '../../../domain/mergeRepairs';
import { commitTransaction } from '../../../store/commitChanges';
import { defineCommand } from '../../../store/defineCommand';

/** Writes `receivedPriority` and its repairs. Returns the repairs. */
function mergePriority(database, receivedPriority, now) {
  const priority = repairPriority(receivedPriority, listPriorities(database));
  writeRecords(database, { priorities: [priority] });

  const affectedSessions = priority.deleted
    ? listSessionsOfPriority(database, priority.id)
    : [findRunningSession(database)].filter(Boolean);
  const priorities = listPriorities(database);
  const sessions = repairStoredSessions({ sessions: affectedSessions, priorities, now });
  writeRecords(database, { sessions });
  return { priorities: priority === receivedPriority ? [] : [priority], sessions };
}

/** Writes `receivedSession` and its repairs. Returns the repairs. */
function mergeSession(database, receivedSession, now) {
  const sessions = repairReceivedSession({
    receivedSession,
    storedSession: findSession(database, receivedSession.id),
    listNeighbours: (session) => listAdjacentSessions(database, session),
    priorities: listPriorities(database),
    now,
  });
  const isRepaired = sessions.some(({ id }) => id === receivedSession.id);
  writeRecords(database, { sessions: isRepaired ? sessions : [...sessions, receivedSession] });
  return { sessions };
}

const OPERATIONS_BY_ENTITY = {
  priority: { findRecord: findPriority, mergeRecord: mergePriority },
  session: { findRecord: findSession, mergeRecord: mergeSession },
};

/** Stores the watch's valid `record` if it is newer than the phone's, and queues the repairs. */
export const applyRemoteRecord = defineCommand((context, { entity, record }) => {
  const { database } = context;
  const { findRecord, mergeRecord } = OPERATIONS_BY_ENTITY[entity];
  const storedRecord = findRecord(database, record.id);
  if (!shouldApplyRecord({ receivedRecord: record, storedRecord, sender: 'watch' })) return {};

  commitTransaction(context, (now) => {
    dequeueRecord(database, entity, record.id);
    const repairs = mergeRecord(database, record, now);
    enqueueRecords(database, repairs, now);
    writeSetting(database, 'lastSyncAt', now);
  });
  return {};
});
