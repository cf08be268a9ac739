import { v4 as createUuid } from 'uuid';
import { resolveOverlaps } from '../../src/domain/merge';
import { isActivePriority } from '../../src/domain/priorityRules';
import { isRunningSession } from '../../src/domain/sessionRules';
import { planStart, planStop } from '../../src/domain/timer';
import { createEmitter } from '../../test/fakes/createEmitter';
import { createWatchReplica } from './createWatchReplica';

/** Returns a watch at the other end of `deviceLink`, which comes from `createFakeDeviceLink`. */
export function createFakeWatch({ deviceLink, clock }) {
  const changeEmitter = createEmitter();
  const { watchLink } = deviceLink;
  const replica = createWatchReplica({ watchLink, onChange: changeEmitter.emit });

  /** `priorities` are the active ones in the user's order; `sessions` are live, oldest first. */
  function getState() {
    const priorities = replica.listLiveRecords('priority').filter(isActivePriority);
    const sessions = resolveOverlaps(replica.listLiveRecords('session'));
    return {
      isInRange: deviceLink.isReachable(),
      priorities: priorities.sort((first, second) => first.sortOrder - second.sortOrder),
      sessions: sessions.filter((session) => !session.deleted),
      runningSession: sessions.find(isRunningSession) ?? null,
      pendingCount: replica.getPendingCount(),
    };
  }

  function commitPlan(plan) {
    if (plan.stoppedSession) replica.commitRecord('session', plan.stoppedSession);
    if (plan.startedSession) replica.commitRecord('session', plan.startedSession);
    return plan;
  }

  return {
    getState,
    onChange: changeEmitter.addListener,
    setInRange: deviceLink.setReachable,

    /** Returns `{ startedSession, stoppedSession }`, `{ error }`, or `{}` if it already runs. */
    startPriority(priorityId) {
      const { sessions, runningSession } = getState();
      if (runningSession?.priorityId === priorityId) return {};
      const fields = { id: createUuid(), priorityId, source: 'watch', at: clock.now() };
      return commitPlan(planStart({ ...fields, latestSession: sessions.at(-1) ?? null }));
    },

    /** Returns `{ stoppedSession }` or `{ error }`. */
    stopSession() {
      const { runningSession } = getState();
      if (!runningSession) return { error: { code: 'nothingRunning' } };
      return commitPlan(planStop(runningSession, clock.now()));
    },
  };
}
