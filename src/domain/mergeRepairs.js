// The repairs that only the phone stores. Each is an amendment, so a user's write in transit wins.
import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { resolveOverlaps } from './merge';
import { isActivePriority, MAX_ACTIVE_PRIORITY_COUNT, MAX_NAME_LENGTH } from './priorityRules';
import { amendRecord, hasChangedFields } from './records';
import { isRunningSession } from './sessionRules';
import { getNameKey, normalizeName } from './text';

/** Returns `record` itself when it already has `fields`. */
function repairRecord(record, fields) {
  return hasChangedFields(record, fields) ? amendRecord(record, fields) : record;
}

/** Returns `name`, or "`name` 2" and upwards within MAX_NAME_LENGTH if `others` have that name. */
function findUniqueName(name, others) {
  const usedKeys = new Set(others.map((other) => getNameKey(other.name)));
  const graphemes = [...splitGraphemes(name)];
  let uniqueName = name;
  for (let number = 2; usedKeys.has(getNameKey(uniqueName)); number += 1) {
    const suffix = ` ${number}`;
    const prefix = graphemes.slice(0, MAX_NAME_LENGTH - suffix.length).join('');
    uniqueName = normalizeName(prefix + suffix);
  }
  return uniqueName;
}

/** Returns `receivedPriority`, archived or renamed if it conflicts with the stored `priorities`. */
export function repairPriority(receivedPriority, priorities) {
  if (!isActivePriority(receivedPriority)) return receivedPriority;

  const others = priorities.filter(isActivePriority).filter(({ id }) => id !== receivedPriority.id);
  if (others.length >= MAX_ACTIVE_PRIORITY_COUNT) {
    return repairRecord(receivedPriority, { archived: true });
  }
  const name = findUniqueName(normalizeName(receivedPriority.name), others);
  return repairRecord(receivedPriority, { name });
}

function stopIfArchived(session, priority, now) {
  if (!priority.archived || !isRunningSession(session)) return session;
  const endAt = Math.max(now, session.startAt);
  return { ...session, endAt, deleted: endAt === session.startAt };
}

/** Returns the live `sessions` with the fields that make them valid beside the live `priorities`. */
function resolveConflicts(sessions, priorities, now) {
  const findPriority = (session) => priorities.find(({ id }) => id === session.priorityId);
  const orphanedSessions = sessions.filter((session) => !findPriority(session));
  return [
    ...orphanedSessions.map((session) => ({ ...session, deleted: true })),
    ...resolveOverlaps(sessions.filter(findPriority)).map((session) =>
      stopIfArchived(session, findPriority(session), now),
    ),
  ];
}

/** Returns an amended record for each of `resolvedSessions` that differs from its original. */
function listRepairs(originalSessions, resolvedSessions) {
  const originalById = new Map(originalSessions.map((session) => [session.id, session]));
  return resolvedSessions
    .filter((session) => hasChangedFields(originalById.get(session.id), session))
    .map((session) => amendRecord(originalById.get(session.id), session));
}

/** Returns the repairs that the stored, live `sessions` need beside the live `priorities`. */
export function repairStoredSessions({ sessions, priorities, now }) {
  return listRepairs(sessions, resolveConflicts(sessions, priorities, now));
}

/** The watch only ever stops a session, so the phone's other fields are at least as recent. */
function keepPhoneEdits(receivedSession, storedSession) {
  if (!storedSession) return receivedSession;
  const { priorityId, note } = storedSession;
  const isStartValid = storedSession.startAt < (receivedSession.endAt ?? Infinity);
  const { startAt } = isStartValid ? storedSession : receivedSession;
  return { ...receivedSession, priorityId, note, startAt };
}

/**
 * Returns the repairs that `receivedSession` and its neighbours need when it replaces
 * `storedSession`, which can be null. `listNeighbours(session)` returns the adjacent live sessions.
 */
export function repairReceivedSession(parameters) {
  const { receivedSession, storedSession, listNeighbours, priorities, now } = parameters;
  if (receivedSession.deleted) return [];

  const session = keepPhoneEdits(receivedSession, storedSession);
  const neighbours = listNeighbours(session);
  const resolvedSessions = resolveConflicts([session, ...neighbours], priorities, now);
  return listRepairs([receivedSession, ...neighbours], resolvedSessions);
}
