export const unsupportedSnapshotWriter = {};
