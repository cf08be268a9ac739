import { useDispatch, useSelector } from 'react-redux';
import { useServices } from '../../../context/RuntimeContext';
import { selectNotificationPermission } from '../../../store/selectors';
import { requestNotificationPermission } from '../services/requestNotificationPermission';

/** `changePermission` shows the system prompt the first time, and opens the system settings after. */
export function useNotificationPermission() {
  const dispatch = useDispatch();
  const { openSystemSettings } = useServices();
  const permission = useSelector(selectNotificationPermission);

  function changePermission() {
    if (permission === 'undetermined') dispatch(requestNotificationPermission());
    else openSystemSettings();
  }

  return { permission, changePermission };
}
