const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [path.join(__dirname, '../protocol')],
  // protocol/ has no packages of its own, and takes the app's.
  resolver: { nodeModulesPaths: [path.join(__dirname, 'node_modules')] },
});
