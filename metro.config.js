const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

/** The app imports react-hook-form and its Joi resolver requires it, which would bundle both builds. */
function resolveRequest(context, moduleName, platform) {
  const isESMImport = context.isESMImport || moduleName === 'react-hook-form';
  return context.resolveRequest(
    {...context, isESMImport},
    moduleName,
    platform,
  );
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {resolveRequest},
  // Babel inlines JUALAN_API_URL, and Metro's cache key ignores the environment.
  cacheVersion: `api-url:${process.env.JUALAN_API_URL ?? ''}`,
});
