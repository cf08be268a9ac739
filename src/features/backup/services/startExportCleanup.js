/** Deletes the copies that earlier launches left in the cache. A failure does not stop the launch. */
export function startExportCleanup({ services: { fileExporter, reportError } }) {
  try {
    fileExporter.deleteOldExports();
  } catch (error) {
    reportError(error);
  }
}
