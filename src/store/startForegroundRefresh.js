import { foregroundEntered } from './deviceSlice';
import { refreshData } from './loadData';

/** Reloads the store, and so reruns the subscribers, whenever the app returns to the foreground. */
export function startForegroundRefresh({ store, services }) {
  return services.appState.onForeground(() => {
    store.dispatch(refreshData());
    store.dispatch(foregroundEntered());
  });
}
