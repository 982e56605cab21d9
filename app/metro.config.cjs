const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const defaults = getDefaultConfig(__dirname);
const { CCA_SERVER_URL: server, CCA_DONATION_URL: donation } = process.env;

module.exports = mergeConfig(defaults, {
  // Babel writes the addresses into the code, so code cached with other ones must not be used.
  cacheVersion: JSON.stringify([server, donation]),
  watchFolders: [path.join(__dirname, '../protocol')],
  // protocol/ has no packages of its own, and takes the app's.
  resolver: { nodeModulesPaths: [path.join(__dirname, 'node_modules')] },
  transformer: {
    async getTransformOptions(entries, options, ...rest) {
      const { readAddresses } = await import('./src/device/addresses.js');
      readAddresses({ server, donation, isRelease: !options.dev });
      return defaults.transformer.getTransformOptions(
        entries,
        options,
        ...rest,
      );
    },
  },
});
