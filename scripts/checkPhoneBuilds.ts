import assert from 'node:assert/strict';
import { cpSync, readdirSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { createTemporaryDirectory, runCommand } from './runCommand';

const ENVIRONMENT = {
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_PUBLIC_API_URL: 'https://api.example.com',
};
const DEV_MODULE_PATTERN = /^\/?(dev|test|e2e|server)\//;

const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'BLUETOOTH',
  'CAMERA',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'RECORD_AUDIO',
  'VIBRATE',
  'WAKE_LOCK',
];
const EXPECTED_IOS_USAGE_KEYS = [
  'Calendars',
  'CalendarsFullAccess',
  'Camera',
  'LocalNetwork',
  'Microphone',
  'PhotoLibrary',
];

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function checkBundles(): void {
  const outputDirectory = createTemporaryDirectory();
  runCommand(
    'expo',
    [
      'export',
      '--platform',
      'ios',
      '--platform',
      'android',
      '--source-maps',
      '--no-bytecode',
      '--no-minify',
      '--output-dir',
      outputDirectory,
    ],
    { env: ENVIRONMENT },
  );

  for (const platform of ['ios', 'android']) {
    const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
    const mapName = readdirSync(bundleDirectory).find((name) => name.endsWith('.map')) ?? '';
    const { sources } = sourceMapSchema.parse(
      JSON.parse(readFileSync(path.join(bundleDirectory, mapName), 'utf8')),
    );
    assert.ok(
      sources.includes('/src/registerApp.tsx'),
      `The ${platform} source map lacks /src/registerApp.tsx`,
    );
    assert.deepEqual(
      sources.filter((source) => DEV_MODULE_PATTERN.test(source)),
      [],
      `The ${platform} bundle contains development modules`,
    );
    console.log(`${platform}: ${sources.length} modules, none from dev/`);
  }
}

function checkPermissions(): void {
  const projectDirectory = createTemporaryDirectory();
  for (const name of ['app.json', 'package.json', 'assets'])
    cpSync(name, path.join(projectDirectory, name), { recursive: true });
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  runCommand('expo', ['prebuild', '--no-install'], { cwd: projectDirectory, env: ENVIRONMENT });
  const readProjectFile = (name: string) => readFileSync(path.join(projectDirectory, name), 'utf8');

  const permissions = readProjectFile('android/app/src/main/AndroidManifest.xml').match(
    /(?<=<uses-permission android:name="android\.permission\.)\w+(?![^>]*tools:node="remove")(?=")/g,
  );
  assert.deepEqual(permissions?.sort(), EXPECTED_ANDROID_PERMISSIONS);
  const usageKeys = readProjectFile('ios/Footlight/Info.plist').match(
    /(?<=<key>NS)\w+(?=UsageDescription<)/g,
  );
  assert.deepEqual(usageKeys?.sort(), EXPECTED_IOS_USAGE_KEYS);
  console.log('The native projects request only the expected permissions');
}

checkPermissions();
checkBundles();
