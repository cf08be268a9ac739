// The times in a session form, and how each pick changes them. A draft is `{ startAt, endAt }` plus:
//   isStartFixed     false while the range still follows the latest free gap
//   isEndFixed       false while the end still follows the start by `durationMs`
//   isEndDateFixed   false while the end is the first occurrence of its time after the start
//
// `context` is `{ now, dayAt, listNeighbours }`. `dayAt` lies in the day being viewed, and
// `listNeighbours(range)` returns the other live sessions that overlap `range`, oldest first.
import { hasOverlap } from './ranges';
import { floorToMinute, getDayRange, MINUTE_MS } from './time';
import {
  findNearestOccurrence,
  findNextOccurrence,
  hasSameTimeOfDay,
  isSameDay,
  listOccurrences,
} from './wallClock';

const DEFAULT_DURATION_MS = 30 * MINUTE_MS;

/** Returns the latest free range of `durationMs` that ends on the viewed day, if there is one. */
function findLatestFreeRange(durationMs, { now, dayAt, listNeighbours }) {
  const day = getDayRange(dayAt);
  const latestEndAt = Math.min(floorToMinute(now), day.endAt);
  const neighbours = listNeighbours({ startAt: day.startAt - durationMs, endAt: latestEndAt });
  const gapEndTimes = neighbours.map((session) => session.startAt).filter((at) => at > day.startAt);
  const candidates = [latestEndAt, ...gapEndTimes.reverse()].map((endAt) => ({
    startAt: endAt - durationMs,
    endAt,
  }));
  const isFree = (range) => !neighbours.some((session) => hasOverlap(session, range));
  return candidates.find(isFree) ?? candidates[0];
}

/** Returns the neighbours' values of `edge`, 'startAt' or 'endAt', within the minute of `at`. */
function listEdgesInMinute(edge, at, { listNeighbours }) {
  const minuteStartAt = floorToMinute(at);
  return listNeighbours({ startAt: minuteStartAt, endAt: minuteStartAt + MINUTE_MS })
    .map((session) => session[edge])
    .filter((edgeAt) => edgeAt !== null && floorToMinute(edgeAt) === minuteStartAt);
}

function snapStart(startAt, context) {
  return listEdgesInMinute('endAt', startAt, context).at(-1) ?? startAt;
}

function snapEnd(endAt, context) {
  return listEdgesInMinute('startAt', endAt, context)[0] ?? endAt;
}

function getEndForNewStart(draft, startAt, context) {
  if (draft.endAt === null || draft.isEndDateFixed) return draft.endAt;
  if (!draft.isEndFixed) {
    const currentMinuteAt = floorToMinute(context.now);
    const latestEndAt = startAt < currentMinuteAt ? currentMinuteAt : Infinity;
    return snapEnd(Math.min(startAt + draft.durationMs, latestEndAt), context);
  }
  const nextEndAt = findNextOccurrence(startAt, draft.endAt);
  const isEndUnaffected = draft.endAt > startAt && isSameDay(draft.endAt, nextEndAt);
  return isEndUnaffected ? draft.endAt : snapEnd(nextEndAt, context);
}

function moveStart(draft, pickedAt, context) {
  const startAt = snapStart(pickedAt, context);
  const endAt = getEndForNewStart(draft, startAt, context);
  return { ...draft, startAt, endAt, isStartFixed: true };
}

/** Returns the draft for a stored session or a gap. */
export function createFixedDraft({ startAt, endAt }) {
  return { startAt, endAt, isStartFixed: true, isEndFixed: true, isEndDateFixed: false };
}

/** Returns the draft that Log Session opens on. */
export function createSuggestedDraft(context) {
  return pickDuration({ isStartFixed: false }, DEFAULT_DURATION_MS, context);
}

export function pickDuration(draft, durationMs, context) {
  const range = draft.isStartFixed
    ? { endAt: snapEnd(draft.startAt + durationMs, context) }
    : findLatestFreeRange(durationMs, context);
  return { ...draft, ...range, durationMs, isEndFixed: false, isEndDateFixed: false };
}

export function pickStartTime(draft, pickedAt, context) {
  if (hasSameTimeOfDay(pickedAt, draft.startAt)) return { ...draft, isStartFixed: true };
  return moveStart(draft, findNearestOccurrence(draft.startAt, floorToMinute(pickedAt)), context);
}

export function pickStartDate(draft, pickedAt, context) {
  if (isSameDay(pickedAt, draft.startAt)) return draft;
  return moveStart(draft, listOccurrences(pickedAt, draft.startAt)[0], context);
}

export function pickEndTime(draft, pickedAt, context) {
  const fixedDraft = { ...draft, isStartFixed: true, isEndFixed: true };
  if (hasSameTimeOfDay(pickedAt, draft.endAt)) return fixedDraft;

  const endAt = draft.isEndDateFixed
    ? findNearestOccurrence(draft.endAt, floorToMinute(pickedAt))
    : findNextOccurrence(draft.startAt, floorToMinute(pickedAt));
  return { ...fixedDraft, endAt: snapEnd(endAt, context) };
}

export function pickEndDate(draft, pickedAt, context) {
  const fixedDraft = { ...draft, isStartFixed: true, isEndFixed: true, isEndDateFixed: true };
  if (isSameDay(pickedAt, draft.endAt)) return fixedDraft;
  return { ...fixedDraft, endAt: snapEnd(listOccurrences(pickedAt, draft.endAt)[0], context) };
}

/** Sets `edge`, `{ startAt }` or `{ endAt }`, to an exact instant and leaves the other edge alone. */
export function moveEdge(draft, edge) {
  return { ...draft, ...edge, isStartFixed: true, isEndFixed: true };
}
