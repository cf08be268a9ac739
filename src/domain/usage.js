import { isActivePriority } from './priorityRules';
import { getOverlapMs } from './ranges';
import { countWholeMinutes, getDayRange, getHourStartAt } from './time';

/** Returns the total milliseconds of `sessions` inside `range`. */
export function sumUsedMs(sessions, range, now) {
  return sessions.reduce((totalMs, session) => totalMs + getOverlapMs(session, range, now), 0);
}

export function filterByPriority(sessions, priorityId) {
  return sessions.filter((session) => session.priorityId === priorityId);
}

/**
 * Returns the usage of each active priority on the day of `now`, in the order of `priorities`.
 * `sessions` must include every live session that overlaps that day.
 */
export function getPriorityUsages({ priorities, sessions, neglectHour, now }) {
  const day = getDayRange(now);
  const isPastNeglectHour = now >= getHourStartAt(now, neglectHour);

  return priorities.filter(isActivePriority).map((priority) => {
    const ownSessions = filterByPriority(sessions, priority.id);
    const usedMs = sumUsedMs(ownSessions, day, now);
    const usedMin = countWholeMinutes(usedMs);
    const isRunning = ownSessions.some((session) => session.endAt === null);
    return {
      priority,
      usedMs,
      usedMin,
      remainingMin: priority.dailyBudgetMin - usedMin,
      isRunning,
      isNeglected: isPastNeglectHour && usedMin === 0 && !isRunning,
    };
  });
}

/** Totals the usages of one day. One priority's overrun does not reduce another's time left. */
export function getDayTotals(usages) {
  const sumBy = (getValue) => usages.reduce((total, usage) => total + getValue(usage), 0);
  return {
    usedMin: countWholeMinutes(sumBy((usage) => usage.usedMs)),
    budgetMin: sumBy((usage) => usage.priority.dailyBudgetMin),
    remainingMin: sumBy((usage) => Math.max(0, usage.remainingMin)),
  };
}
