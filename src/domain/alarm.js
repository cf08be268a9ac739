import { countWholeMinutes, getDayRange, MINUTE_MS } from './time';
import { sumUsedMsByPriority } from './usage';

/**
 * Returns the instant at which `runningSession` leaves `leadMin` minutes of the budget, counting
 * from `day`, or null if no more than that was left when it started. An instant at or after the
 * end of `day` is recomputed from the next day's full budget.
 */
export function getBudgetThresholdAt({ runningSession, priority, sessions, day, leadMin }) {
  const countedFromAt = Math.max(runningSession.startAt, day.startAt);
  const earlierRange = { startAt: day.startAt, endAt: countedFromAt };
  const earlierMs =
    sumUsedMsByPriority(sessions, earlierRange, countedFromAt).get(priority.id) ?? 0;
  const remainingMin = priority.dailyBudgetMin - countWholeMinutes(earlierMs);
  if (remainingMin <= leadMin) return null;

  const thresholdAt = countedFromAt + (remainingMin - leadMin) * MINUTE_MS;
  if (thresholdAt < day.endAt) return thresholdAt;
  return day.endAt + (priority.dailyBudgetMin - leadMin) * MINUTE_MS;
}

/**
 * Returns the future instant at which the alarm of `runningSession` fires, or null.
 * `sessions` must include every live session that overlaps the day of `now`.
 */
export function getAlarmFireAt({ runningSession, priority, sessions, now }) {
  const leadMin = priority.alarmLeadMin;
  if (leadMin === 0) return null;

  const day = getDayRange(now);
  const fireAt = getBudgetThresholdAt({ runningSession, priority, sessions, day, leadMin });
  return fireAt !== null && fireAt > now ? fireAt : null;
}
