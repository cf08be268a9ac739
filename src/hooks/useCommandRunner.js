import { useCallback } from 'react';
import { useStore } from 'react-redux';
import { showErrorToast } from '../components/showToast';
import { selectErrorMessage } from '../store/selectors';

/** Returns a function that dispatches a command, shows its error in a toast and returns its result. */
export function useCommandRunner() {
  const store = useStore();
  return useCallback(
    (command) => {
      const result = store.dispatch(command);
      if (result.error) showErrorToast(selectErrorMessage(store.getState(), result.error));
      return result;
    },
    [store],
  );
}
