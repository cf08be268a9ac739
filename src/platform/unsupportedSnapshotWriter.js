/** For platforms without widgets or a Live Activity. */
export const unsupportedSnapshotWriter = {
  async writeSnapshot() {},
};
