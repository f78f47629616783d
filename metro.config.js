const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines these variables, so a changed value must invalidate the cache.
  cacheVersion: `${process.env.SEALSHEET_SERVER_URL} ${process.env.SENTRY_DSN}`,
});
