import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

// A form leaves with one of these after a successful write. Any other removal is a dismissal.
const COMPLETION_ACTION_TYPES = ['POP', 'POP_TO'];

/** While `hasUnsavedChanges`, defers every dismissal, Android's back button included, to a prompt. */
export function useDiscardPrompt(hasUnsavedChanges) {
  const navigation = useNavigation();
  const [deferredAction, setDeferredAction] = useState(null);

  usePreventRemove(hasUnsavedChanges, ({ data: { action } }) => {
    if (COMPLETION_ACTION_TYPES.includes(action.type)) navigation.dispatch(action);
    else setDeferredAction(action);
  });

  return {
    isVisible: deferredAction !== null,
    discardChanges: () => navigation.dispatch(deferredAction),
    resumeEditing: () => setDeferredAction(null),
  };
}
