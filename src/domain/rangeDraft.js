// The times in a session form, and how each pick changes them. A draft is `{ startAt, endAt }` plus:
//   startDayAt          an instant in the day on which a picked start time falls
//   isStartPicked       false while the range follows the latest free gap
//   isStartDatePicked   false while a start time that is yet to come means the day before
//   isEndPicked         false while the end follows the start by `durationMs`
//   isEndDatePicked     false while the end is the first occurrence of its time after the start
//
// `context` is `{ now, dayAt, listNeighbours }`. `dayAt` lies in the day being viewed, and
// `listNeighbours(range)` returns the other live sessions that overlap `range`, oldest first.
import { hasOverlap } from './ranges';
import { floorToMinute, getDayRange, getDayStartAt, MINUTE_MS } from './time';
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
  if (draft.endAt === null || draft.isEndDatePicked) return draft.endAt;
  if (!draft.isEndPicked) {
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
  return { ...draft, startAt, endAt, isStartPicked: true };
}

/** Returns the draft for a stored session or a gap. */
export function createRangeDraft({ startAt, endAt }) {
  return {
    startAt,
    endAt,
    startDayAt: startAt,
    isStartPicked: true,
    isEndPicked: true,
    isEndDatePicked: false,
  };
}

/** Returns the draft that Log Session opens on. */
export function createSuggestedDraft(context) {
  return pickDuration(
    { startDayAt: context.dayAt, isStartPicked: false },
    DEFAULT_DURATION_MS,
    context,
  );
}

export function pickDuration(draft, durationMs, context) {
  const range = draft.isStartPicked
    ? { endAt: snapEnd(draft.startAt + durationMs, context) }
    : findLatestFreeRange(durationMs, context);
  return { ...draft, ...range, durationMs, isEndPicked: false, isEndDatePicked: false };
}

export function pickStartTime(draft, pickedAt, context) {
  if (hasSameTimeOfDay(pickedAt, draft.startAt)) return { ...draft, isStartPicked: true };

  const timeAt = floorToMinute(pickedAt);
  const sameDayAt = findNearestOccurrence(draft.startDayAt, timeAt);
  if (sameDayAt <= context.now || draft.isStartDatePicked)
    return moveStart(draft, sameDayAt, context);
  return moveStart(draft, findNearestOccurrence(getDayStartAt(sameDayAt, -1), timeAt), context);
}

export function pickStartDate(draft, pickedAt, context) {
  const pickedDraft = { ...draft, startDayAt: pickedAt, isStartDatePicked: true };
  if (isSameDay(pickedAt, draft.startAt)) return pickedDraft;
  return moveStart(pickedDraft, listOccurrences(pickedAt, draft.startAt)[0], context);
}

export function pickEndTime(draft, pickedAt, context) {
  const pickedDraft = { ...draft, isStartPicked: true, isEndPicked: true };
  if (hasSameTimeOfDay(pickedAt, draft.endAt)) return pickedDraft;

  const endAt = draft.isEndDatePicked
    ? findNearestOccurrence(draft.endAt, floorToMinute(pickedAt))
    : findNextOccurrence(draft.startAt, floorToMinute(pickedAt));
  return { ...pickedDraft, endAt: snapEnd(endAt, context) };
}

export function pickEndDate(draft, pickedAt, context) {
  const pickedDraft = { ...draft, isStartPicked: true, isEndPicked: true, isEndDatePicked: true };
  if (isSameDay(pickedAt, draft.endAt)) return pickedDraft;
  return { ...pickedDraft, endAt: snapEnd(listOccurrences(pickedAt, draft.endAt)[0], context) };
}

/** Sets `edge`, `{ startAt }` or `{ endAt }`, to an exact instant and leaves the other edge alone. */
export function moveEdge(draft, edge) {
  return { ...draft, ...edge, isStartPicked: true, isEndPicked: true };
}
