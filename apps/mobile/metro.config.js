const { getDefaultConfig } = require('expo/metro-config');

module.exports = {
  ...getDefaultConfig(__dirname),
  // The address is compiled into the entry point. Without it in the cache key, a release could
  // keep the address of an earlier build.
  cacheVersion: `api:${process.env.EXPO_PUBLIC_API_URL}`,
};
