const { withPlugins } = require('expo/config-plugins');
const withDataExtractionRules = require('./privacy/withDataExtractionRules');
const withFirebaseDisabled = require('./privacy/withFirebaseDisabled');
const withoutPushEntitlement = require('./privacy/withoutPushEntitlement');
const withPrivacyManifest = require('./privacy/withPrivacyManifest');
const withReleasePermissions = require('./privacy/withReleasePermissions');

/** Must be first in app.json: mods run in reverse order, and these undo what other plugins add. */
module.exports = function withPrivacy(config) {
  return withPlugins(config, [
    withDataExtractionRules,
    withFirebaseDisabled,
    withReleasePermissions,
    withoutPushEntitlement,
    withPrivacyManifest,
  ]);
};
