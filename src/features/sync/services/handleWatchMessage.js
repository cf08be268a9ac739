import { createAcknowledgement, STATE_ACKNOWLEDGEMENT } from '../../../domain/syncMessages';
import { applyRemoteRecord } from './applyRemoteRecord';
import { applyAcknowledgement, enqueueInitialState } from './outboxCommands';

/** Applies a decoded `message`. Acknowledges only what was committed, so the watch retries the rest. */
export function handleWatchMessage({ dispatch, sender }, message) {
  switch (message.type) {
    case 'record':
      if (dispatch(applyRemoteRecord(message)).error) return;
      sender.sendAcknowledgement(createAcknowledgement(message));
      return;
    case 'acknowledgement':
      if (dispatch(applyAcknowledgement(message)).error) return;
      sender.markAcknowledged(message);
      return;
    case 'stateRequest':
      if (dispatch(enqueueInitialState()).error) return;
      sender.clearSent();
      sender.clearTransferred();
      sender.sendAcknowledgement(STATE_ACKNOWLEDGEMENT);
  }
}
