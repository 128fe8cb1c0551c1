const path = require('node:path');

const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // contract/ and the hoisted node_modules/ are in the workspace root.
  watchFolders: [path.resolve(__dirname, '..')],
});
