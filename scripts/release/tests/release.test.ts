import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect, onTestFinished, test } from 'vitest';

import { sourceProblems, sourcesOf } from '../bundles.ts';
import { mergedPermissions, permissionProblems } from '../permissions.ts';

const APP_SOURCES = ['/index.tsx', '/lib/device/index.ts', '/node_modules/a/dev/tests/b.js'];

function manifestFile(permissions: string) {
  const folder = mkdtempSync(path.join(tmpdir(), 'askling-manifest-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const file = path.join(folder, 'AndroidManifest.xml');
  writeFileSync(file, `<manifest>${permissions}</manifest>`);
  return file;
}

test('both kinds of source map give the same files', () => {
  const sections = APP_SOURCES.map((file) => ({ map: { sources: [file] } }));

  expect(sourcesOf({ sources: APP_SOURCES })).toEqual(APP_SOURCES);
  expect(sourcesOf({ sections })).toEqual(APP_SOURCES);
});

test("a bundle of the app and its libraries passes, whatever a library's folders are called", () => {
  expect(sourceProblems(APP_SOURCES)).toEqual([]);
});

test.each(['/dev/device/billing.ts', '/backend/app.ts', '/tests/app/setup.ts', '/lib/tests/a.ts'])(
  'a bundle with %s fails',
  (file) => {
    expect(sourceProblems([...APP_SOURCES, file])).toEqual([`holds ${file}`]);
  }
);

test('a source map whose paths look different fails instead of passing unread', () => {
  expect(sourceProblems(['lib/device/index.ts', 'dev/index.tsx'])).toHaveLength(1);
});

test("a library's permission counts, unless the app removes it", async () => {
  const app = manifestFile('<uses-permission android:name="WIFI" tools:node="remove"/>');
  const library = manifestFile(
    '<uses-permission android:name="WIFI"/><uses-permission android:name="LOCATION"/>'
  );

  expect([...(await mergedPermissions([app, library]))]).toEqual(['LOCATION']);
});

test('an unused permission and a missing one both fail', () => {
  expect(permissionProblems('Android', new Set(['LOCATION']), ['RECORD_AUDIO'])).toEqual([
    "Android asks for LOCATION, which the app doesn't use",
    'Android lacks RECORD_AUDIO',
  ]);
});
