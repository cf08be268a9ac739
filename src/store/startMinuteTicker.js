import { getDayStartAt, MINUTE_MS } from '../domain/time';
import { timeAdvanced } from './dataSlice';
import { refreshData } from './loadData';
import {
  selectNow,
  selectPriorityUsages,
  selectRunningSession,
  selectTodayStartAt,
} from './selectors';

/** Returns the delay until the wall clock, or any duration that includes the timer, gains a minute. */
function getNextTickDelayMs(state) {
  const now = selectNow(state);
  const runningSession = selectRunningSession(state);
  const countersMs = [now];
  if (runningSession && runningSession.startAt <= now) {
    const usages = selectPriorityUsages(state);
    countersMs.push(
      now - runningSession.startAt,
      ...usages.filter((usage) => usage.isRunning).map((usage) => usage.usedMs),
      usages.reduce((totalMs, usage) => totalMs + usage.usedMs, 0),
    );
  }
  return Math.min(...countersMs.map((counterMs) => MINUTE_MS - (counterMs % MINUTE_MS)));
}

/** Keeps the store's `now` current, and reloads it when the day changes. Returns a stop function. */
export function startMinuteTicker({ store, services: { clock } }) {
  let scheduledForData = null;
  let cancelTick = () => {};

  function handleTick() {
    const now = clock.now();
    if (getDayStartAt(now) !== selectTodayStartAt(store.getState())) store.dispatch(refreshData());
    store.dispatch(timeAdvanced(now));
  }

  function scheduleTick() {
    const state = store.getState();
    if (state.data === scheduledForData) return;
    scheduledForData = state.data;
    cancelTick();
    cancelTick = clock.schedule(handleTick, getNextTickDelayMs(state));
  }

  scheduleTick();
  const unsubscribe = store.subscribe(scheduleTick);
  return () => {
    unsubscribe();
    cancelTick();
  };
}
