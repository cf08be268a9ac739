const OFFSET_STORAGE_KEY = 'clockOffsetMs';

/** The real clock plus an offset that survives reloads. `advance` runs the callbacks that it passes. */
export function createOffsetClock() {
  let offsetMs = Number(localStorage.getItem(OFFSET_STORAGE_KEY));
  const timers = new Set();
  const now = () => Date.now() + offsetMs;

  function cancelTimer(timer) {
    clearTimeout(timer.timeoutId);
    timers.delete(timer);
  }

  function fireTimer(timer) {
    cancelTimer(timer);
    timer.callback();
  }

  function startTimer(timer) {
    clearTimeout(timer.timeoutId);
    timers.add(timer);
    timer.timeoutId = setTimeout(fireTimer, timer.dueAt - now(), timer);
  }

  return {
    now,
    schedule(callback, delayMs) {
      const timer = { callback, dueAt: now() + delayMs };
      startTimer(timer);
      return () => cancelTimer(timer);
    },

    advance(durationMs) {
      offsetMs += durationMs;
      localStorage.setItem(OFFSET_STORAGE_KEY, offsetMs);
      timers.forEach((timer) => (timer.dueAt <= now() ? fireTimer(timer) : startTimer(timer)));
    },
    resetOffset: () => localStorage.removeItem(OFFSET_STORAGE_KEY),
  };
}
