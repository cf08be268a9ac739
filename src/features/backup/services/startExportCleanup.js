export function startExportCleanup() {}
