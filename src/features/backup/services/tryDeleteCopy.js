/** Only reports a failure: it changes no result, and a later launch deletes the copy. */
export function tryDeleteCopy(fileAdapter, copy, reportError) {
  try {
    fileAdapter.deleteCopy(copy);
  } catch (error) {
    reportError(error);
  }
}
