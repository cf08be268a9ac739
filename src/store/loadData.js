import { listPriorities } from '../database/priorityRepository';
import { findRunningSession, listSessionsInRange } from '../database/sessionRepository';
import { readSettings } from '../database/settingRepository';
import { getDayRange } from '../domain/time';
import { dataLoaded } from './dataSlice';
import { defineCommand } from './defineCommand';
import { localeLoaded } from './deviceSlice';

/** Returns the payload of `dataLoaded`. */
export function readTodayData(database, now) {
  const day = getDayRange(now);
  const todaySessions = listSessionsInRange(database, day);

  // After the clock has moved back, the running session can start later than today.
  const runningSession = findRunningSession(database);
  if (runningSession && runningSession.startAt >= day.endAt) todaySessions.push(runningSession);

  return {
    now,
    dayStartAt: day.startAt,
    priorities: listPriorities(database),
    settings: readSettings(database),
    todaySessions,
  };
}

/** Reloads the store without a write: after midnight, a time zone change or a return to the app. */
export const refreshData = defineCommand(({ dispatch, database, clock, getLocale }) => {
  dispatch(localeLoaded(getLocale()));
  dispatch(dataLoaded(readTodayData(database, clock.now())));
  return {};
});
