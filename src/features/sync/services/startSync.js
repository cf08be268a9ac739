import { countOutboxRows, listOutboxEntries } from '../../../database/outboxRepository';
import { readSettings } from '../../../database/settingRepository';
import { createRecordMessage, decodeMessage } from '../../../domain/syncMessages';
import { isWatchAppAbsent, syncStatusLoaded } from '../../../store/syncSlice';
import { createMessageSender, MAX_IN_FLIGHT_COUNT } from './createMessageSender';
import { handleWatchMessage } from './handleWatchMessage';
import { purgeExpiredRows } from './outboxCommands';

function readSyncStatus(database, linkStatus) {
  return {
    linkStatus,
    pendingCount: isWatchAppAbsent(linkStatus) ? 0 : countOutboxRows(database),
    lastSyncAt: readSettings(database).lastSyncAt,
  };
}

/** Exchanges records with the watch, and purges once per launch. Returns a stop function. */
export function startSync({ store: { dispatch }, services, addSubscriber, waitForSubscribers }) {
  const { database, deviceLink, appState } = services;
  const sender = createMessageSender(services);
  let hasPurged = false;

  const requestFlush = addSubscriber(function flushOutbox() {
    const linkStatus = deviceLink.getStatus();
    dispatch(syncStatusLoaded(readSyncStatus(database, linkStatus)));
    if (linkStatus !== 'installed') return;
    sender.sendPending(listOutboxEntries(database, MAX_IN_FLIGHT_COUNT).map(createRecordMessage));
  });

  function retryOutbox() {
    sender.clearSent();
    requestFlush();
  }

  function purgeOnceActivated() {
    const linkStatus = deviceLink.getStatus();
    if (hasPurged || linkStatus === 'activating') return;
    hasPurged = true;
    dispatch(purgeExpiredRows({ linkStatus }));
  }

  /** Resolves once the alarm and the snapshot are updated, after which iOS may suspend the app. */
  async function receivePayload(payload) {
    const message = decodeMessage(payload);
    if (!message) return;
    handleWatchMessage({ dispatch, sender }, message);
    requestFlush();
    await waitForSubscribers();
  }

  const removeListeners = [
    deviceLink.onReceive(receivePayload),
    deviceLink.onStatusChange(purgeOnceActivated),
    deviceLink.onStatusChange(retryOutbox),
    appState.onForeground(retryOutbox),
  ];
  purgeOnceActivated();
  return () => removeListeners.forEach((removeListener) => removeListener());
}
