import { execSync } from 'node:child_process';
import path from 'node:path';

let infoPlist;
let manifest;

beforeAll(() => {
  const json = execSync('npx expo config --type introspect --json', {
    cwd: path.join(__dirname, '..'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
  });
  const { ios, android } = JSON.parse(json)._internal.modResults;
  infoPlist = ios.infoPlist;
  manifest = android.manifest.manifest;
});

it("declares each navigation app's scheme for iOS", () => {
  expect(infoPlist.LSApplicationQueriesSchemes).toEqual([
    'yandexnavi',
    'yandexmaps',
    'dgis',
    'waze',
    'comgooglemaps',
    'maps',
  ]);
});

it("declares each navigation app's scheme for Android", () => {
  const schemes = manifest.queries
    .flatMap((query) => query.intent)
    .map((intent) => intent.data[0].$['android:scheme']);

  expect(schemes).toEqual(
    expect.arrayContaining(['yandexnavi', 'yandexmaps', 'dgis', 'waze', 'google.navigation']),
  );
});

it('has only Uzbek purpose strings', () => {
  // expo-dev-client removes its local network string from release builds.
  const purposeStrings = Object.entries(infoPlist).filter(
    ([key]) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription',
  );

  expect(Object.fromEntries(purposeStrings)).toEqual({
    NSCameraUsageDescription: expect.stringMatching(/^Kamera /),
    NSPhotoLibraryUsageDescription: expect.stringMatching(/^Galereya /),
    NSLocationWhenInUseUsageDescription: expect.stringMatching(/^Joylashuv /),
    NSMotionUsageDescription: expect.stringMatching(/^Ilova /),
  });
});

it('requests only the Android permissions that the app uses', () => {
  const permissionNames = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

  expect(permissionNames.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'INTERNET',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});
