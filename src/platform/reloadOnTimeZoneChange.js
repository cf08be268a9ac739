import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';

function getTimeZone() {
  return getCalendars()[0].timeZone;
}

/**
 * Hermes caches the UTC offset that Date uses, and React Native never resets that cache. After a
 * flight, only a new JavaScript runtime computes days in the new zone.
 */
export function reloadOnTimeZoneChange(appState) {
  const launchTimeZone = getTimeZone();
  appState.onForeground(() => {
    const timeZone = getTimeZone();
    if (timeZone !== launchTimeZone) reloadAppAsync(`timeZone changed to ${timeZone}`);
  });
}
