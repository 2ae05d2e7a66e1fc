const { getDefaultConfig } = require('expo/metro-config');

module.exports = {
  ...getDefaultConfig(__dirname),
  // These addresses are compiled into the bundle. Without them in the cache key, a release could
  // keep those of an earlier build.
  cacheVersion: JSON.stringify([
    process.env.EXPO_PUBLIC_API_URL,
    process.env.EXPO_PUBLIC_TERMS_URL,
    process.env.EXPO_PUBLIC_PRIVACY_URL,
  ]),
};
