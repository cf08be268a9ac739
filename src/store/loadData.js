import { listPriorities } from '../database/priorityRepository';
import { findRunningSession, listSessionsInRange } from '../database/sessionRepository';
import { readSettings } from '../database/settingRepository';
import { hasOverlap } from '../domain/ranges';
import { isRunningSession } from '../domain/sessionRules';
import { getDayStartAt } from '../domain/time';
import { dataLoaded } from './dataSlice';
import { defineCommand } from './defineCommand';
import { localeLoaded } from './deviceSlice';

/** Yesterday, today and tomorrow: today lies inside this range in any time zone. */
function getRecentRange(now) {
  return { startAt: getDayStartAt(now, -1), endAt: getDayStartAt(now, 2) };
}

/** Returns the payload of `dataLoaded`. */
export function readTodayData(database, now) {
  const range = getRecentRange(now);
  const recentSessions = listSessionsInRange(database, range);

  // After the clock has moved back, the running session can start beyond the range.
  const runningSession = findRunningSession(database);
  if (runningSession && !hasOverlap(runningSession, range)) recentSessions.push(runningSession);

  return {
    now,
    dayStartAt: getDayStartAt(now),
    priorities: listPriorities(database),
    settings: readSettings(database),
    recentSessions,
  };
}

/** Returns what `readTodayData` would read once `writtenSessions` are stored, on the day of `data`. */
export function mergeWrittenSessions(data, writtenSessions, now) {
  const range = getRecentRange(now);
  const writtenIds = writtenSessions.map((session) => session.id);
  const recentSessions = data.recentSessions
    .filter((session) => !writtenIds.includes(session.id))
    .concat(writtenSessions.filter((session) => !session.deleted))
    .filter((session) => hasOverlap(session, range) || isRunningSession(session))
    .sort((first, second) => first.startAt - second.startAt);
  return { ...data, now, recentSessions };
}

/** Reloads the store without a write: after midnight, a time zone change or a return to the app. */
export const refreshData = defineCommand(({ dispatch, database, clock, getLocale }) => {
  dispatch(localeLoaded(getLocale()));
  dispatch(dataLoaded(readTodayData(database, clock.now())));
  return {};
});
