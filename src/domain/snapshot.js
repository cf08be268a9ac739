import { isRunningSession } from './sessionRules';
import { getPriorityUsages } from './usage';

/** Must equal `Snapshot.supportedVersion` in targets/_shared/Snapshot.swift. */
const SNAPSHOT_VERSION = 1;

/** Omits the note, which no extension shows and which therefore stays out of the app group. */
function convertSession({ id, priorityId, startAt, endAt }) {
  return { id, priorityId, startAt, endAt };
}

function convertUsage({ priority: { id, name, colour, dailyBudgetMin }, remainingMin }) {
  return { id, name, colour, dailyBudgetMin, remainingMin };
}

/**
 * Returns the data of the widgets, the Live Activity and Siri's priority list. `remainingMin` holds
 * at `writtenAt`; readers derive later values from the sessions. `sessions` must include every live
 * session since yesterday's midnight, because a time zone change can move the start of today.
 */
export function createSnapshot({ priorities, sessions, neglectHour, now }) {
  const snapshotSessions = sessions.map(convertSession);
  return {
    version: SNAPSHOT_VERSION,
    writtenAt: now,
    neglectHour,
    priorities: getPriorityUsages({ priorities, sessions, neglectHour, now }).map(convertUsage),
    runningSession: snapshotSessions.find(isRunningSession) ?? null,
    endedSessions: snapshotSessions.filter((session) => !isRunningSession(session)),
  };
}
