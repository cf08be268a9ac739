import { findTrimmedEdge, hasOverlap } from './ranges';
import { amendRecord, updateRecord } from './records';
import {
  findOverlappingSession,
  isRunningSession,
  validateEnteredRange,
  validateNote,
  validateSessionPriority,
} from './sessionRules';
import { MINUTE_MS } from './time';

/** An edit that leaves the session running is an amendment, so that a stop in transit still wins. */
export function applySessionEdit(session, changes, now) {
  const remainsRunning = isRunningSession(session) && isRunningSession({ ...session, ...changes });
  return remainsRunning ? amendRecord(session, changes) : updateRecord(session, changes, now);
}

/**
 * Returns the one change with which the overlapping `neighbour` clears `range`, or null: a moved
 * edge, or `{ deleted }` for a covered session under a minute long, which a mistaken tap leaves.
 */
export function findNeighbourChanges(neighbour, range) {
  const isMistakenTap =
    !isRunningSession(neighbour) &&
    neighbour.endAt - neighbour.startAt < MINUTE_MS &&
    neighbour.note === null;
  return findTrimmedEdge(neighbour, range) ?? (isMistakenTap ? { deleted: true } : null);
}

/** Returns `{ session, changes }` for each neighbour in `trimSessionIds` that can clear `range`. */
export function getNeighbourTrims(range, neighbours, trimSessionIds) {
  return neighbours
    .filter((neighbour) => neighbour.id !== range.id && trimSessionIds.includes(neighbour.id))
    .filter((neighbour) => hasOverlap(neighbour, range))
    .map((neighbour) => ({ session: neighbour, changes: findNeighbourChanges(neighbour, range) }))
    .filter((trim) => trim.changes !== null);
}

/**
 * Returns the first error in the times of `session`, or null. Times equal to those of
 * `storedSession` are always valid. A neighbour in `trimSessionIds` is no overlap if
 * `findNeighbourChanges` can clear it.
 */
export function validateSessionTimes({ session, storedSession, neighbours, trimSessionIds, now }) {
  if (session.startAt === storedSession?.startAt && session.endAt === storedSession.endAt) {
    return null;
  }
  const rangeError = validateEnteredRange(session, now);
  if (rangeError) return rangeError;

  const trims = getNeighbourTrims(session, neighbours, trimSessionIds);
  const untrimmed = neighbours.filter((other) => !trims.some((trim) => trim.session === other));
  const overlappingSession = findOverlappingSession(session, untrimmed);
  return overlappingSession ? { code: 'overlap', session: overlappingSession } : null;
}

/** Returns `{ sessions }` to store for a logged or edited `session`, or `{ error }`. */
export function planSessionSave({ priority, ...edit }) {
  const { session, neighbours, trimSessionIds, now } = edit;
  const error =
    validateSessionPriority(session, priority) ??
    validateSessionTimes(edit) ??
    validateNote(session.note);
  if (error) return { error };

  const trimmedSessions = getNeighbourTrims(session, neighbours, trimSessionIds).map((trim) =>
    applySessionEdit(trim.session, trim.changes, now),
  );
  return { sessions: [...trimmedSessions, session] };
}
