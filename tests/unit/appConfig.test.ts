import { spawnSync } from 'node:child_process';

const RELEASE_SETTINGS = {
  APP_VARIANT: 'release',
  APP_IDENTIFIER: 'jp.example.machikagi',
  EXPO_PUBLIC_FIREBASE_API_KEY: 'api-key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'example-town',
  GOOGLE_MAPS_ANDROID_API_KEY: 'maps-key',
  GOOGLE_SERVICES_JSON: './google-services.json',
};

function runExpoConfig(type, settings) {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_DOTENV: '1', ...settings };
  const args = [require.resolve('expo/bin/cli'), 'config', '--json', `--type=${type}`];
  return spawnSync(process.execPath, args, { env, encoding: 'utf8' });
}

describe('the native projects of a release build', () => {
  let config;
  let infoPlist;
  let manifest;

  beforeAll(() => {
    config = JSON.parse(runExpoConfig('introspect', RELEASE_SETTINGS).stdout);
    infoPlist = config._internal.modResults.ios.infoPlist;
    manifest = config._internal.modResults.android.manifest.manifest;
  });

  // expo-dev-client adds the local network key, and a build phase that strips it from a release.
  const getUsageKeys = (plist) =>
    Object.keys(plist)
      .filter((key) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription')
      .sort();

  test('ask iOS only for the camera, motion and location while in use', () => {
    expect(getUsageKeys(infoPlist)).toEqual([
      'NSCameraUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
    ]);
  });

  test.each(['ja', 'en'])('explain each iOS permission in %s', (locale) => {
    expect(getUsageKeys(config.locales[locale].ios)).toEqual(getUsageKeys(infoPlist));
  });

  test('have no iOS background mode', () => {
    expect(infoPlist.UIBackgroundModes).toBeUndefined();
  });

  test('ask Android only for permissions that the app uses', () => {
    const names = manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

    expect(names.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACTIVITY_RECOGNITION',
      'CAMERA',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'VIBRATE',
      'health.READ_STEPS',
    ]);
  });

  test('open machikagi:// links on both platforms', () => {
    const androidSchemes = manifest.application[0].activity[0]['intent-filter']
      .flatMap((filter) => filter.data ?? [])
      .map(({ $ }) => $['android:scheme']);

    expect(androidSchemes).toContain('machikagi');
    expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('machikagi');
  });

  test('keep the sign-in out of Android backups', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });
});

test('a release build stops with the names of its missing settings', () => {
  const settings = { ...RELEASE_SETTINGS, APP_IDENTIFIER: '', GOOGLE_MAPS_ANDROID_API_KEY: '' };

  const { status, stderr } = runExpoConfig('public', settings);

  expect(status).toBe(1);
  expect(stderr).toContain('A release build needs APP_IDENTIFIER, GOOGLE_MAPS_ANDROID_API_KEY.');
});
