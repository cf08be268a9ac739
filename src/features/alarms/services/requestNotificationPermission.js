import { refreshData } from '../../../store/loadData';

/** Shows the system prompt. The refresh then stores the answer and schedules any pending alarm. */
export function requestNotificationPermission() {
  return async (dispatch, getState, { notifier, reportError }) => {
    await notifier.requestPermission().catch(reportError);
    dispatch(refreshData());
  };
}
