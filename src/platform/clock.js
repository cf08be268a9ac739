export const clock = {
  now: () => Date.now(),

  /** Returns a function that cancels `callback`. */
  schedule(callback, delayMs) {
    const timeoutId = setTimeout(callback, delayMs);
    return () => clearTimeout(timeoutId);
  },
};
