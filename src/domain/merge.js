// The merge rules that both devices apply. targets/watch/Core/MergeRules.swift is the Swift version.

/** Last writer wins, and the phone wins a tie. `sender` is 'phone' or 'watch'. */
export function shouldApplyRecord({ receivedRecord, storedRecord, sender }) {
  if (!storedRecord) return true;
  if (receivedRecord.updatedAt === storedRecord.updatedAt) return sender === 'phone';
  return receivedRecord.updatedAt > storedRecord.updatedAt;
}

/** Orders by start, then by length. `id` decides a full tie in the same way on both devices. */
function compareSessions(first, second) {
  const getEndAt = (session) => session.endAt ?? Number.MAX_SAFE_INTEGER;
  return (
    first.startAt - second.startAt ||
    getEndAt(first) - getEndAt(second) ||
    (first.id < second.id ? -1 : 1)
  );
}

/**
 * Returns the live `sessions`, oldest first, each ending no later than the start of the next.
 * Of two with equal starts, the shorter becomes a tombstone. `updatedAt` does not change.
 */
export function resolveOverlaps(sessions) {
  return [...sessions].sort(compareSessions).map((session, index, sortedSessions) => {
    const nextSession = sortedSessions[index + 1];
    if (!nextSession) return session;
    if (nextSession.startAt === session.startAt) return { ...session, deleted: true };
    return { ...session, endAt: Math.min(session.endAt ?? Infinity, nextSession.startAt) };
  });
}
