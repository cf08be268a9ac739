import { isActivePriority } from './priorityRules';
import { getOverlapMs } from './ranges';
import { isRunningSession } from './sessionRules';
import { countWholeMinutes, getDayRange, getHourStartAt } from './time';

/** Returns the total milliseconds of `sessions` inside `range`. */
export function sumUsedMs(sessions, range, now) {
  return sessions.reduce((totalMs, session) => totalMs + getOverlapMs(session, range, now), 0);
}

/** Returns a Map from priority id to the milliseconds of its `sessions` inside `range`. */
export function sumUsedMsByPriority(sessions, range, now) {
  const usedMsById = new Map();
  for (const session of sessions) {
    const earlierMs = usedMsById.get(session.priorityId) ?? 0;
    usedMsById.set(session.priorityId, earlierMs + getOverlapMs(session, range, now));
  }
  return usedMsById;
}

/**
 * Returns the usage of each active priority on the day of `now`, in the order of `priorities`.
 * `sessions` must include every live session that overlaps that day.
 */
export function getPriorityUsages({ priorities, sessions, neglectHour, now }) {
  const usedMsById = sumUsedMsByPriority(sessions, getDayRange(now), now);
  const runningPriorityId = sessions.find(isRunningSession)?.priorityId;
  const isPastNeglectHour = now >= getHourStartAt(now, neglectHour);

  return priorities.filter(isActivePriority).map((priority) => {
    const usedMs = usedMsById.get(priority.id) ?? 0;
    const usedMin = countWholeMinutes(usedMs);
    const isRunning = priority.id === runningPriorityId;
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

export function sumBudgetMin(priorities) {
  return priorities.reduce((totalMin, priority) => totalMin + priority.dailyBudgetMin, 0);
}

/** Totals the usages of one day. One priority's overrun does not reduce another's time left. */
export function getDayTotals(usages) {
  const sumBy = (getValue) => usages.reduce((total, usage) => total + getValue(usage), 0);
  return {
    usedMin: countWholeMinutes(sumBy((usage) => usage.usedMs)),
    budgetMin: sumBudgetMin(usages.map((usage) => usage.priority)),
    remainingMin: sumBy((usage) => Math.max(0, usage.remainingMin)),
  };
}
