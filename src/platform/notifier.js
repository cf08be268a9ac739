import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { translate } from '../i18n/translate';

const CHANNEL_ID = 'budget-alarms';

const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

/** Android shows neither the permission prompt nor a notification until a channel exists. */
async function ensureChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: translate('alarms.channelName'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** Reads `canAskAgain`, because Android reports the status "denied" before the first prompt. */
async function readPermission() {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

export function createNotifier() {
  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });

  return {
    /** Replaces any pending notification with the same `id`. Resolves to 'scheduled' or 'denied'. */
    async schedule(id, fireAt, text) {
      if ((await readPermission()) !== 'granted') return 'denied';
      await ensureChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title: translate('common.appName'), body: text, sound: true },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: fireAt,
          channelId: CHANNEL_ID,
        },
      });
      return 'scheduled';
    },

    cancel: Notifications.cancelScheduledNotificationAsync,

    permission: readPermission,

    async requestPermission() {
      await ensureChannel();
      await Notifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
        android: {},
      });
    },

    /** Calls `listener` when the user taps a notification. Returns a function that removes it. */
    onOpen(listener) {
      const subscription = Notifications.addNotificationResponseReceivedListener(listener);
      return () => subscription.remove();
    },
  };
}
