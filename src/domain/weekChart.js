import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isActivePriority } from './priorityRules';
import { countWholeMinutes, getDayRange, getDayStartAt } from './time';
import { sumBudgetMin, sumUsedMsByPriority } from './usage';

const DAY_COUNT = 7;

/** Returns the range of the 7-day page that contains `dayAt`. Pages count back from today. */
export function getWeekRange(dayAt, todayStartAt) {
  const pageIndex = Math.floor(differenceInCalendarDays(todayStartAt, dayAt) / DAY_COUNT);
  const endDayOffset = 1 - pageIndex * DAY_COUNT;
  return {
    startAt: getDayStartAt(todayStartAt, endDayOffset - DAY_COUNT),
    endAt: getDayStartAt(todayStartAt, endDayOffset),
  };
}

/** Returns the active priorities, and the archived ones that have time in `weekSessions`. */
export function listChartablePriorities(priorities, weekSessions) {
  return priorities.filter(
    (priority) =>
      !priority.archived || weekSessions.some((session) => session.priorityId === priority.id),
  );
}

function createBar(day, priorities, sessions, now) {
  const usedMsById = sumUsedMsByPriority(sessions, day, now);
  const segments = priorities
    .map((priority) => ({
      priority,
      usedMs: usedMsById.get(priority.id) ?? 0,
    }))
    .filter((segment) => segment.usedMs > 0);
  const usedMs = segments.reduce((totalMs, segment) => totalMs + segment.usedMs, 0);
  return { dayStartAt: day.startAt, segments, usedMs };
}

/**
 * Returns one bar for each day of `week`, for `selectedPriority` alone or else stacked for all of
 * `priorities`. The stacked budget counts active priorities only.
 */
export function createWeekChart({ week, priorities, selectedPriority, sessions, now }) {
  const chartedPriorities = selectedPriority ? [selectedPriority] : priorities;
  const bars = Array.from({ length: DAY_COUNT }, (_, index) => {
    const day = getDayRange(getDayStartAt(week.startAt, index));
    return createBar(day, chartedPriorities, sessions, now);
  });
  const budgetMin = sumBudgetMin(
    selectedPriority ? [selectedPriority] : priorities.filter(isActivePriority),
  );
  const totalMs = bars.reduce((sumMs, bar) => sumMs + bar.usedMs, 0);
  return { bars, budgetMin, averageMin: countWholeMinutes(totalMs / DAY_COUNT) };
}
