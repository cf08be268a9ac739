import { createEmitter } from '../../test/fakes/createEmitter';

/** The payloads on their way to one device: queued transfers, and an inbox for a closed app. */
function createPayloadStore() {
  const transfers = [];
  const inbox = [];
  let handler = null;

  function drainInbox() {
    while (handler && inbox.length > 0) handler(inbox.shift());
  }

  function deliverPayload(payload) {
    inbox.push(payload);
    Promise.resolve().then(drainInbox);
  }

  return {
    deliverPayload,
    addTransfer: (payload) => transfers.push(payload),
    deliverTransfers: () => transfers.splice(0).forEach(deliverPayload),
    onReceive(nextHandler) {
      handler = nextHandler;
      drainInbox();
      return () => {
        handler = null;
      };
    },
  };
}

/** Returns the phone's end of an in-memory DeviceLink, with its controls. `watchLink` is the other. */
export function createFakeDeviceLink({ status = 'installed', isReachable = true } = {}) {
  const state = { status, isReachable };
  const statusEmitter = createEmitter();
  const phoneStore = createPayloadStore();
  const watchStore = createPayloadStore();

  function createEndpoint(ownStore, peerStore) {
    return {
      getStatus: () => state.status,
      async sendMessage(payload) {
        if (!state.isReachable) throw new Error('sendMessage failed: isReachable is false');
        peerStore.deliverPayload(payload);
      },
      async queueTransfer(payload) {
        peerStore.addTransfer(payload);
        if (state.isReachable) peerStore.deliverTransfers();
      },
      onReceive: ownStore.onReceive,
      onStatusChange: statusEmitter.addListener,
    };
  }

  function updateState(changes) {
    Object.assign(state, changes);
    if (state.isReachable) [phoneStore, watchStore].forEach((store) => store.deliverTransfers());
    statusEmitter.emit();
  }

  return {
    ...createEndpoint(phoneStore, watchStore),
    watchLink: createEndpoint(watchStore, phoneStore),
    isReachable: () => state.isReachable,
    setReachable: (nextIsReachable) => updateState({ isReachable: nextIsReachable }),
    setStatus: (nextStatus) => updateState({ status: nextStatus }),
  };
}
