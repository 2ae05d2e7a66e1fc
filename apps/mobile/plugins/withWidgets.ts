import { cp } from 'node:fs/promises';
import path from 'node:path';

import { type ConfigPlugin, withDangerousMod, withPlugins } from 'expo/config-plugins';

import { ANDROID_WIDGET_NAMES, WIDGET_FONTS } from '../src/services/device/widget/nativeNames';

const IOS_TARGETS_DIRECTORY = path.join(__dirname, 'ios');

/** The shortest period that Android accepts. */
const UPDATE_PERIOD_MS = 30 * 60 * 1000;

const FONT_PATHS = Object.values(WIDGET_FONTS).map((fontName) =>
  require.resolve(`@expo-google-fonts/poppins/${fontName.replace('Poppins_', '')}/${fontName}.ttf`),
);

const ANDROID_WIDGETS = [
  { name: ANDROID_WIDGET_NAMES.small, size: 'small', minWidth: '110dp', targetCellWidth: 2 },
  { name: ANDROID_WIDGET_NAMES.medium, size: 'medium', minWidth: '250dp', targetCellWidth: 4 },
].map(({ size, ...widget }) => ({
  ...widget,
  label: 'Up next',
  description: 'The one thing to do next, or your next deadline.',
  previewImage: path.join(__dirname, 'android', `${size}-widget-preview.png`),
  minHeight: '110dp',
  targetCellHeight: 2,
  resizeMode: 'horizontal|vertical',
  updatePeriodMillis: UPDATE_PERIOD_MS,
}));

/** An extension has a bundle of its own, and Xcode adds every file in the target's directory. */
const withIosWidgetFonts: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'ios',
    async (modConfig) => {
      for (const fontPath of FONT_PATHS) {
        await cp(fontPath, path.join(IOS_TARGETS_DIRECTORY, 'widget', path.basename(fontPath)));
      }
      return modConfig;
    },
  ]);

/** Adds the widgets of both platforms, and the iOS control. */
const withWidgets: ConfigPlugin = (config) =>
  withPlugins(config, [
    withIosWidgetFonts,
    ['@bacons/apple-targets', { root: IOS_TARGETS_DIRECTORY }],
    ['react-native-android-widget', { fonts: FONT_PATHS, widgets: ANDROID_WIDGETS }],
  ]);

export default withWidgets;
