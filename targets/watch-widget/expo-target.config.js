// The plugin embeds this extension in the watch app only if it has created that target already,
// which depends on the names of the two directories.
module.exports = {
  type: 'watch-widget',
  name: 'DaywellComplication',
  displayName: 'Daywell',
  bundleIdentifier: '.watch.complication',
  deploymentTarget: '10.0',
  entitlements: {},
};
