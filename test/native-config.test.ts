import { afterAll, beforeAll, expect, test } from '@jest/globals';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { unique } from 'remeda';

const project = mkdtempSync(join(tmpdir(), 'seat-view-prebuild-'));
const read = (path: string) => readFileSync(resolve(project, path), 'utf8');

// Prebuild writes only the projects' text and images, so it needs neither platform's SDK.
beforeAll(() => {
  for (const path of ['app.json', 'package.json', 'assets'])
    cpSync(path, join(project, path), { recursive: true });
  symlinkSync(resolve('node_modules'), join(project, 'node_modules'), 'junction');
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: project,
    stdio: 'pipe',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
});

afterAll(() => rmSync(project, { recursive: true }));

const permissionsIn = (manifest: string) =>
  [...manifest.matchAll(/<uses-permission[^>]*?android:name="([^"]+)"[^>]*>/g)].map(([tag, name]) => ({
    name,
    removed: tag.includes('tools:node="remove"'),
  }));

test('Android asks for no runtime permission, whatever the libraries declare', () => {
  const libraries = Object.keys(JSON.parse(readFileSync('package-lock.json', 'utf8')).packages)
    .map((folder) => resolve(folder, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync);
  const declared = ['android/app/src/main/AndroidManifest.xml', ...libraries]
    .map(read)
    .flatMap(permissionsIn);
  const kept = declared.filter(({ name }) => !declared.some((other) => other.name === name && other.removed));

  // The system grants this one silently. Development builds reach Metro with it.
  expect(unique(kept.map(({ name }) => name))).toEqual(['android.permission.INTERNET']);
});

test('iOS declares no usage description, without which it can ask for no permission', () => {
  expect(read('ios/SeatView/Info.plist')).not.toContain('UsageDescription');
});

test('both systems open seatview:// links', () => {
  expect(read('ios/SeatView/Info.plist')).toContain('<string>seatview</string>');
  expect(read('android/app/src/main/AndroidManifest.xml')).toContain('android:scheme="seatview"');
});

test.each([
  ['ja', '席ビュー'],
  ['en', 'Seat View'],
])('the home screen names the app in %s', (language, name) => {
  expect(read(`ios/SeatView/Supporting/${language}.lproj/InfoPlist.strings`)).toContain(name);
  expect(read(`android/app/src/main/res/values-b+${language}/strings.xml`)).toContain(name);
});
