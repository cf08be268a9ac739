import { requireNativeModule } from 'expo';

/** Only iOS has the native module. */
export function createSnapshotWriter() {
  const nativeModule = requireNativeModule('Snapshot');
  return {
    /** Replaces the file in the app group, then refreshes the widgets and the Live Activity. */
    writeSnapshot: (snapshot) => nativeModule.writeSnapshot(JSON.stringify(snapshot)),
  };
}
