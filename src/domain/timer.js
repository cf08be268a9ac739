import { createRecord, updateRecord } from './records';
import { isRunningSession } from './sessionRules';
import { MINUTE_MS } from './time';

const MAX_CLOCK_SKEW_MS = MINUTE_MS;

/**
 * Returns `{ boundaryAt }`, the instant at which a start or stop requested `at` takes effect, or
 * `{ error }` when `at` precedes `latestSession` by more than MAX_CLOCK_SKEW_MS.
 */
function resolveBoundary(latestSession, at) {
  if (!latestSession) return { boundaryAt: at };

  const earliestAt = latestSession.endAt ?? latestSession.startAt;
  if (earliestAt - at > MAX_CLOCK_SKEW_MS) {
    return { error: { code: 'clockBehind', session: latestSession } };
  }
  return { boundaryAt: Math.max(at, earliestAt) };
}

/** Returns `{ stoppedSession }` or `{ error }`. A session with no length becomes a tombstone. */
export function planStop(runningSession, at) {
  const { boundaryAt, error } = resolveBoundary(runningSession, at);
  if (error) return { error };
  const changes = { endAt: boundaryAt, deleted: boundaryAt === runningSession.startAt };
  return { stoppedSession: updateRecord(runningSession, changes, at) };
}

/**
 * Returns `{ startedSession, stoppedSession }` or `{ error }`. `latestSession` is the live session
 * with the greatest `startAt`, or null. `stoppedSession` is null unless that session is running.
 */
export function planStart({ id, priorityId, source, latestSession, at }) {
  const { boundaryAt, error } = resolveBoundary(latestSession, at);
  if (error) return { error };

  const fields = { id, priorityId, startAt: boundaryAt, endAt: null, note: null, source };
  const isSwitch = latestSession !== null && isRunningSession(latestSession);
  return {
    startedSession: createRecord(fields, at),
    stoppedSession: isSwitch ? planStop(latestSession, at).stoppedSession : null,
  };
}
