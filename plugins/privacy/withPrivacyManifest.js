/** Apple's reason codes for the required-reason APIs that the app and its libraries call. */
const REASONS_BY_CATEGORY = {
  // Files in the app's containers, and the file picked for a restore.
  NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1', '3B52.1'],
  // Whether there is space to write an export.
  NSPrivacyAccessedAPICategoryDiskSpace: ['E174.1'],
  // React Native's timers.
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
  // Preferences that only this app reads, in React Native and the Expo modules.
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1'],
};

/** Prebuild writes `ios.privacyManifests` to the app target's PrivacyInfo.xcprivacy. */
module.exports = function withPrivacyManifest(config) {
  const privacyManifests = {
    NSPrivacyTracking: false,
    NSPrivacyTrackingDomains: [],
    NSPrivacyCollectedDataTypes: [],
    NSPrivacyAccessedAPITypes: Object.entries(REASONS_BY_CATEGORY).map(([category, reasons]) => ({
      NSPrivacyAccessedAPIType: category,
      NSPrivacyAccessedAPITypeReasons: reasons,
    })),
  };
  return { ...config, ios: { ...config.ios, privacyManifests } };
};
