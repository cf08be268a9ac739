import { DAY_MS, floorToMinute, getDayRange, getDayStartAt } from './time';

export function hasSameTimeOfDay(firstAt, secondAt) {
  const [first, second] = [new Date(firstAt), new Date(secondAt)];
  return first.getHours() === second.getHours() && first.getMinutes() === second.getMinutes();
}

export function isSameDay(firstAt, secondAt) {
  return getDayStartAt(firstAt) === getDayStartAt(secondAt);
}

/**
 * Returns the instants on the day of `dayAt` at which the local clock shows the time of `timeAt`,
 * to the millisecond: two inside the interval that repeats when daylight saving ends, else one.
 */
export function listOccurrences(dayAt, timeAt) {
  const time = new Date(timeAt);
  const millisecondOfMinute = timeAt - floorToMinute(timeAt);
  const resolvedAt = new Date(dayAt).setHours(
    time.getHours(),
    time.getMinutes(),
    0,
    millisecondOfMinute,
  );

  const day = getDayRange(dayAt);
  const repeatedMs = day.endAt - day.startAt - DAY_MS;
  if (repeatedMs <= 0) return [resolvedAt];
  return [resolvedAt - repeatedMs, resolvedAt, resolvedAt + repeatedMs].filter((at) =>
    hasSameTimeOfDay(at, timeAt),
  );
}

/** Returns the occurrence of the time of `timeAt` on the day of `referenceAt` that is nearest to it. */
export function findNearestOccurrence(referenceAt, timeAt) {
  const getDistanceMs = (at) => Math.abs(at - referenceAt);
  return listOccurrences(referenceAt, timeAt).sort(
    (a, b) => getDistanceMs(a) - getDistanceMs(b),
  )[0];
}

/** Returns the first instant after `afterAt` at which the local clock shows the time of `timeAt`. */
export function findNextOccurrence(afterAt, timeAt) {
  return [afterAt, getDayStartAt(afterAt, 1)]
    .flatMap((dayAt) => listOccurrences(dayAt, timeAt))
    .find((at) => at > afterAt);
}
