import { requireNativeModule } from 'expo';

/**
 * Synchronously creates the directory at `directoryPath` (a path, not a URI) if needed, and excludes
 * it from iCloud backup. Only iOS has the native module.
 */
export function excludeFromBackup(directoryPath) {
  requireNativeModule('BackupExclusion').excludeDirectory(directoryPath);
}
