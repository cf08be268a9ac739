import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

// A form leaves with one of these after a successful write. Any other removal is a dismissal.
const COMPLETION_ACTION_TYPES = ['POP', 'POP_TO'];

/** While `hasUnsavedText`, defers every dismissal, Android's back button included, to a prompt. */
export function useDiscardPrompt(hasUnsavedText) {
  const navigation = useNavigation();
  const [deferredAction, setDeferredAction] = useState(null);

  usePreventRemove(hasUnsavedText, ({ data: { action } }) => {
    if (COMPLETION_ACTION_TYPES.includes(action.type)) navigation.dispatch(action);
    else setDeferredAction(action);
  });

  return {
    isVisible: deferredAction !== null,
    discardChanges: () => navigation.dispatch(deferredAction),
    resumeEditing: () => setDeferredAction(null),
  };
}
