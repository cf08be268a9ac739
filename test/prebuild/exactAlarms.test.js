import { listChildAttributes, readAndroidSources } from '../support/readAndroidSources';

let permissions;

beforeAll(async () => {
  const [{ manifest }] = await readAndroidSources(['main/AndroidManifest.xml']);
  permissions = listChildAttributes(manifest, 'uses-permission');
});

test('declares SCHEDULE_EXACT_ALARM for Android 12 only', () => {
  expect(permissions).toContainEqual({
    'android:name': 'android.permission.SCHEDULE_EXACT_ALARM',
    'android:maxSdkVersion': '32',
  });
});

test('declares USE_EXACT_ALARM for every later version', () => {
  expect(permissions).toContainEqual({ 'android:name': 'android.permission.USE_EXACT_ALARM' });
});
