const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel compiles these into src/config.ts, so they are part of the cache key.
  cacheVersion: JSON.stringify([
    process.env.CURBNOTE_API_URL,
    process.env.CURBNOTE_DEBUG_API_URL,
  ]),
});
