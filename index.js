import 'react-native-get-random-values';
import DateTimePicker from '@react-native-community/datetimepicker';
import { registerRootComponent } from 'expo';
import { openSettings } from 'expo-linking';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from './src/App';
import { createRuntime } from './src/createRuntime';
import { appState } from './src/platform/appState';
import { clock } from './src/platform/clock';
import { createDeviceLink } from './src/platform/deviceLink';
import { fileExporter } from './src/platform/fileExporter';
import { fileImporter } from './src/platform/fileImporter';
import { getLocale } from './src/platform/getLocale';
import { haptics } from './src/platform/haptics';
import { createIntentInbox } from './src/platform/intentInbox';
import { createNotifier } from './src/platform/notifier';
import { openDatabase } from './src/platform/openDatabase';
import { reloadOnTimeZoneChange } from './src/platform/reloadOnTimeZoneChange';
import { setColorScheme } from './src/platform/setColorScheme';
import { createSnapshotWriter } from './src/platform/snapshotWriter';
import { unsupportedDeviceLink } from './src/platform/unsupportedDeviceLink';
import { unsupportedIntentInbox } from './src/platform/unsupportedIntentInbox';
import { unsupportedSnapshotWriter } from './src/platform/unsupportedSnapshotWriter';

preventAutoHideAsync();
reloadOnTimeZoneChange(appState);

const isIos = Platform.OS === 'ios';

const runtime = createRuntime({
  appState,
  clock,
  fileExporter,
  fileImporter,
  getLocale,
  haptics,
  hideSplashScreen,
  openDatabase,
  setColorScheme,
  deviceLink: isIos ? createDeviceLink() : unsupportedDeviceLink,
  intentInbox: isIos ? createIntentInbox() : unsupportedIntentInbox,
  snapshotWriter: isIos ? createSnapshotWriter() : unsupportedSnapshotWriter,
  notifier: createNotifier(),
  openSystemSettings: openSettings,
  reportError: console.error,
  setRootBackgroundColor: setBackgroundColorAsync,
  DateTimePicker,
  SafeAreaProvider,
});

registerRootComponent(() => <App runtime={runtime} />);
