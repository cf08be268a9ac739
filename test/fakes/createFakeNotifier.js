import { createEmitter } from './createEmitter';

/** A Notifier that records its calls and delivers each notification when `clock` reaches `fireAt`. */
export function createFakeNotifier({ clock, permission = 'granted', promptAnswer = 'granted' }) {
  let currentPermission = permission;
  const pendingById = new Map();
  const deliveryEmitter = createEmitter();
  const openEmitter = createEmitter();
  const calls = [];
  const deliveredTexts = [];

  function removePending(id) {
    pendingById.get(id)?.cancelTimer();
    pendingById.delete(id);
  }

  function deliverNotification(id, text) {
    pendingById.delete(id);
    deliveredTexts.push(text);
    deliveryEmitter.emit(text);
  }

  return {
    async schedule(id, fireAt, text) {
      calls.push({ method: 'schedule', id, fireAt, text });
      if (currentPermission !== 'granted') return 'denied';
      removePending(id);
      const cancelTimer = clock.schedule(() => deliverNotification(id, text), fireAt - clock.now());
      pendingById.set(id, { fireAt, text, cancelTimer });
      return 'scheduled';
    },
    async cancel(id) {
      calls.push({ method: 'cancel', id });
      removePending(id);
    },
    permission: async () => currentPermission,
    async requestPermission() {
      calls.push({ method: 'requestPermission' });
      if (currentPermission === 'undetermined') currentPermission = promptAnswer;
    },
    onOpen: openEmitter.addListener,

    calls,
    deliveredTexts,
    listPending: () => [...pendingById.values()].map(({ fireAt, text }) => ({ fireAt, text })),
    onDelivery: deliveryEmitter.addListener,
    tapNotification: openEmitter.emit,
    setPermission(nextPermission) {
      currentPermission = nextPermission;
    },
  };
}
