const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const FLAG_NAMES = [
  'firebase_messaging_auto_init_enabled',
  'firebase_analytics_collection_enabled',
  'firebase_data_collection_default_enabled',
];

/** expo-notifications links Firebase Cloud Messaging, which local notifications do not use. */
module.exports = function withFirebaseDisabled(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    for (const flagName of FLAG_NAMES) {
      AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, flagName, 'false');
    }
    return modConfig;
  });
};
