/**
 * Generates the iOS and Android projects of `apps/mobile`, or of the directory given as the
 * argument, and checks what they declare. It replaces their `ios/` and `android/`, and compiles nothing.
 */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import plist from '@expo/plist';
import { AndroidConfig, IOSConfig } from 'expo/config-plugins';

import { REPOSITORY_DIRECTORY } from './backendPaths';
import { STORAGE_SIZE_MB } from '../apps/mobile/plugins/storageSize';
import { CAPTURE_LINK, PICK_LINK, URL_SCHEME } from '../apps/mobile/src/domain/links';
import { INVITATION_CONTENT } from '../apps/mobile/src/domain/widget/content';
import {
  ANDROID_WIDGET_NAMES,
  APP_GROUP,
  BUNDLE_ID,
  PENDING_LINK_KEY,
  SNAPSHOT_KEY,
  WIDGET_FONTS,
} from '../apps/mobile/src/services/device/widget/nativeNames';

const PROJECT_DIRECTORY = path.resolve(REPOSITORY_DIRECTORY, process.argv[2] ?? 'apps/mobile');
const WIDGET_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'apps/mobile/plugins/ios/widget');
const ANDROID_DIRECTORY = path.join(PROJECT_DIRECTORY, 'android/app/src/main');
const FONT_FILE_NAMES = Object.values(WIDGET_FONTS).map((fontName) => `${fontName}.ttf`);

/** docs/phone-builds.md gives the reason for each. */
const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'RECORD_AUDIO',
  'SCHEDULE_EXACT_ALARM',
  'VIBRATE',
].map((name) => `android.permission.${name}`);

const EXPECTED_USAGE_KEYS = [
  // The development client's; a build phase removes it from a release.
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMicrophoneUsageDescription',
];

function runCommand(command: string, ...commandArguments: string[]): string {
  return execFileSync(command, commandArguments, {
    cwd: PROJECT_DIRECTORY,
    encoding: 'utf8',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    maxBuffer: Infinity,
    stdio: 'pipe',
  });
}

function readText(...segments: string[]): string {
  return readFileSync(path.join(...segments), 'utf8');
}

function readPlist(...segments: string[]): Record<string, unknown> {
  return { ...plist.parse(readText(...segments)) };
}

function assertIncludes(text: string, ...expectedParts: string[]): void {
  for (const part of expectedParts) assert.ok(text.includes(part), `Missing: ${part}`);
}

function readManifest(mainDirectory: string): Promise<AndroidConfig.Manifest.AndroidManifest> {
  return AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(mainDirectory, 'AndroidManifest.xml'),
  );
}

/** Returns the root directories of the packages whose native code the build links. */
function listLinkedPackages(platform: 'apple' | 'android'): string[] {
  const runAutolinking = (command: string, platformName: string): unknown =>
    JSON.parse(
      runCommand('npx', 'expo-modules-autolinking', command, '-p', platformName, '--json'),
    );
  const expoModules = runAutolinking('search', platform) as Record<string, { path: string }>;
  const { dependencies } = runAutolinking(
    'react-native-config',
    platform === 'apple' ? 'ios' : platform,
  ) as { dependencies: Record<string, { root: string }> };
  return [
    ...Object.values(expoModules).map((module) => module.path),
    ...Object.values(dependencies).map(({ root }) => root),
  ];
}

function getWorkTreeState(): string {
  return runCommand('git', 'status', '--porcelain') + runCommand('git', 'diff', '--stat');
}

const previousWorkTreeState = getWorkTreeState();
runCommand('npx', 'expo', 'prebuild', '--no-install', '--clean');
const iosDirectory = IOSConfig.Paths.getSourceRoot(PROJECT_DIRECTORY);
const infoPlist = readPlist(iosDirectory, 'Info.plist');

test('prebuild changes no tracked file and adds no untracked one', () => {
  assert.equal(getWorkTreeState(), previousWorkTreeState);
});

test('iOS: the app embeds the widget extension, and shares the control’s intent with it', () => {
  const xcodeProject = readText(IOSConfig.Paths.getPBXProjectPath(PROJECT_DIRECTORY));
  const targetsPath = path.relative(path.dirname(iosDirectory), path.dirname(WIDGET_DIRECTORY));
  assertIncludes(
    xcodeProject,
    'MeantimeWidget.appex in Embed Foundation Extensions',
    `PRODUCT_BUNDLE_IDENTIFIER = ${BUNDLE_ID}.widget;`,
    `path = ${targetsPath};`,
    '_shared/OpenCaptureIntent.swift',
  );
});

test('iOS: the extension offers both widget sizes and the control', () => {
  const source = readText(WIDGET_DIRECTORY, 'MeantimeWidgetBundle.swift');
  assertIncludes(source, 'PickWidget()', '[.systemSmall, .systemMedium]', 'CaptureControl()');
});

test('iOS: the extension has the fonts and colours that it names', () => {
  const source = readText(WIDGET_DIRECTORY, 'PickWidgetView.swift');
  const colorPaths = (source.match(/Color\([^()]*\)/g) ?? [])
    .flatMap((expression) => expression.match(/(?<=")\w+(?=")/g) ?? [])
    .map((colorName) => `Assets.xcassets/${colorName}.colorset`);
  assert.deepEqual(readPlist(WIDGET_DIRECTORY, 'Info.plist').UIAppFonts, FONT_FILE_NAMES);
  for (const resourcePath of [...FONT_FILE_NAMES, ...colorPaths]) {
    assert.ok(existsSync(path.join(WIDGET_DIRECTORY, resourcePath)), `Missing: ${resourcePath}`);
  }
});

test('iOS: the Swift sources use the app’s links, keys and snapshot fields', () => {
  const fields = Object.keys(INVITATION_CONTENT).map((field) => `let ${field}:`);
  assertIncludes(
    readText(WIDGET_DIRECTORY, 'WidgetEntry.swift'),
    `"${APP_GROUP}"`,
    `"${SNAPSHOT_KEY}"`,
    ...fields,
  );
  assertIncludes(readText(WIDGET_DIRECTORY, 'PickWidgetView.swift'), `"${PICK_LINK}"`);
  assertIncludes(
    readText(WIDGET_DIRECTORY, '_shared/OpenCaptureIntent.swift'),
    `"${CAPTURE_LINK}", forKey: "${PENDING_LINK_KEY}"`,
  );
});

test('iOS: the app group is the only entitlement of the app and of the extension', () => {
  const expected = { 'com.apple.security.application-groups': [APP_GROUP] };
  const appName = path.basename(iosDirectory);
  assert.deepEqual(readPlist(iosDirectory, `${appName}.entitlements`), expected);
  assert.deepEqual(
    readPlist(PROJECT_DIRECTORY, 'ios/.targets/MeantimeWidget/generated.entitlements'),
    expected,
  );
});

test('iOS: the app handles its URL scheme', () => {
  assertIncludes(JSON.stringify(infoPlist.CFBundleURLTypes), `"${URL_SCHEME}"`);
});

test('iOS: the app has the usage strings that it needs, and no others', () => {
  const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(usageKeys.sort(), EXPECTED_USAGE_KEYS);
});

test('iOS: the refresh task is the only background mode', () => {
  assert.deepEqual(infoPlist.UIBackgroundModes, ['processing']);
});

test('iOS: the module that writes to the app group is linked', () => {
  assertIncludes(listLinkedPackages('apple').join(), 'apple-targets');
});

test('Android: both widgets are declared, update every half hour, and have their fonts', () => {
  for (const name of Object.values(ANDROID_WIDGET_NAMES)) {
    assertIncludes(readText(ANDROID_DIRECTORY, 'AndroidManifest.xml'), `".widget.${name}"`);
    assertIncludes(
      readText(ANDROID_DIRECTORY, `res/xml/widgetprovider_${name.toLowerCase()}.xml`),
      'android:updatePeriodMillis="1800000"',
    );
  }
  for (const fileName of FONT_FILE_NAMES) {
    assert.ok(existsSync(path.join(ANDROID_DIRECTORY, 'assets/fonts', fileName)), fileName);
  }
});

test('Android: the tile is declared, and opens Capture', () => {
  assertIncludes(
    readText(ANDROID_DIRECTORY, 'AndroidManifest.xml'),
    '".CaptureTileService"',
    '"android.permission.BIND_QUICK_SETTINGS_TILE"',
    '"android.service.quicksettings.action.QS_TILE"',
  );
  assertIncludes(
    readText(ANDROID_DIRECTORY, 'java', ...BUNDLE_ID.split('.'), 'CaptureTileService.kt'),
    `package ${BUNDLE_ID}\n`,
    `"${CAPTURE_LINK}"`,
  );
});

test('Android: the app handles its URL scheme', async () => {
  assert.ok(AndroidConfig.Scheme.hasScheme(URL_SCHEME, await readManifest(ANDROID_DIRECTORY)));
});

test('Android: AsyncStorage has room for 10,000 items', () => {
  assertIncludes(
    readText(PROJECT_DIRECTORY, 'android/gradle.properties'),
    `AsyncStorage_db_size_in_MB=${STORAGE_SIZE_MB}`,
  );
});

test('Android: the app and its linked packages request only the expected permissions', async () => {
  const libraryDirectories = listLinkedPackages('android')
    .map((directory) => path.join(directory, 'android/src/main'))
    .filter((directory) => existsSync(path.join(directory, 'AndroidManifest.xml')));
  const manifests = await Promise.all([ANDROID_DIRECTORY, ...libraryDirectories].map(readManifest));
  const declarations = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);

  const permissions = new Set(declarations.map(({ $ }) => $['android:name']));
  for (const { $ } of declarations) {
    if ($['tools:node'] === 'remove') permissions.delete($['android:name']);
  }
  assert.deepEqual([...permissions].sort(), EXPECTED_ANDROID_PERMISSIONS);
});
