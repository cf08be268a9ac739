import { requireNativeModule } from 'expo';

/** Returns the queue of commands that App Intents write. Only iOS has the native module. */
export function createIntentInbox() {
  const nativeModule = requireNativeModule('IntentInbox');
  return {
    /** Resolves to `{ id, payload, isAwaited }[]`, oldest first. `isAwaited` ends on a timeout. */
    listEntries: () => nativeModule.listEntries(),

    /** Removes the entry with `id`, and passes the reply to its intent if that still waits. */
    completeEntry: (id, { isRefusal, text }) => nativeModule.completeEntry(id, isRefusal, text),

    onEntry(listener) {
      const subscription = nativeModule.addListener('onEntry', listener);
      return () => subscription.remove();
    },
  };
}
