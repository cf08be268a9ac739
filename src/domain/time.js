import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Returns the first instant of the local calendar day `dayOffset` days from the day of `at`. */
export function getDayStartAt(at, dayOffset = 0) {
  return startOfDay(addDays(startOfDay(at), dayOffset)).getTime();
}

/** Returns [startAt, endAt) of the local calendar day that contains `at`: 23 to 25 hours. */
export function getDayRange(at) {
  return { startAt: getDayStartAt(at), endAt: getDayStartAt(at, 1) };
}

/** Returns the instant at which the local clock shows `hour`:00 on the day of `at`. */
export function getHourStartAt(at, hour) {
  return new Date(at).setHours(hour, 0, 0, 0);
}

export function countWholeMinutes(durationMs) {
  return Math.floor(durationMs / MINUTE_MS);
}

/** Uses epoch arithmetic, because Date's setters resolve a repeated DST hour to its first pass. */
export function floorToMinute(at) {
  return countWholeMinutes(at) * MINUTE_MS;
}
