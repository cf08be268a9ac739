import { hasOverlap } from '../../src/domain/ranges';
import { parseLocalTime } from './parseLocalTime';

/** Returns the `context` of domain/rangeDraft over the ranges in `neighbours`. */
export function createDraftContext({ now = '15:12', dayAt = now, neighbours = [] } = {}) {
  return {
    now: parseLocalTime(now),
    dayAt: parseLocalTime(dayAt),
    listNeighbours: (range) => neighbours.filter((neighbour) => hasOverlap(neighbour, range)),
  };
}

/** Applies each of `picks`, `[applyPick, value]`, to `draft` in order. */
export function applyPicks(draft, context, picks) {
  return picks.reduce(
    (current, [applyPick, value]) => applyPick(current, parseLocalTime(value), context),
    draft,
  );
}
