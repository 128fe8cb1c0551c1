const path = require('node:path');

const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const {RELAY_URL, requireUsableRelayUrl} = require('./relaySetting');

const defaults = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaults, {
  // contract/ and the hoisted node_modules/ are in the workspace root.
  watchFolders: [path.resolve(__dirname, '..')],
  // Metro's cache knows nothing of the environment, and would keep an old address.
  cacheVersion: `${defaults.cacheVersion} ${RELAY_URL}`,
  transformer: {
    // Metro calls this before each bundle, cached or not, and says which kind it is.
    getTransformOptions: (entries, build, ...rest) => {
      requireUsableRelayUrl(build);
      return defaults.transformer.getTransformOptions(entries, build, ...rest);
    },
  },
});
