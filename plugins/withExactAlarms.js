const { withAndroidManifest } = require('expo/config-plugins');

// Both are granted at installation: the first on Android 12, the second from Android 13 (API 33).
// Android 14 denies SCHEDULE_EXACT_ALARM by default, so that one alone is not enough.
const PERMISSIONS = [
  { 'android:name': 'android.permission.SCHEDULE_EXACT_ALARM', 'android:maxSdkVersion': '32' },
  { 'android:name': 'android.permission.USE_EXACT_ALARM' },
];

/** expo-notifications sets an inexact alarm, which fires late, unless `canScheduleExactAlarms()`. */
module.exports = function withExactAlarms(config) {
  return withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    const names = PERMISSIONS.map((attributes) => attributes['android:name']);
    // A prebuild without --clean starts from a manifest that already has them.
    const otherElements = manifest['uses-permission'].filter(
      ({ $ }) => !names.includes($['android:name']),
    );
    manifest['uses-permission'] = [...otherElements, ...PERMISSIONS.map(($) => ({ $ }))];
    return modConfig;
  });
};
