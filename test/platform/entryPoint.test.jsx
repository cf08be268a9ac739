import { render } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { runAndSettle } from '../support/renderApp';
import { enterText, getButton, pressButton } from '../support/screenActions';

jest.mock('expo', () => {
  const { Platform } = require('react-native');
  const actualExpo = jest.requireActual('expo');
  const addListener = () => ({ remove() {} });
  const appleModules = {
    BackupExclusion: { excludeDirectory() {} },
    DeviceLink: { addListener, getStatus: () => 'notPaired', listDeliveries: () => [] },
    IntentInbox: { addListener, listEntries: async () => [] },
    Snapshot: { async writeSnapshot() {} },
  };
  return {
    ...actualExpo,
    registerRootComponent: jest.fn(),
    requireNativeModule: (name) =>
      (Platform.OS === 'ios' && appleModules[name]) || actualExpo.requireNativeModule(name),
  };
});
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-GB' }],
  getCalendars: () => [{ uses24hourClock: true, timeZone: 'Europe/Berlin' }],
}));
jest.mock('expo-notifications', () => ({
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
  async cancelScheduledNotificationAsync() {},
  getPermissionsAsync: async () => ({ granted: true }),
  setNotificationHandler() {},
}));
jest.mock('expo-sqlite', () => ({
  defaultDatabaseDirectory: '/mock/document/SQLite',
  openDatabaseSync: () => require('../support/openNodeDatabase').openNodeDatabase(),
}));

test('the production entry wires up an app that can time a priority', async () => {
  require('../../index');
  const [Root] = registerRootComponent.mock.lastCall;
  render(<Root />);
  await runAndSettle(() => {});

  await pressButton('Add priority');
  await enterText('Name', 'Reading');
  await pressButton('Save');
  await pressButton(/^Reading/);

  expect(getButton(/^Reading is running/)).toBeOnTheScreen();
});
