// Lets this file and the plugins import TypeScript modules.
import 'tsx/cjs';

import path from 'node:path';

import type { ExpoConfig } from 'expo/config';

import { URL_SCHEME } from './src/domain/links';
import { APP_GROUP, BUNDLE_ID } from './src/services/device/widget/nativeNames';

const BRAND_BLUE = '#0059A8';

/** Absolute, because the dev entry's project extends this configuration from another directory. */
function getAssetPath(fileName: string): string {
  return path.join(__dirname, 'assets', fileName);
}

function getPluginPath(fileName: string): string {
  return path.join(__dirname, 'plugins', fileName);
}

const config: ExpoConfig = {
  name: 'Meantime',
  slug: 'meantime',
  scheme: URL_SCHEME,
  version: '1.0.0',
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  icon: getAssetPath('icon.png'),
  ios: {
    bundleIdentifier: BUNDLE_ID,
    appleTeamId: process.env.APPLE_TEAM_ID,
    supportsTablet: true,
    entitlements: { 'com.apple.security.application-groups': [APP_GROUP] },
    privacyManifests: {
      NSPrivacyAccessedAPITypes: [
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
          // The app group's defaults hold the snapshot, and the app's own the control's link.
          NSPrivacyAccessedAPITypeReasons: ['1C8F.1', 'CA92.1'],
        },
      ],
    },
  },
  android: {
    package: BUNDLE_ID,
    // Without it, Android may show a reminder many minutes late.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    adaptiveIcon: {
      foregroundImage: getAssetPath('icon-foreground.png'),
      monochromeImage: getAssetPath('icon-foreground.png'),
      backgroundImage: getAssetPath('icon-background.png'),
    },
  },
  web: { favicon: getAssetPath('favicon.png'), output: 'single' },
  plugins: [
    getPluginPath('withoutUnusedCapabilities.ts'),
    getPluginPath('withWidgets.ts'),
    getPluginPath('withCaptureTile.ts'),
    getPluginPath('withStorageSize.ts'),
    'expo-background-task',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: getAssetPath('icon-foreground.png'), imageWidth: 220, backgroundColor: BRAND_BLUE },
    ],
    'expo-localization',
    ['expo-notifications', { icon: getAssetPath('notification-icon.png'), color: BRAND_BLUE }],
    [
      'expo-audio',
      {
        microphonePermission: 'Meantime listens while you record a thought, to turn it into text.',
        enableBackgroundPlayback: false,
        enableBackgroundRecording: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Meantime checks which of your places you’re at, to pick something you can do there.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
  ],
};

export default config;
