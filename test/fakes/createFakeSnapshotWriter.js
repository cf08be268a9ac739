/** A snapshot writer that keeps the latest snapshot in memory. */
export function createFakeSnapshotWriter() {
  let latestSnapshot = null;
  return {
    async writeSnapshot(snapshot) {
      latestSnapshot = snapshot;
    },

    getSnapshot: () => latestSnapshot,
  };
}
