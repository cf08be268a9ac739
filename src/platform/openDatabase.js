import { defaultDatabaseDirectory, openDatabaseSync } from 'expo-sqlite';
import { Platform } from 'react-native';
import { DATABASE_NAME } from './databaseFile';
import { excludeFromBackup } from './excludeFromBackup';

export function openDatabase() {
  // Android's manifest excludes all app data from backups. iOS needs a file attribute.
  if (Platform.OS === 'ios') excludeFromBackup(defaultDatabaseDirectory);
  return openDatabaseSync(DATABASE_NAME);
}
