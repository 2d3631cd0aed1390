import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runExpoCli } from '@/dev/expo-cli';

/** Those of the app's own manifest. Gradle later merges in what libraries declare, minus the blocked ones. */
const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'BLUETOOTH',
  'BLUETOOTH_CONNECT',
  'CAMERA',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'RECORD_AUDIO',
  'VIBRATE',
  'WAKE_LOCK',
];
const EXPECTED_IOS_PERMISSIONS = ['Camera', 'LocalNetwork', 'Microphone', 'PhotoLibrary'];

function findSortedMatches(text: string, pattern: RegExp): (string | undefined)[] {
  return [...text.matchAll(pattern)].map((match) => match[1]).sort();
}

/** Prebuild edits package.json and overwrites android/ and ios/, so it runs on a copy of the project. */
function generateNativeProjects(projectDirectory: string): void {
  for (const entryName of ['app.config.ts', 'assets', 'package.json']) {
    cpSync(entryName, path.join(projectDirectory, entryName), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  runExpoCli({
    projectDirectory,
    cliArguments: ['prebuild', '--no-install'],
    variables: { EXPO_PUBLIC_API_URL: 'https://emberproof.example.com' },
  });
}

function checkAndroidProject(projectDirectory: string): void {
  const manifest = readFileSync(
    path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml'),
    'utf8',
  );
  const requestedPermissionPattern =
    /<uses-permission android:name="android\.permission\.(\w+)"(?![^>]*tools:node="remove")/g;
  assert.deepEqual(findSortedMatches(manifest, requestedPermissionPattern), EXPECTED_ANDROID_PERMISSIONS);
  assert.match(manifest, /android:allowBackup="false"/);
  assert.doesNotMatch(manifest, /android:usesCleartextTraffic="true"/);
}

function checkIosProject(projectDirectory: string): void {
  const targetDirectory = path.join(projectDirectory, 'ios/Emberproof');
  const infoPlist = readFileSync(path.join(targetDirectory, 'Info.plist'), 'utf8');
  const entitlements = readFileSync(path.join(targetDirectory, 'Emberproof.entitlements'), 'utf8');
  assert.deepEqual(findSortedMatches(infoPlist, /<key>NS(\w+)UsageDescription</g), EXPECTED_IOS_PERMISSIONS);
  assert.doesNotMatch(
    infoPlist,
    /Allow \$\(PRODUCT_NAME\)/,
    "Info.plist contains a plugin's default permission text",
  );
  assert.match(infoPlist, /<key>UIBackgroundModes<\/key>\s*<array>\s*<string>audio<\/string>\s*<\/array>/);
  assert.match(entitlements, /webcredentials:emberproof\.example\.com/);
}

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'emberproof-prebuild-'));
try {
  generateNativeProjects(temporaryDirectory);
  checkAndroidProject(temporaryDirectory);
  checkIosProject(temporaryDirectory);
  console.log('The Android and iOS projects request the expected permissions');
} finally {
  rmSync(temporaryDirectory, { recursive: true });
}
