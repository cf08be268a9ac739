import { requireNativeModule } from 'expo';

/** Returns the DeviceLink over WatchConnectivity. Only iOS has the native module. */
export function createDeviceLink() {
  const nativeModule = requireNativeModule('DeviceLink');

  function addListener(eventName, listener) {
    const subscription = nativeModule.addListener(eventName, listener);
    return () => subscription.remove();
  }

  /** A delivery stays in the native inbox until `handler` resolves, so a crash only repeats it. */
  function onReceive(handler) {
    const activeIds = new Set();

    async function handleDelivery({ id, payload }) {
      if (activeIds.has(id)) return;
      activeIds.add(id);
      await handler(payload);
      nativeModule.removeDelivery(id);
      activeIds.delete(id);
    }

    const drainInbox = () => nativeModule.listDeliveries().forEach(handleDelivery);
    const removeListener = addListener('onDelivery', drainInbox);
    drainInbox();
    return removeListener;
  }

  return {
    getStatus: () => nativeModule.getStatus(),
    sendMessage: (payload) => nativeModule.sendMessage(payload),
    queueTransfer: (payload) => nativeModule.queueTransfer(payload),
    onReceive,
    onStatusChange: (listener) => addListener('onStatusChange', listener),
  };
}
