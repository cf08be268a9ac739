import { listSessionsInRange } from '../../../database/sessionRepository';
import { MAX_ENTERED_DURATION_MS } from '../../../domain/sessionRules';

/**
 * Returns the sessions that overlap an entered range. An ended range is cut to the longest valid
 * length first, so that a mistyped year does not load years of history.
 */
export function listSessionsInEnteredRange(database, { startAt, endAt }) {
  const boundedEndAt = endAt === null ? null : Math.min(endAt, startAt + MAX_ENTERED_DURATION_MS);
  return listSessionsInRange(database, { startAt, endAt: boundedEndAt });
}
