// Generates both native projects in a temporary copy, and checks their widgets and permissions.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, readdirSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { createTemporaryDirectory, OFFLINE_EXPO_ENV } from './lib/expo.mjs';
import { runScript } from './lib/lifecycle.mjs';
import { EXPO_PATH, ROOT_DIRECTORY } from './lib/paths.mjs';
import { runProcess } from './lib/processes.mjs';

const PROJECT_PATHS = ['app.config.ts', 'package.json', 'assets', 'src', 'targets'];
const ANDROID_WIDGET_NAMES = ['MediumBoard', 'SmallBoard'];
const APP_GROUP = 'group.app.paletta';

const EXPECTED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.INTERNET',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.VIBRATE',
];

const EXPECTED_USAGE_DESCRIPTIONS = [
  'NSCalendarsUsageDescription',
  'NSCalendarsWriteOnlyAccessUsageDescription',
  // The development client's. A build phase removes it from release builds.
  'NSLocalNetworkUsageDescription',
];

const readText = (...segments) => readFileSync(path.join(...segments), 'utf8');

/** Returns the distinct values of the first group of `pattern`, sorted. */
function listMatches(text, pattern) {
  return [...new Set([...text.matchAll(pattern)].map((match) => match[1]))].sort();
}

function listPlistStrings(plist, key) {
  const [array = ''] = listMatches(plist, new RegExp(`<key>${key}</key>(.*?)</array>`, 'gs'));
  return listMatches(array, /<string>(.*?)<\/string>/g);
}

function assertIncludes(filePath, expectedText) {
  assert(readText(filePath).includes(expectedText), `${filePath} lacks "${expectedText}"`);
}

function runAutolinking(command) {
  const executablePath = path.join(ROOT_DIRECTORY, 'node_modules/.bin/expo-modules-autolinking');
  const args = [command, '--platform=android', '--json'];
  return JSON.parse(execFileSync(executablePath, args, { cwd: ROOT_DIRECTORY }));
}

/** Reads the manifests of the linked npm packages. Maven libraries need Gradle to be read. */
function readLibraryManifests() {
  const expoProjects = runAutolinking('resolve').modules.flatMap(({ projects }) => projects);
  const reactNativeProjects = Object.values(runAutolinking('react-native-config').dependencies).map(
    ({ platforms }) => platforms.android,
  );
  return [...expoProjects, ...reactNativeProjects]
    .flatMap(({ sourceDir }) =>
      ['AndroidManifest.xml', 'AndroidManifestNew.xml'].map((name) =>
        path.join(sourceDir, 'src/main', name),
      ),
    )
    .filter(existsSync)
    .map((manifestPath) => readText(manifestPath));
}

function checkAndroidPermissions(mainDirectory) {
  const manifest = readText(mainDirectory, 'AndroidManifest.xml');
  const declared = listMatches(
    [manifest, ...readLibraryManifests()].join(''),
    /<uses-permission[^>]*android:name="(.*?)"/g,
  );
  const removed = listMatches(manifest, /android:name="([^"]*)"[^>]*tools:node="remove"/g);
  const merged = declared.filter((permission) => !removed.includes(permission));
  assert.deepEqual(merged, EXPECTED_ANDROID_PERMISSIONS);
}

function checkAndroidWidgets(mainDirectory) {
  const manifest = readText(mainDirectory, 'AndroidManifest.xml');
  const receiverNames = listMatches(manifest, /<receiver android:name="\.widget\.(\w+)"/g);
  assert.deepEqual(receiverNames, ANDROID_WIDGET_NAMES);
  for (const name of ANDROID_WIDGET_NAMES) {
    const providerPath = path.join(
      mainDirectory,
      `res/xml/widgetprovider_${name.toLowerCase()}.xml`,
    );
    assertIncludes(providerPath, 'android:updatePeriodMillis="1800000"');
    assertIncludes(path.join(mainDirectory, `java/app/paletta/widget/${name}.java`), name);
    assertIncludes(path.join(ROOT_DIRECTORY, 'src/features/widget/androidWidgets.tsx'), name);
  }
  const fontNames = readdirSync(path.join(mainDirectory, 'assets/fonts')).sort();
  assert.deepEqual(fontNames, ['Inter_500Medium.ttf', 'Inter_700Bold.ttf']);
}

function checkIosPermissions(iosDirectory) {
  const plist = readText(iosDirectory, 'Paletta/Info.plist');
  const usageDescriptions = listMatches(plist, /<key>(\w+UsageDescription)<\/key>/g);
  assert.deepEqual(usageDescriptions, EXPECTED_USAGE_DESCRIPTIONS);
  assert.deepEqual(listPlistStrings(plist, 'UIBackgroundModes'), ['processing']);

  const groupsKey = 'com.apple.security.application-groups';
  for (const name of [
    'Paletta/Paletta.entitlements',
    '.targets/PalettaWidget/generated.entitlements',
  ]) {
    const entitlements = readText(iosDirectory, name);
    assert.deepEqual(listMatches(entitlements, /<key>(.*?)<\/key>/g), [groupsKey]);
    assert.deepEqual(listPlistStrings(entitlements, groupsKey), [APP_GROUP]);
  }
}

function checkIosWidget(iosDirectory) {
  const projectPath = path.join(iosDirectory, 'Paletta.xcodeproj/project.pbxproj');
  assertIncludes(projectPath, 'PalettaWidget.appex in Embed Foundation Extensions');
  const versions = listMatches(readText(projectPath), /IPHONEOS_DEPLOYMENT_TARGET = (.*);/g);
  assert.equal(versions.length, 1, `The app and the widget differ: deploymentTargets=${versions}`);
  assertIncludes(path.join(ROOT_DIRECTORY, 'targets/widget/BoardTimeline.swift'), APP_GROUP);
  assertIncludes(path.join(ROOT_DIRECTORY, 'src/features/widget/iosWidgets.ts'), APP_GROUP);
}

await runScript(async () => {
  const projectDirectory = createTemporaryDirectory();
  for (const name of PROJECT_PATHS) {
    cpSync(path.join(ROOT_DIRECTORY, name), path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(
    path.join(ROOT_DIRECTORY, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
  );
  const options = { cwd: projectDirectory, env: OFFLINE_EXPO_ENV };
  await runProcess(EXPO_PATH, ['prebuild', '--no-install'], options);

  const androidDirectory = path.join(projectDirectory, 'android/app/src/main');
  checkAndroidPermissions(androidDirectory);
  checkAndroidWidgets(androidDirectory);
  const iosDirectory = path.join(projectDirectory, 'ios');
  checkIosPermissions(iosDirectory);
  checkIosWidget(iosDirectory);
  console.log('Both native projects have their widgets and exactly the expected permissions.');
});
