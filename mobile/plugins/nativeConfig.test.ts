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

it.each([
  'NSCameraUsageDescription',
  'NSPhotoLibraryUsageDescription',
  'NSLocationWhenInUseUsageDescription',
])('explains %s in Uzbek', (key) => {
  expect(infoPlist[key]).toMatch(/uchun kerak\.$/);
});

it('requests no microphone permission', () => {
  const androidPermissions = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']);

  expect(androidPermissions).not.toContain('android.permission.RECORD_AUDIO');
  expect(infoPlist).not.toHaveProperty('NSMicrophoneUsageDescription');
});
