import { listSessionsInRange } from '../../../database/sessionRepository';
import { createSnapshot } from '../../../domain/snapshot';
import { getDayStartAt } from '../../../domain/time';
import { selectNeglectHour, selectPriorities } from '../../../store/selectors';

/** Rewrites the snapshot at launch, after every change and on each return to the foreground. */
export function startSnapshots({ store, services, addSubscriber }) {
  addSubscriber(async function publishSnapshot() {
    const { clock, database, snapshotWriter } = services;
    const state = store.getState();
    const now = clock.now();
    const snapshot = createSnapshot({
      priorities: selectPriorities(state),
      sessions: listSessionsInRange(database, { startAt: getDayStartAt(now, -1), endAt: null }),
      neglectHour: selectNeglectHour(state),
      now,
    });
    await snapshotWriter.writeSnapshot(snapshot);
  });
}
