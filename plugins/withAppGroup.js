const { IOSConfig, withXcodeProject } = require('expo/config-plugins');

/**
 * Derives the app group from `ios.bundleIdentifier`. Must precede @bacons/apple-targets, which
 * passes `ios.entitlements` to the other targets.
 *
 * Swift reads the group from the Info.plist key DaywellAppGroup. Every target sets that key to
 * $(DAYWELL_APP_GROUP), a build setting that it inherits from the project.
 */
module.exports = function withAppGroup(config) {
  const appGroup = `group.${config.ios.bundleIdentifier}`;
  config.ios.entitlements = {
    ...config.ios.entitlements,
    'com.apple.security.application-groups': [appGroup],
  };
  config.ios.infoPlist = { ...config.ios.infoPlist, DaywellAppGroup: '$(DAYWELL_APP_GROUP)' };

  return withXcodeProject(config, (modConfig) => {
    const project = modConfig.modResults;
    const listId = project.getFirstProject().firstProject.buildConfigurationList;
    const configurations = IOSConfig.XcodeUtils.getBuildConfigurationsForListId(project, listId);
    for (const [, { buildSettings }] of configurations) buildSettings.DAYWELL_APP_GROUP = appGroup;
    return modConfig;
  });
};
