const fs = require('node:fs');
const path = require('node:path');
const {
  CodeGenerator,
  IOSConfig,
  withAppDelegate,
  withXcodeProject,
} = require('expo/config-plugins');

const SOURCE_DIRECTORY = 'targets/phone';

/** Xcode extracts App Intents metadata from the app target, so the intents cannot live in a pod. */
function withIntentSources(config) {
  return withXcodeProject(config, (modConfig) => {
    const { projectRoot, projectName } = modConfig.modRequest;
    const fileNames = fs.readdirSync(path.join(projectRoot, SOURCE_DIRECTORY));
    for (const fileName of fileNames.filter((name) => name.endsWith('.swift'))) {
      IOSConfig.XcodeUtils.addBuildSourceFileToGroup({
        filepath: `../${SOURCE_DIRECTORY}/${fileName}`,
        groupName: projectName,
        project: modConfig.modResults,
      });
    }
    return modConfig;
  });
}

function withShortcutUpdates(config) {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: '    DaywellShortcuts.observePriorities()',
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      tag: 'daywell-shortcuts',
      comment: '//',
    }).contents;
    return modConfig;
  });
}

module.exports = function withAppIntents(config) {
  return withShortcutUpdates(withIntentSources(config));
};
