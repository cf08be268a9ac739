import { getBudgetThresholdAt } from './alarm';
import { MAX_ENTERED_DURATION_MS } from './sessionRules';
import { getDayRange, HOUR_MS, MINUTE_MS } from './time';

const LONG_SESSION_MS = 16 * HOUR_MS;
const FALLBACK_DURATION_MS = 30 * MINUTE_MS;

export function isLongSession(runningSession, now) {
  return now - runningSession.startAt > LONG_SESSION_MS;
}

/**
 * Returns the end to propose for a forgotten `runningSession`: when its budget ran out, or
 * FALLBACK_DURATION_MS after its start if none was left. `sessions` are those of its first day.
 */
export function getSuggestedEndAt({ runningSession, priority, sessions, now }) {
  const { startAt } = runningSession;
  const day = getDayRange(startAt);
  const budgetEndAt = getBudgetThresholdAt({ runningSession, priority, sessions, day, leadMin: 0 });
  return Math.min(
    budgetEndAt ?? startAt + FALLBACK_DURATION_MS,
    startAt + MAX_ENTERED_DURATION_MS,
    now,
  );
}
