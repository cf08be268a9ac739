import { getOverlapMs } from './ranges';
import { MINUTE_MS } from './time';

const MIN_GAP_MS = 5 * MINUTE_MS;

function createSessionEntry(session, day, now) {
  return {
    type: 'session',
    key: session.id,
    session,
    shareMs: getOverlapMs(session, day, now),
    startsBeforeDay: session.startAt < day.startAt,
    endsAfterDay: (session.endAt ?? now) > day.endAt,
  };
}

/**
 * Returns an entry for each of `sessions`, which overlap `day` and are ordered oldest first, and for
 * each gap of at least MIN_GAP_MS between two of them. The entries are ordered newest first.
 */
export function createDayLog(sessions, day, now) {
  const entries = sessions.flatMap((session, index) => {
    const sessionEntry = createSessionEntry(session, day, now);
    const range = {
      startAt: sessions[index - 1]?.endAt ?? session.startAt,
      endAt: session.startAt,
    };
    if (range.endAt - range.startAt < MIN_GAP_MS) return [sessionEntry];
    return [{ type: 'gap', key: `gap-${session.id}`, range }, sessionEntry];
  });
  return entries.reverse();
}
