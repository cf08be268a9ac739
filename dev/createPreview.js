import { createRuntime } from '../src/createRuntime';
import { selectPriorities } from '../src/store/selectors';
import { createFakeAppState } from '../test/fakes/createFakeAppState';
import { createFakeIntentInbox } from '../test/fakes/createFakeIntentInbox';
import { createFakeNotifier } from '../test/fakes/createFakeNotifier';
import { createFakeSnapshotWriter } from '../test/fakes/createFakeSnapshotWriter';
import { BrowserDateTimePicker } from './components/BrowserDateTimePicker';
import { PhoneInsetsProvider } from './components/PhoneInsetsProvider';
import { createBrowserFileExporter, createBrowserFileImporter } from './fakes/browserFiles';
import { createBrowserStorage } from './fakes/createBrowserStorage';
import { createOffsetClock } from './fakes/createOffsetClock';
import { SAMPLE_LOADERS } from './samples';
import { createFakeDeviceLink } from './watch/createFakeDeviceLink';
import { createFakeWatch } from './watch/createFakeWatch';

function getBrowserLocale() {
  const { locale, hour12 } = new Intl.DateTimeFormat(undefined, {
    hour: 'numeric',
  }).resolvedOptions();
  return { languageTag: locale, uses24HourClock: !hour12 };
}

/** Returns the real runtime over browser fakes, along with the fakes that the controls operate. */
export async function createPreview() {
  const storage = await createBrowserStorage();
  const clock = createOffsetClock();
  const fakes = {
    clock,
    appState: createFakeAppState(),
    deviceLink: createFakeDeviceLink(),
    intentInbox: createFakeIntentInbox({ clock }),
    notifier: createFakeNotifier({ clock }),
    snapshotWriter: createFakeSnapshotWriter(),
    fileExporter: createBrowserFileExporter(storage),
    fileImporter: createBrowserFileImporter(storage),
  };

  const runtime = createRuntime({
    ...fakes,
    openDatabase: storage.openDatabase,
    getLocale: getBrowserLocale,
    haptics: { playStart() {}, playStop() {}, playSelection() {} },
    hideSplashScreen() {},
    openSystemSettings: () => alert('A phone opens its settings for Daywell here.'),
    reportError: console.error,
    setColorScheme: (appearance) =>
      document.documentElement.style.setProperty(
        'color-scheme',
        appearance === 'system' ? 'light dark' : appearance,
      ),
    setRootBackgroundColor: (color) => document.body.style.setProperty('background-color', color),
    DateTimePicker: BrowserDateTimePicker,
    SafeAreaProvider: PhoneInsetsProvider,
  });

  return {
    ...fakes,
    runtime,
    storage,
    watch: createFakeWatch(fakes),

    /** Does nothing unless the database is empty. */
    loadSample(sampleName) {
      if (selectPriorities(runtime.store.getState()).length > 0) return;
      SAMPLE_LOADERS[sampleName]({ dispatch: runtime.store.dispatch, now: clock.now() });
    },

    async resetData() {
      await runtime.dispose();
      await storage.deleteFile();
      clock.resetOffset();
      location.replace(location.pathname);
    },
  };
}
