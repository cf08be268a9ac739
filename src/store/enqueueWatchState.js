import { listPriorities } from '../database/priorityRepository';
import { listSessionsInRange } from '../database/sessionRepository';
import { enqueueRecords } from '../database/writeRecords';
import { getDayStartAt } from '../domain/time';

/** Queues the priorities and each session that is running or ended since yesterday's midnight. */
export function enqueueWatchState(database, now) {
  const sessions = listSessionsInRange(database, { startAt: getDayStartAt(now, -1), endAt: null });
  enqueueRecords(database, { priorities: listPriorities(database), sessions }, now);
}
