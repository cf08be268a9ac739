import { createSnapshot } from '../../../domain/snapshot';
import {
  selectNeglectHour,
  selectPriorities,
  selectRecentSessions,
} from '../../../store/selectors';

/** Rewrites the snapshot at launch, after every change and on each return to the foreground. */
export function startSnapshots({ store, services, addSubscriber }) {
  addSubscriber(async function publishSnapshot() {
    const { clock, snapshotWriter } = services;
    const state = store.getState();
    const now = clock.now();
    const snapshot = createSnapshot({
      priorities: selectPriorities(state),
      sessions: selectRecentSessions(state),
      neglectHour: selectNeglectHour(state),
      now,
    });
    await snapshotWriter.writeSnapshot(snapshot);
  });
}
