import { hasOverlap } from './ranges';
import { amendRecord } from './records';
import { isValidSessionRecord } from './recordValidation';
import { amendChangedFields, supersedeTombstone } from './restoredRecords';
import { validateEnteredRange, validateSessionPriority } from './sessionRules';
import { normalizeNote } from './text';
import { MINUTE_MS } from './time';

/** For a running session in a file that does not say when it was exported. */
const ASSUMED_DURATION_MS = MINUTE_MS;

/** A session in the future is invalid: no timer could start until it had passed. */
function isRestorableSession(session, targetById, now) {
  return (
    isValidSessionRecord(session) &&
    targetById.has(session.priorityId) &&
    (session.endAt ?? session.startAt) <= now
  );
}

/** Returns the valid ones of `exportedSessions`, each assigned to its priority in `targetById`. */
export function listRestorableSessions(exportedSessions, targetById, now) {
  return exportedSessions
    .filter((session) => isRestorableSession(session, targetById, now))
    .map((session) =>
      amendChangedFields(session, {
        priorityId: targetById.get(session.priorityId).id,
        note: normalizeNote(session.note),
      }),
    );
}

/**
 * Returns an export's running `session` as it is restored. It takes the end of `storedSession`, its
 * version on this device, if that has one. Otherwise it keeps running if the user could enter it
 * as a running session now, after `latestSession`, and else ends at `knownRunningUntilAt`.
 */
export function resolveRunningSession({
  session,
  storedSession,
  priority,
  latestSession,
  knownRunningUntilAt,
  now,
}) {
  if (storedSession?.endAt > session.startAt) {
    return amendRecord(session, { endAt: storedSession.endAt });
  }
  const error = validateEnteredRange(session, now) ?? validateSessionPriority(session, priority);
  const isOverlapping = latestSession !== null && hasOverlap(session, latestSession);
  if (!error && !isOverlapping) return session;

  if (knownRunningUntilAt > session.startAt)
    return amendRecord(session, { endAt: knownRunningUntilAt });
  const elapsedMs = Math.max(1, now - session.startAt);
  return amendRecord(session, {
    endAt: session.startAt + Math.min(elapsedMs, ASSUMED_DURATION_MS),
  });
}

/** Returns those of `sessions` that `storedVersionById` lacks or has as tombstones. */
export function listMissingSessions(sessions, storedVersionById, now) {
  return sessions
    .filter((session) => storedVersionById.get(session.id)?.deleted ?? true)
    .map((session) => supersedeTombstone(session, storedVersionById.get(session.id), now));
}

/**
 * Of two overlapping `sessions`, which are in order of `endAt`, keeps the one that ends first. That
 * keeps the most: one session with a mistyped end cannot displace all those that it covers.
 */
export function excludeMutualOverlaps(sessions) {
  const keptSessions = [];
  for (const session of sessions) {
    const previousSession = keptSessions.at(-1);
    if (!previousSession || !hasOverlap(previousSession, session)) keptSessions.push(session);
  }
  return keptSessions;
}
