const APP_GROUPS_KEY = 'com.apple.security.application-groups';

module.exports = (config) => ({
  type: 'watch',
  name: 'DaywellWatch',
  displayName: 'Daywell',
  bundleIdentifier: '.watch',
  deploymentTarget: '10.0',
  icon: '../../assets/icon.png',
  colors: { $accent: '#B197FC' },
  frameworks: ['SwiftUI', 'UserNotifications', 'WatchConnectivity', 'WidgetKit'],
  entitlements: { [APP_GROUPS_KEY]: config.ios.entitlements[APP_GROUPS_KEY] },
});
