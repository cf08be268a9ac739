/** A clock that moves only through `setNow`, which runs each scheduled callback that is then due. */
export function createFakeClock(initialNow) {
  let now = initialNow;
  const timers = new Set();

  return {
    now: () => now,

    schedule(callback, delayMs) {
      const timer = { callback, dueAt: now + delayMs };
      timers.add(timer);
      return () => timers.delete(timer);
    },

    setNow(nextNow) {
      now = nextNow;
      for (const timer of [...timers]) {
        if (timer.dueAt <= now && timers.delete(timer)) timer.callback();
      }
    },
  };
}
