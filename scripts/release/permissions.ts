import { cpSync, globSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import configPlugins from 'expo/config-plugins';

import { LOCALES } from '../../schemas/languages.ts';
import { ROOT, runExpo } from './expo.ts';

const USED_ON_ANDROID = [
  'ACCESS_NETWORK_STATE', // the offline banner
  'CAMERA',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECORD_AUDIO',
  'VIBRATE',
  'WAKE_LOCK', // receiving a notification while asleep
  'WRITE_EXTERNAL_STORAGE', // the camera, on Android 9 and older
].map((name) => `android.permission.${name}`);

const USED_ON_IOS = ['Camera', 'Microphone', 'PhotoLibrary', 'SpeechRecognition'].map(
  (name) => `NS${name}UsageDescription`
);

export function permissionProblems(asker: string, asked: Set<string>, used: string[]): string[] {
  const unused = [...asked].filter((name) => !used.includes(name));
  const missing = used.filter((name) => !asked.has(name));
  return [
    ...unused.map((name) => `${asker} asks for ${name}, which the app doesn't use`),
    ...missing.map((name) => `${asker} lacks ${name}`),
  ];
}

/** As Android's build merges manifests: whatever any of them asks for, unless it is removed. */
export async function mergedPermissions(manifestFiles: string[]): Promise<Set<string>> {
  const asked = new Set<string>();
  const removed = new Set<string>();
  for (const file of manifestFiles) {
    const { manifest } = await configPlugins.AndroidConfig.Manifest.readAndroidManifestAsync(file);
    const entries = [manifest['uses-permission'] ?? [], manifest['uses-permission-sdk-23'] ?? []];
    for (const { $: attributes } of entries.flat()) {
      (attributes['tools:node'] === 'remove' ? removed : asked).add(attributes['android:name']);
    }
  }
  return asked.difference(removed);
}

function usageKeys(pattern: string): Set<string> {
  const texts = globSync(pattern).map((file) => readFileSync(file, 'utf8'));
  return new Set(texts.join().match(/NS\w+UsageDescription/g));
}

/** Generates the native projects in a copy, since prebuild also rewrites package.json. */
function prebuild(project: string) {
  for (const entry of ['app.config.ts', 'package.json', 'assets']) {
    cpSync(path.join(ROOT, entry), path.join(project, entry), { recursive: true });
  }
  symlinkSync(path.join(ROOT, 'node_modules'), path.join(project, 'node_modules'));
  runExpo(['prebuild', project, '--no-install']);
}

/** Prints the permissions that the native projects ask for, and returns their problems. */
export async function checkPermissions(scratch: string): Promise<string[]> {
  const project = path.join(scratch, 'project');
  prebuild(project);

  const android = await mergedPermissions([
    path.join(project, 'android/app/src/main/AndroidManifest.xml'),
    ...globSync(path.join(ROOT, 'node_modules/**/src/main/AndroidManifest*.xml')),
  ]);
  const ios = usageKeys(path.join(project, 'ios/*/Info.plist'));
  console.log(`android permissions: ${[...android].sort().join(', ')}`);
  console.log(`ios permissions: ${[...ios].sort().join(', ')}`);

  return [
    ...permissionProblems('Android', android, USED_ON_ANDROID),
    ...permissionProblems('iOS', ios, USED_ON_IOS),
    ...LOCALES.flatMap((locale) => {
      const translated = usageKeys(path.join(project, `ios/**/${locale}.lproj/InfoPlist.strings`));
      return permissionProblems(`iOS in "${locale}"`, translated, USED_ON_IOS);
    }),
  ];
}
