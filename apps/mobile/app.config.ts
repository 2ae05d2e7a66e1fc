// Lets this file import the config plugins, which are TypeScript.
import 'tsx/cjs';

import path from 'node:path';

import type { ExpoConfig } from 'expo/config';

import { withStorageSize } from './plugins/withStorageSize';

const BUNDLE_ID = 'app.meantime.mobile';
const BRAND_BLUE = '#0059A8';

/** Absolute, because the dev entry's project extends this configuration from another directory. */
function getAssetPath(fileName: string): string {
  return path.join(__dirname, 'assets', fileName);
}

const config: ExpoConfig = {
  name: 'Meantime',
  slug: 'meantime',
  scheme: 'meantime',
  version: '1.0.0',
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  icon: getAssetPath('icon.png'),
  ios: { bundleIdentifier: BUNDLE_ID, supportsTablet: true },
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

export default withStorageSize(config);
