import { v4 as createUuid } from 'uuid';
import { NewerSchemaError, prepareDatabase } from './database/prepareDatabase';
import { startAlarms } from './features/alarms/services/startAlarms';
import { startExportCleanup } from './features/backup/services/startExportCleanup';
import { startIntents } from './features/intents/services/startIntents';
import { startSnapshots } from './features/snapshot/services/startSnapshots';
import { startSync } from './features/sync/services/startSync';
import { createStore } from './store/createStore';
import { createSubscribers } from './store/createSubscribers';
import { dataLoaded, openFailed } from './store/dataSlice';
import { localeLoaded } from './store/deviceSlice';
import { readTodayData } from './store/loadData';
import { startForegroundRefresh } from './store/startForegroundRefresh';
import { startMinuteTicker } from './store/startMinuteTicker';

/** Each receives the runtime once the database is open, and may return a function that stops it. */
const BACKGROUND_TASKS = [
  startMinuteTicker,
  startForegroundRefresh,
  startAlarms,
  startSnapshots,
  startIntents,
  startSync,
];

/**
 * Creates everything that works without a screen, since Siri and the watch launch the app with none.
 * A database that fails to open sets `openErrorCode` in the store; `openDatabase` then retries.
 */
export function createRuntime(dependencies) {
  const services = { createId: createUuid, ...dependencies, database: null };
  const store = createStore(services);
  const subscribers = createSubscribers(store, services.reportError);
  const runtime = { store, services, ...subscribers, openDatabase, dispose };
  let stopFunctions = [];

  function closeDatabase() {
    services.database?.closeSync();
    services.database = null;
  }

  function openDatabase() {
    if (services.database) return;
    try {
      services.database = dependencies.openDatabase();
      prepareDatabase(services.database);
      store.dispatch(dataLoaded(readTodayData(services.database, services.clock.now())));
    } catch (error) {
      services.reportError(error);
      store.dispatch(openFailed(error instanceof NewerSchemaError ? 'newerSchema' : 'openFailed'));
      closeDatabase();
      return;
    }
    stopFunctions = BACKGROUND_TASKS.map((startTask) => startTask(runtime));
  }

  async function dispose() {
    stopFunctions.forEach((stopTask) => stopTask?.());
    await subscribers.waitForSubscribers();
    closeDatabase();
  }

  store.dispatch(localeLoaded(services.getLocale()));
  openDatabase();
  // An export can also be made while the database fails to open.
  startExportCleanup(runtime);
  return runtime;
}
