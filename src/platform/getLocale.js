import { getCalendars, getLocales } from 'expo-localization';

export function getLocale() {
  return {
    languageTag: getLocales()[0].languageTag,
    uses24HourClock: getCalendars()[0].uses24hourClock,
  };
}
