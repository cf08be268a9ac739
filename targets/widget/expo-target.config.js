module.exports = {
  type: 'widget',
  name: 'DaywellWidget',
  displayName: 'Daywell',
  bundleIdentifier: '.widget',
  deploymentTarget: '17.0',
  // An empty object makes the plugin copy the app's group into this target.
  entitlements: {},
};
