import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { Platform } from 'react-native';

const PROJECT_DIRECTORY = path.join(__dirname, '..');
const BUILD_SETTINGS = {
  API_URL: 'https://api.example',
  WECHAT_PAY_APP_ID: 'wx0123456789abcdef',
  ALIPAY_APP_ID: '2021',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
};

/** Each preset generates and checks its own platform's project. */
const PROJECT = Platform.select({
  ios: {
    manifestPath: 'ios/Tandian/Info.plist',
    chineseStringsPath: 'ios/Tandian/Supporting/zh-Hans.lproj/InfoPlist.strings',
    permissionPattern: /(?<=<key>NS)\w+(?=UsageDescription)/g,
    // LocalNetwork is the development client's. Its Xcode build phase removes the key from a release build.
    expectedPermissions: ['Camera', 'LocalNetwork', 'LocationWhenInUse', 'PhotoLibrary'],
  },
  android: {
    manifestPath: 'android/app/src/main/AndroidManifest.xml',
    chineseStringsPath: 'android/app/src/main/res/values-b+zh+Hans/strings.xml',
    permissionPattern: /(?<=uses-permission android:name="android\.permission\.)\w+(?="(?![^>]*tools:node="remove"))/g,
    expectedPermissions: [
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',

      'FOREGROUND_SERVICE_DATA_SYNC',
      'INTERNET',
      'VIBRATE',
      'WAKE_LOCK',
    ],
  },
});

function runExpo(commandArguments, settings) {
  return spawnSync('npx', ['expo', ...commandArguments], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, ...settings },
    encoding: 'utf8',
  });
}

function readProjectFile(filePath) {
  return readFileSync(path.join(PROJECT_DIRECTORY, filePath), 'utf8');
}

beforeAll(() => {
  expect(runExpo(['prebuild', '--no-install', '--clean', '--platform', Platform.OS], BUILD_SETTINGS)).toMatchObject({
    status: 0,
  });
}, 300_000);

it('declares only the permissions in use', () => {
  expect(readProjectFile(PROJECT.manifestPath).match(PROJECT.permissionPattern).sort()).toEqual(
    PROJECT.expectedPermissions,
  );
});

it.each(['tandian', 'wx0123456789abcdef', 'alipay2021'])('declares the URL scheme %s', (scheme) => {
  expect(readProjectFile(PROJECT.manifestPath)).toMatch(new RegExp(`<string>${scheme}<|android:scheme="${scheme}"`));
});

it('has the Chinese name', () => {
  expect(readProjectFile(PROJECT.chineseStringsPath)).toContain('探店');
});

it('refuses an API address that is not HTTPS', () => {
  expect(runExpo(['config'], { ...BUILD_SETTINGS, API_URL: 'http://api.example' })).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('API_URL must be an HTTPS address'),
  });
});
