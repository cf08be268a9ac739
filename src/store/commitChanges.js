import { runTransaction } from '../database/runTransaction';
import { writeChanges } from '../database/writeRecords';
import { getDayStartAt } from '../domain/time';
import { dataLoaded } from './dataSlice';
import { mergeWrittenSessions, readTodayData } from './loadData';

/**
 * Runs `writeRows(now)` in a transaction, reloads the store and returns the result of `writeRows`.
 * The reload is read before COMMIT, so the store and the database agree whichever statement fails.
 */
export function commitTransaction({ dispatch, database, clock }, writeRows) {
  const now = clock.now();
  const { result, todayData } = runTransaction(database, () => ({
    result: writeRows(now),
    todayData: readTodayData(database, now),
  }));
  dispatch(dataLoaded(todayData));
  return result;
}

/**
 * Stores `changes`, `{ priorities, sessions, settings }`, and queues the records for the watch.
 * Sessions alone are merged into the store, because a reload costs more than their write.
 */
export function commitChanges(context, changes) {
  const { database, clock, dispatch, getState } = context;
  const now = clock.now();
  const { data } = getState();
  const writeRows = () => writeChanges(database, changes, now);

  if (changes.priorities || changes.settings || getDayStartAt(now) !== data.dayStartAt) {
    commitTransaction(context, writeRows);
    return;
  }
  runTransaction(database, writeRows);
  dispatch(dataLoaded(mergeWrittenSessions(data, changes.sessions, now)));
}
