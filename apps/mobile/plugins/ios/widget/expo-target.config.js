const { darkColors, lightColors } = require('../../../src/theme/colors');

/** The theme's colours that the Swift sources name. Prebuild writes them to `Assets.xcassets`. */
const COLOR_NAMES = [
  'accent',
  'danger',
  'gradientEnd',
  'gradientStart',
  'muted',
  'onGradient',
  'onGradientMuted',
  'surface',
  'text',
];

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'widget',
  name: 'MeantimeWidget',
  displayName: config.name,
  // The first release with `containerBackground`.
  deploymentTarget: '17.0',
  entitlements: {
    'com.apple.security.application-groups':
      config.ios.entitlements['com.apple.security.application-groups'],
  },
  colors: Object.fromEntries(
    COLOR_NAMES.map((name) => [name, { light: lightColors[name], dark: darkColors[name] }]),
  ),
});
