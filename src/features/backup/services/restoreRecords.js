import { countLiveRecords } from '../../../database/countLiveRecords';
import { enlargePageCache } from '../../../database/enlargePageCache';
import {
  readEndedSessionBatches,
  readExportedPriorities,
  readExportTime,
  readRunningSessions,
} from '../../../database/exportReader';
import { findPriority, listPriorities, upsertPriority } from '../../../database/priorityRepository';
import {
  excludeStoredOverlaps,
  findSessionVersions,
  upsertSessions,
} from '../../../database/sessionBatchRepository';
import {
  findLatestSession,
  findSession,
  listSessionsInRange,
} from '../../../database/sessionRepository';
import { listRestorablePriorities, planPriorityRestore } from '../../../domain/priorityRestore';
import { supersedeTombstone } from '../../../domain/restoredRecords';
import {
  excludeMutualOverlaps,
  listMissingSessions,
  listRestorableSessions,
  resolveRunningSession,
} from '../../../domain/sessionRestore';

function restorePriorities({ source, database, now }) {
  const priorities = listRestorablePriorities(readExportedPriorities(source));
  const { addedPriorities, targetById } = planPriorityRestore(priorities, listPriorities(database));
  for (const priority of addedPriorities) {
    const tombstone = findPriority(database, priority.id);
    upsertPriority(database, supersedeTombstone(priority, tombstone, now));
  }
  return { validCount: priorities.length, targetById };
}

/** Returns the time of the export, or the start of a stored session that precedes it. */
function getKnownRunningUntilAt({ source, database, now }, { startAt }) {
  const endAt = Math.min(readExportTime(source) ?? startAt, now);
  return listSessionsInRange(database, { startAt, endAt })[0]?.startAt ?? endAt;
}

/** Yields the valid sessions. The running one is last, as its end depends on those stored by then. */
function* readSessionBatches({ source, database, now }, targetById) {
  for (const exportedSessions of readEndedSessionBatches(source)) {
    yield listRestorableSessions(exportedSessions, targetById, now);
  }
  for (const session of listRestorableSessions(readRunningSessions(source), targetById, now)) {
    const resolvedSession = resolveRunningSession({
      session,
      storedSession: findSession(database, session.id),
      priority: findPriority(database, session.priorityId),
      latestSession: findLatestSession(database),
      knownRunningUntilAt: getKnownRunningUntilAt({ source, database, now }, session),
      now,
    });
    yield [resolvedSession];
  }
}

function restoreSessions({ database, now }, batches) {
  let validCount = 0;
  let overlappingCount = 0;
  for (const sessions of batches) {
    const storedVersionById = findSessionVersions(database, sessions);
    const missingSessions = listMissingSessions(sessions, storedVersionById, now);
    const addedSessions = excludeMutualOverlaps(excludeStoredOverlaps(database, missingSessions));
    upsertSessions(database, addedSessions);
    validCount += sessions.length;
    overlappingCount += missingSessions.length - addedSessions.length;
  }
  return { validCount, overlappingCount };
}

/**
 * Adds to `database`, inside the caller's transaction, each live record of the export `source` that
 * is missing or deleted there. Takes `{ source, database, now }` and returns the counts.
 */
export function restoreRecords(restore) {
  [restore.source, restore.database].forEach(enlargePageCache);
  const fileCounts = countLiveRecords(restore.source);
  const countsBefore = countLiveRecords(restore.database);
  const priorityResult = restorePriorities(restore);
  const batches = readSessionBatches(restore, priorityResult.targetById);
  const sessionResult = restoreSessions(restore, batches);
  const countsAfter = countLiveRecords(restore.database);
  const validCount = priorityResult.validCount + sessionResult.validCount;

  return {
    countsBefore,
    countsAfter,
    addedCounts: {
      priorityCount: countsAfter.priorityCount - countsBefore.priorityCount,
      sessionCount: countsAfter.sessionCount - countsBefore.sessionCount,
    },
    overlappingCount: sessionResult.overlappingCount,
    invalidCount: fileCounts.priorityCount + fileCounts.sessionCount - validCount,
  };
}
