import { cp } from 'node:fs/promises';
import path from 'node:path';

import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
} from 'expo/config-plugins';

import { BUNDLE_ID } from '../src/services/device/widget/nativeNames';

const SERVICE_NAME = '.CaptureTileService';

const SERVICE = {
  $: {
    'android:name': SERVICE_NAME,
    'android:label': 'Capture',
    'android:icon': '@drawable/capture_tile',
    'android:exported': 'true' as const,
    'android:permission': 'android.permission.BIND_QUICK_SETTINGS_TILE',
  },
  'intent-filter': [
    { action: [{ $: { 'android:name': 'android.service.quicksettings.action.QS_TILE' } }] },
  ],
};

/** Each file in `android/`, and the directory under `app/src/main` that receives it. */
const SOURCE_DIRECTORIES = {
  'CaptureTileService.kt': path.join('java', ...BUNDLE_ID.split('.')),
  'capture_tile.xml': path.join('res', 'drawable'),
};

const withTileService: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    const otherServices = application.service?.filter(
      ({ $ }) => $['android:name'] !== SERVICE_NAME,
    );
    application.service = [...(otherServices ?? []), SERVICE];
    return manifestConfig;
  });

const withTileSources: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const mainDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main');
      for (const [fileName, directory] of Object.entries(SOURCE_DIRECTORIES)) {
        await cp(
          path.join(__dirname, 'android', fileName),
          path.join(mainDirectory, directory, fileName),
        );
      }
      return modConfig;
    },
  ]);

/** Adds Android's Quick Settings tile. */
const withCaptureTile: ConfigPlugin = (config) =>
  withPlugins(config, [withTileService, withTileSources]);

export default withCaptureTile;
