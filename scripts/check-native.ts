// Generates the Android and iOS projects of a release, which needs neither SDK, and checks what they declare.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, test } from 'node:test';

import plist from '@expo/plist';
import { AndroidConfig, XML } from 'expo/config-plugins';

import { devDependencies } from '../package.json';
import { PROJECT_ROOT, runExpo } from './expo';

const MAPS_KEY = 'a-maps-key';
const project = mkdtempSync(join(tmpdir(), 'native-'));
const android = (path: string): string => join(project, 'android/app/src/main', path);
const ios = (path: string): string => join(project, 'ios/TransferPlanner', path);
const read = (file: string): string => readFileSync(file, 'utf8');
const { readAndroidManifestAsync, getMainApplicationOrThrow, getMainApplicationMetaDataValue } =
  AndroidConfig.Manifest;

const packages = Object.keys(JSON.parse(read(join(PROJECT_ROOT, 'package-lock.json'))).packages);

function libraryFiles(...paths: string[]): string[] {
  const files = packages.flatMap((folder) => paths.map((path) => join(PROJECT_ROOT, folder, path)));
  const found = files.filter(existsSync);
  assert.notEqual(found.length, 0);
  return found;
}

before(() => {
  for (const name of ['app.config.ts', 'package.json', 'assets', 'plugins']) {
    cpSync(join(PROJECT_ROOT, name), join(project, name), { recursive: true });
  }
  symlinkSync(join(PROJECT_ROOT, 'node_modules'), join(project, 'node_modules'), 'junction');
  runExpo(['prebuild', project, '--no-install'], { APP_VARIANT: '', GOOGLE_MAPS_API_KEY: MAPS_KEY });
});
after(() => rmSync(project, { recursive: true }));

test("Android asks only for the network, with the libraries' manifests merged in", async () => {
  const files = [
    android('AndroidManifest.xml'),
    ...libraryFiles('android/src/main/AndroidManifest.xml', 'ReactAndroid/src/main/AndroidManifest.xml'),
  ];
  const manifests = await Promise.all(files.map((path) => XML.readXMLAsync({ path })));
  const entries = (manifests as AndroidConfig.Manifest.AndroidManifest[]).flatMap(
    ({ manifest }) => manifest['uses-permission'] ?? [],
  );
  const asked = new Set(entries.map(({ $ }) => $['android:name']));
  for (const { $ } of entries) if ($['tools:node'] === 'remove') asked.delete($['android:name']);

  assert.deepEqual([...asked].sort(), [
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.INTERNET',
  ]);
});

test('Android copies nothing to the cloud or to another phone', async () => {
  const application = getMainApplicationOrThrow(
    await readAndroidManifestAsync(android('AndroidManifest.xml')),
  );
  assert.equal(application.$['android:allowBackup'], 'false');
  const rules = read(android(`res/${application.$['android:dataExtractionRules']?.slice(1)}.xml`));
  for (const section of ['cloud-backup', 'device-transfer']) {
    assert.match(rules, new RegExp(`<${section}>.*<exclude domain="file" path="."/>.*</${section}>`, 's'));
  }
});

test('Android has the id, both names, the scheme and the Maps key', async () => {
  const manifest = await readAndroidManifestAsync(android('AndroidManifest.xml'));
  assert.match(read(android('../../build.gradle')), /applicationId 'app\.transferplanner'/);
  assert.match(read(android('res/values-b+ko/strings.xml')), /"app_name">"?편입 플래너/);
  assert.match(read(android('res/values-b+en/strings.xml')), /"app_name">"?Transfer Planner/);
  assert.deepEqual(AndroidConfig.Scheme.getSchemesFromManifest(manifest), ['transferplanner']);
  assert.equal(getMainApplicationMetaDataValue(manifest, 'com.google.android.geo.API_KEY'), MAPS_KEY);
});

test('iOS asks for nothing', () => {
  const keys = Object.keys(plist.parse(read(ios('Info.plist'))));
  assert.deepEqual(
    keys.filter((key) => /UsageDescription|Bonjour|BackgroundModes|FileSharing/.test(key)),
    [],
  );
  assert.deepEqual(Object.keys(plist.parse(read(ios('TransferPlanner.entitlements')))), []);
});

test('iOS keeps the MMKV folder out of backups', () => {
  assert.match(read(ios('AppDelegate.swift')), /"mmkv".*isExcludedFromBackup = true.*setResourceValues/s);
});

test('iOS has the id, both names and the schemes', () => {
  const info = plist.parse(read(ios('Info.plist')));
  assert.deepEqual(info.CFBundleURLTypes[0].CFBundleURLSchemes, ['transferplanner', 'app.transferplanner']);
  assert.deepEqual(info.LSApplicationQueriesSchemes, ['nmap']);
  assert.match(read(ios('Supporting/ko.lproj/InfoPlist.strings')), /CFBundleDisplayName"? = "편입 플래너"/);
  assert.match(
    read(ios('Supporting/en.lproj/InfoPlist.strings')),
    /CFBundleDisplayName"? = "Transfer Planner"/,
  );
});

test('the privacy manifest collects nothing, and covers each kind of call that the libraries declare', () => {
  const kindsIn = (file: string): string[] => read(file).match(/NSPrivacyAccessedAPICategory\w+/g) ?? [];
  const manifest = plist.parse(read(ios('PrivacyInfo.xcprivacy')));
  assert.equal(manifest.NSPrivacyTracking, false);
  assert.deepEqual(manifest.NSPrivacyCollectedDataTypes, []);

  const ours = kindsIn(ios('PrivacyInfo.xcprivacy'));
  const theirs = libraryFiles('ios/PrivacyInfo.xcprivacy', 'React/Resources/PrivacyInfo.xcprivacy');
  assert.deepEqual(
    theirs.flatMap(kindsIn).filter((kind) => !ours.includes(kind)),
    [],
  );
});

test('no update, analytics or crash-reporting service is installed', () => {
  const services =
    /\/(expo-(updates|insights|observe|notifications)|@sentry|@?(react-native-)?firebase)(\/|$)/;
  assert.deepEqual(
    packages.filter((folder) => services.test(folder)),
    [],
  );
  assert.equal(plist.parse(read(ios('Supporting/Expo.plist'))).EXUpdatesEnabled, false);
});

test('each native library is linked, although listed under devDependencies', () => {
  const autolinking = (...args: string[]): string =>
    execFileSync(process.execPath, [require.resolve('expo/bin/autolinking'), ...args, '--json'], {
      cwd: PROJECT_ROOT,
      encoding: 'utf8',
    });
  const libraries = Object.keys(devDependencies).filter((name) =>
    ['build.gradle', 'build.gradle.kts'].some((file) =>
      existsSync(join(PROJECT_ROOT, 'node_modules', name, 'android', file)),
    ),
  );
  assert.ok(libraries.includes('react-native-mmkv'));

  for (const platform of ['android', 'ios']) {
    const linked = [
      ...Object.keys(JSON.parse(autolinking('search', '--platform', platform))),
      ...Object.keys(JSON.parse(autolinking('react-native-config', '--platform', platform)).dependencies),
    ];
    assert.deepEqual(
      libraries.filter((name) => !linked.includes(name)),
      [],
    );
  }
});
