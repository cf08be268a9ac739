import { useState } from 'react';
import { useSelector } from 'react-redux';
import { getDefaultPriorityFields, validatePriority } from '../../../domain/priorityRules';
import { hasChangedFields } from '../../../domain/records';
import { selectPriorities } from '../../../store/selectors';
import { addPriority, editPriority } from '../services/priorityCommands';

/**
 * Holds the form for `storedPriority`, or for a new priority when that is undefined. It keeps only
 * the user's changes, so that a concurrent edit of another field on the watch survives the save.
 */
export function usePriorityForm(storedPriority) {
  const priorities = useSelector(selectPriorities);
  const [defaultFields] = useState(() => getDefaultPriorityFields(priorities));
  const [changes, setChanges] = useState({});
  const initialFields = storedPriority ?? defaultFields;
  const fields = { ...initialFields, ...changes };

  return {
    fields,
    error: validatePriority(fields, priorities),
    hasUnsavedChanges: hasChangedFields(initialFields, changes),
    createSetter: (key) => (value) => setChanges((current) => ({ ...current, [key]: value })),
    createSaveCommand: () =>
      storedPriority ? editPriority({ id: storedPriority.id, changes }) : addPriority(fields),
  };
}
