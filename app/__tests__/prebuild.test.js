import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Platform } from 'react-native';

const APP = join(__dirname, '..');
const MODULES = join(APP, '../node_modules');
const copy = mkdtempSync(join(tmpdir(), 'hena-prebuild-'));
const read = (path) => readFileSync(join(copy, path), 'utf8');
const found = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]).sort();

beforeAll(() => {
  for (const name of ['app.json', 'app.config.js', 'package.json', 'assets', 'locales']) {
    cpSync(join(APP, name), join(copy, name), { recursive: true });
  }
  symlinkSync(MODULES, join(copy, 'node_modules'), 'junction');
  const args = [
    'prebuild',
    '--no-install',
    '--platform',
    Platform.OS,
    '--template',
    join(MODULES, 'expo/template.tgz'),
  ];
  execFileSync(process.execPath, [join(MODULES, 'expo/bin/cli'), ...args], {
    cwd: copy,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', HENA_URL: 'https://hena.example.com' },
    stdio: 'pipe',
  });
}, 180_000);

afterAll(() => rmSync(copy, { recursive: true }));

if (Platform.OS === 'android') {
  const manifest = () => read('android/app/src/main/AndroidManifest.xml');

  test('the manifest asks only for what is used, and allows no backup or plain http', () => {
    expect(found(manifest(), /<uses-permission android:name="android\.permission\.(\w+)"(?![^>]*"remove")/g)).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'VIBRATE',
    ]);
    expect(manifest()).toContain('android:allowBackup="false"');
    expect(manifest()).toContain('android:usesCleartextTraffic="false"');
  });

  test('the manifest takes the sign-in link and mirrors for Arabic', () => {
    expect(manifest()).toContain('android:scheme="https" android:host="hena.example.com" android:path="/sign-in"');
    expect(manifest()).toContain('android:scheme="hena"');
    expect(manifest()).toContain('android:supportsRtl="true"');
  });
} else {
  const plist = () => read('ios/Hena/Info.plist');

  test('Info.plist asks only for what is used, in both languages, and for nothing in the background', () => {
    const asked = ['NSCameraUsageDescription', 'NSLocationWhenInUseUsageDescription', 'NSPhotoLibraryUsageDescription'];
    expect(found(plist(), /<key>(NS\w+UsageDescription)</g)).toEqual(asked);
    expect(found(read('ios/Hena/Supporting/ar.lproj/InfoPlist.strings'), /(NS\w+UsageDescription)/g)).toEqual(asked);
    expect(plist()).not.toContain('UIBackgroundModes');
  });

  test("the app takes the sign-in link, and leaves its direction to the user's choice", () => {
    expect(read('ios/Hena/Hena.entitlements')).toContain('applinks:hena.example.com');
    expect(plist()).toContain('<string>hena</string>');
    expect(plist()).not.toContain('ExpoLocalization_supportsRTL');
  });
}
