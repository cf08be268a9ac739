import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';
import { openDatabase } from '../../src/platform/openDatabase';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), requireNativeModule: jest.fn() }));
jest.mock('expo-file-system', () => ({}));
jest.mock('expo-sqlite', () => ({
  defaultDatabaseDirectory: '/data/SQLite',
  openDatabaseSync: jest.fn(),
}));

test('excludes the database directory from iCloud backup on iOS only', () => {
  const excludeDirectory = jest.fn();
  requireNativeModule.mockReturnValue({ excludeDirectory });

  openDatabase();

  expect(excludeDirectory.mock.calls).toEqual(
    Platform.select({ ios: [['/data/SQLite']], android: [] }),
  );
});
