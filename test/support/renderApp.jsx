import { act, render } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../../src/App';
import { dismissToast } from '../../src/components/showToast';
import { i18n } from '../../src/i18n/translate';
import { FakeDateTimePicker } from '../fakes/FakeDateTimePicker';

const SETTLE_MS = 500;

i18n.options.parseMissingKeyHandler = (key) => {
  throw new Error(`no translation for key ${key}`);
};

jest.useFakeTimers();

beforeEach(dismissToast);

/** Runs `execute`, then lets the subscribers, promises and animations that it started finish. */
export async function runAndSettle(execute) {
  await act(async () => {
    execute();
  });
  await act(() => jest.advanceTimersByTimeAsync(SETTLE_MS));
}

/** Renders the real App on the runtime of `app`. Resolves to the mocks of its screen adapters. */
export async function renderApp(app) {
  const screenAdapters = {
    haptics: { playStart: jest.fn(), playStop: jest.fn(), playSelection: jest.fn() },
    hideSplashScreen: jest.fn(),
    openSystemSettings: jest.fn(),
    setColorScheme: jest.fn(),
    setRootBackgroundColor: jest.fn(),
    DateTimePicker: FakeDateTimePicker,
    SafeAreaProvider,
  };
  Object.assign(app.runtime.services, screenAdapters);
  await app.waitForSubscribers();
  render(<App runtime={app.runtime} />);
  await runAndSettle(() => {});
  return screenAdapters;
}
