import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import plist from '@expo/plist';
import { XML } from 'expo/config-plugins';
import packageLock from '../../package-lock.json';
import { listChildAttributes, readAndroidSources } from '../support/readAndroidSources';
import { readXcodeTargets } from '../support/readXcodeTargets';
import { runPrebuild } from '../support/runPrebuild';

describe('Android', () => {
  let mainManifest;
  let releaseManifest;
  let extractionRules;

  beforeAll(async () => {
    const [main, release, rules] = await readAndroidSources([
      'main/AndroidManifest.xml',
      'release/AndroidManifest.xml',
      'main/res/xml/data_extraction_rules.xml',
    ]);
    mainManifest = main.manifest;
    releaseManifest = release.manifest;
    extractionRules = rules['data-extraction-rules'];
  });

  /** Returns the permissions whose `tools:node` is `mergeRule`; without one, those requested. */
  function listPermissionNames(manifest, mergeRule) {
    return listChildAttributes(manifest, 'uses-permission')
      .filter((attributes) => attributes['tools:node'] === mergeRule)
      .map((attributes) => attributes['android:name']);
  }

  async function readLibraryManifests() {
    const texts = Object.keys(packageLock.packages)
      .map((packagePath) =>
        join(__dirname, '../..', packagePath, 'android/src/main/AndroidManifest.xml'),
      )
      .filter((filePath) => existsSync(filePath))
      .map((filePath) => readFileSync(filePath, 'utf8'));
    const documents = await Promise.all(texts.map((text) => XML.parseXMLAsync(text)));
    return documents.map((document) => document.manifest);
  }

  test('a release keeps only the permissions of alarms and haptics', async () => {
    const manifests = [mainManifest, ...(await readLibraryManifests())];
    const requestedNames = new Set(manifests.flatMap((manifest) => listPermissionNames(manifest)));
    const removedNames = listPermissionNames(releaseManifest, 'remove');

    expect([...requestedNames].filter((name) => !removedNames.includes(name)).sort()).toEqual([
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.USE_EXACT_ALARM',
      'android.permission.VIBRATE',
    ]);
  });

  test.each([
    ['Firebase', 'android.permission.ACCESS_NETWORK_STATE'],
    ['Firebase', 'com.google.android.c2dm.permission.RECEIVE'],
    ['installreferrer', 'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE'],
    ['ShortcutBadger', 'android.permission.READ_APP_BADGE'],
  ])('a release removes the %s permission %s', (library, name) => {
    expect(listPermissionNames(releaseManifest, 'remove')).toContain(name);
  });

  test('a debug build keeps INTERNET for Metro', () => {
    expect(listPermissionNames(mainManifest)).toContain('android.permission.INTERNET');
  });

  test('the application opts out of backup', () => {
    expect(mainManifest.application[0].$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  test.each(['cloud-backup', 'device-transfer'])('%s excludes all app data', (section) => {
    expect(listChildAttributes(extractionRules[section][0], 'exclude')).toEqual(
      ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => ({
        domain,
        path: '.',
      })),
    );
  });

  test.each([
    'firebase_messaging_auto_init_enabled',
    'firebase_analytics_collection_enabled',
    'firebase_data_collection_default_enabled',
  ])('%s is false', (name) => {
    expect(listChildAttributes(mainManifest.application[0], 'meta-data')).toContainEqual({
      'android:name': name,
      'android:value': 'false',
    });
  });
});

describe('iOS', () => {
  let output;

  beforeAll(() => {
    output = runPrebuild('ios', (projectDirectory) => {
      const readText = (filePath) => readFileSync(join(projectDirectory, 'ios', filePath), 'utf8');
      return {
        targets: readXcodeTargets(projectDirectory),
        projectText: readText('Daywell.xcodeproj/project.pbxproj'),
        privacyManifest: plist.parse(readText('Daywell/PrivacyInfo.xcprivacy')),
      };
    });
  });

  test('no target has a push, iCloud or other entitlement beyond the app group', () => {
    const names = Object.values(output.targets).flatMap((target) =>
      Object.keys(target.entitlements),
    );

    expect([...new Set(names)]).toEqual(['com.apple.security.application-groups']);
  });

  test('the app has no background mode', () => {
    expect(output.targets['app.daywell'].infoPlist).not.toHaveProperty('UIBackgroundModes');
  });

  test('the Files app cannot browse the database directory', () => {
    expect(output.targets['app.daywell'].infoPlist).not.toHaveProperty('UIFileSharingEnabled');
  });

  test('the privacy manifest declares no collection and no tracking', () => {
    expect(output.privacyManifest).toMatchObject({
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
    });
  });

  test.each([
    ['DiskSpace', ['E174.1']],
    ['FileTimestamp', ['C617.1', '3B52.1']],
    ['SystemBootTime', ['35F9.1']],
    ['UserDefaults', ['CA92.1']],
  ])('the privacy manifest gives the reasons for the %s APIs', (category, expectedReasons) => {
    expect(output.privacyManifest.NSPrivacyAccessedAPITypes).toContainEqual({
      NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
      NSPrivacyAccessedAPITypeReasons: expectedReasons,
    });
  });

  test('the privacy manifest is a resource of the Xcode project', () => {
    expect(output.projectText).toContain('PrivacyInfo.xcprivacy in Resources');
  });
});
