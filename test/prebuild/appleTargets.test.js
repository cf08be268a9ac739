import path from 'node:path';
import moduleConfig from '../../modules/daywell-native/expo-module.config.json';
import { readXcodeTargets } from '../support/readXcodeTargets';
import { runPrebuild } from '../support/runPrebuild';
import { listSwiftPaths, POD_DIRECTORY, readSource } from './swiftFiles';

// Differs from app.json, to show that the other identifiers derive from it.
const IOS_CONFIG = { bundleIdentifier: 'com.example.fork', appleTeamId: 'ABCDE12345' };

let targets;
let appDelegateSource;

beforeAll(() => {
  function readOutput(projectDirectory) {
    const targetsById = readXcodeTargets(projectDirectory);
    targets = {
      app: targetsById['com.example.fork'],
      widget: targetsById['com.example.fork.widget'],
    };
    appDelegateSource = readSource([path.join(projectDirectory, 'ios/Daywell/AppDelegate.swift')]);
  }
  runPrebuild('ios', readOutput, IOS_CONFIG);
});

describe.each(['app', 'widget'])('the %s target', (name) => {
  test('is entitled to the app group', () => {
    expect(targets[name].entitlements['com.apple.security.application-groups']).toEqual([
      'group.com.example.fork',
    ]);
  });

  test('exposes the app group to Swift through Info.plist', () => {
    expect(targets[name]).toMatchObject({
      infoPlist: { DaywellAppGroup: '$(DAYWELL_APP_GROUP)' },
      buildSettings: { DAYWELL_APP_GROUP: 'group.com.example.fork' },
    });
  });

  test('is signed by the configured team', () => {
    expect(targets[name].buildSettings.DEVELOPMENT_TEAM).toBe('ABCDE12345');
  });

  test('requires iOS 17', () => {
    expect(targets[name].buildSettings.IPHONEOS_DEPLOYMENT_TARGET).toBe('17.0');
  });

  test('keeps the default file protection, which allows access on a locked phone', () => {
    expect(Object.keys(targets[name].entitlements)).not.toContain(
      'com.apple.developer.default-data-protection',
    );
  });
});

describe('the app', () => {
  test('embeds the widget extension', () => {
    expect(targets.app.embeddedProductPaths).toContain('DaywellWidget.appex');
  });

  test('compiles the intents and the shared files', () => {
    const expectedPaths = ['targets/_shared', 'targets/phone', 'targets/widget/_shared'].flatMap(
      listSwiftPaths,
    );

    expect(targets.app.swiftPaths.toSorted()).toEqual(
      ['ios/Daywell/AppDelegate.swift', ...expectedPaths].sort(),
    );
  });

  test('supports Live Activities', () => {
    expect(targets.app.infoPlist.NSSupportsLiveActivities).toBe(true);
  });

  test('uses the scene life cycle', () => {
    expect(targets.app.infoPlist).toHaveProperty('UIApplicationSceneManifest');
  });

  test('handles the URL scheme of the widget’s link', () => {
    expect(targets.app.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('daywell');
  });

  test('keeps the Siri phrases current from launch', () => {
    expect(appDelegateSource).toMatch(
      /DaywellShortcuts\.observePriorities\(\)\s+return .*didFinishLaunching/,
    );
  });
});

describe('the widget extension', () => {
  test('is a WidgetKit extension', () => {
    expect(targets.widget.infoPlist.NSExtension).toEqual({
      NSExtensionPointIdentifier: 'com.apple.widgetkit-extension',
    });
  });

  test('compiles its own and the shared files', () => {
    const expectedPaths = ['targets/_shared', 'targets/widget'].flatMap(listSwiftPaths);

    expect(targets.widget.swiftPaths.toSorted()).toEqual(expectedPaths.sort());
  });
});

test.each([...moduleConfig.apple.modules, ...moduleConfig.apple.appDelegateSubscribers])(
  'the pod declares the autolinked class %s',
  (className) => {
    expect(readSource(listSwiftPaths(POD_DIRECTORY))).toMatch(
      new RegExp(`public (final )?class ${className}:`),
    );
  },
);
