import { createInstance } from 'i18next';
import alarms from './locales/en/alarms.json';
import backup from './locales/en/backup.json';
import common from './locales/en/common.json';
import errors from './locales/en/errors.json';
import intents from './locales/en/intents.json';
import priorities from './locales/en/priorities.json';
import recovery from './locales/en/recovery.json';
import restore from './locales/en/restore.json';
import sessions from './locales/en/sessions.json';
import settings from './locales/en/settings.json';
import sync from './locales/en/sync.json';
import time from './locales/en/time.json';
import today from './locales/en/today.json';

const translation = {
  alarms,
  backup,
  common,
  errors,
  intents,
  priorities,
  recovery,
  restore,
  sessions,
  settings,
  sync,
  time,
  today,
};

export const i18n = createInstance();

i18n.init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would corrupt names such as "R&D".
  interpolation: { escapeValue: false },
});

/** Translates outside React. Components use `useTranslation`. */
export const translate = i18n.t;
