const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines JUALAN_API_URL, and Metro's cache key ignores the environment.
  cacheVersion: `api-url:${process.env.JUALAN_API_URL ?? ''}`,
});
