import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { reloadOnTimeZoneChange } from '../../src/platform/reloadOnTimeZoneChange';
import { createFakeAppState } from '../fakes/createFakeAppState';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));
jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

beforeEach(jest.clearAllMocks);

test.each([
  ['Europe/Berlin', 0],
  ['America/New_York', 1],
])('after a launch in Berlin, a return in %s reloads %i times', (timeZone, expectedCount) => {
  const appState = createFakeAppState();
  getCalendars.mockReturnValue([{ timeZone: 'Europe/Berlin' }]);
  reloadOnTimeZoneChange(appState);

  getCalendars.mockReturnValue([{ timeZone }]);
  appState.enterForeground();

  expect(reloadAppAsync).toHaveBeenCalledTimes(expectedCount);
});
