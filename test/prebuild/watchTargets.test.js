import fs from 'node:fs';
import path from 'node:path';
import { readXcodeTargets } from '../support/readXcodeTargets';
import { runPrebuild } from '../support/runPrebuild';

const PHONE_ID = 'app.daywell';
const WATCH_ID = 'app.daywell.watch';
const COMPLICATION_ID = 'app.daywell.watch.complication';
const ICON_DIRECTORY = 'targets/watch/Assets.xcassets/AppIcon.appiconset';

let targets;
let iconFileNames;

beforeAll(() => {
  runPrebuild('ios', (projectDirectory) => {
    targets = readXcodeTargets(projectDirectory);
    iconFileNames = fs.readdirSync(path.join(projectDirectory, ICON_DIRECTORY));
  });
});

test('the phone app embeds the watch app', () => {
  expect(targets[PHONE_ID].embeddedProductPaths).toContain('DaywellWatch.app');
});

test('only the watch app embeds the complication', () => {
  const embeddingIds = Object.keys(targets).filter((id) =>
    targets[id].embeddedProductPaths.includes('DaywellComplication.appex'),
  );

  expect(embeddingIds).toEqual([WATCH_ID]);
});

test('the watch app names the phone app as its companion', () => {
  const { buildSettings } = targets[WATCH_ID];

  expect(buildSettings.INFOPLIST_KEY_WKCompanionAppBundleIdentifier).toBe(PHONE_ID);
});

test('the watch app has an icon', () => {
  expect(targets[WATCH_ID].buildSettings.ASSETCATALOG_COMPILER_APPICON_NAME).toBe('AppIcon');
  expect(iconFileNames).toContain('App-Icon-1024x1024@1x.png');
});

describe.each([
  [WATCH_ID, 'watch'],
  [COMPLICATION_ID, 'watch-widget'],
])('%s', (id, directoryName) => {
  test('targets watchOS 10', () => {
    const { SDKROOT, WATCHOS_DEPLOYMENT_TARGET } = targets[id].buildSettings;

    expect([SDKROOT, Number(WATCHOS_DEPLOYMENT_TARGET)]).toEqual(['watchos', 10]);
  });

  test('has the phone app’s version, without which it cannot be installed', () => {
    const phoneVersion = targets[PHONE_ID].infoPlist.CFBundleShortVersionString;

    expect(targets[id].buildSettings.MARKETING_VERSION).toBe(phoneVersion);
  });

  test('can locate the snapshot in the app group', () => {
    expect(targets[id]).toMatchObject({
      entitlements: { 'com.apple.security.application-groups': ['group.app.daywell'] },
      buildSettings: { DAYWELL_APP_GROUP: 'group.app.daywell' },
      infoPlist: { DaywellAppGroup: '$(DAYWELL_APP_GROUP)' },
    });
  });

  test('compiles only its own and the shared Swift files', () => {
    const directoryNames = targets[id].swiftPaths.map((filePath) => filePath.split(path.sep)[1]);

    expect(new Set(directoryNames)).toEqual(new Set(['_shared', directoryName]));
  });
});
