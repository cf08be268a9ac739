export function createEmitter() {
  const listeners = new Set();
  return {
    /** Returns a function that removes `listener`. */
    addListener(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit(value) {
      [...listeners].forEach((listener) => listener(value));
    },
  };
}
