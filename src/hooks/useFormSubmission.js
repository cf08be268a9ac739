import { useState } from 'react';
import { useStore } from 'react-redux';
import { selectErrorMessage } from '../store/selectErrorMessage';

/** Runs a sheet's commands and holds the message of the last failure, for display inline. */
export function useFormSubmission() {
  const store = useStore();
  const [failureMessage, setFailureMessage] = useState(null);

  function submitCommand(command, onSuccess) {
    const result = store.dispatch(command);
    setFailureMessage(result.error ? selectErrorMessage(store.getState(), result.error) : null);
    if (!result.error) onSuccess?.(result);
  }

  return { submitCommand, failureMessage };
}
