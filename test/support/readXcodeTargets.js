import fs from 'node:fs';
import path from 'node:path';
import { XcodeProject } from '@bacons/xcode';
import plist from '@expo/plist';

function getReleaseSettings(projectOrTarget) {
  const { buildConfigurations } = projectOrTarget.props.buildConfigurationList.props;
  return buildConfigurations.find(({ props }) => props.name === 'Release').props.buildSettings;
}

function listBuildPhasePaths(target, phaseType) {
  return target.props.buildPhases
    .filter((phase) => phase.props.isa === phaseType)
    .flatMap((phase) => phase.props.files.map((file) => file.props.fileRef.props.path));
}

/** An exception removes a file from a target that owns `group`, and adds it to any other target. */
function listSynchronizedPaths(target, group, projectDirectory) {
  const groupPath = path.join('targets', group.props.path);
  const isOwner = (target.props.fileSystemSynchronizedGroups ?? []).includes(group);
  const exceptionPaths = group.props.exceptions
    .filter((exceptionSet) => exceptionSet.props.target === target)
    .flatMap((exceptionSet) => exceptionSet.props.membershipExceptions);
  return fs
    .readdirSync(path.join(projectDirectory, groupPath), { recursive: true })
    .filter((filePath) => isOwner !== exceptionPaths.includes(filePath))
    .map((filePath) => path.join(groupPath, filePath));
}

/**
 * Returns the Release configuration of each target of the generated Xcode project, keyed by bundle
 * identifier. `swiftPaths` are relative to `projectDirectory`.
 * Usage: `runPrebuild('ios', readXcodeTargets)`.
 */
export function readXcodeTargets(projectDirectory) {
  const iosDirectory = path.join(projectDirectory, 'ios');
  const project = XcodeProject.open(path.join(iosDirectory, 'Daywell.xcodeproj/project.pbxproj'));
  const { targets } = project.rootObject.props;
  const groups = new Set(targets.flatMap(({ props }) => props.fileSystemSynchronizedGroups ?? []));

  function readPlist(filePath) {
    return plist.parse(fs.readFileSync(path.join(iosDirectory, filePath), 'utf8'));
  }

  function describeTarget(target) {
    const settings = { ...getReleaseSettings(project.rootObject), ...getReleaseSettings(target) };
    const sourcePaths = [
      ...listBuildPhasePaths(target, 'PBXSourcesBuildPhase').map((file) => path.join('ios', file)),
      ...[...groups].flatMap((group) => listSynchronizedPaths(target, group, projectDirectory)),
    ];
    return {
      productPath: target.props.productReference.props.path,
      embeddedProductPaths: listBuildPhasePaths(target, 'PBXCopyFilesBuildPhase'),
      swiftPaths: sourcePaths.filter((filePath) => filePath.endsWith('.swift')),
      buildSettings: settings,
      entitlements: readPlist(settings.CODE_SIGN_ENTITLEMENTS),
      infoPlist: readPlist(settings.INFOPLIST_FILE),
    };
  }

  return Object.fromEntries(
    targets
      .map(describeTarget)
      .map((target) => [target.buildSettings.PRODUCT_BUNDLE_IDENTIFIER, target]),
  );
}
