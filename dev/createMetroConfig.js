const { getDefaultConfig } = require('expo/metro-config');

const releaseConfig = require('../metro.config');

/** The Metro configuration of a dev entry, which compiles the app's modules as a release does. */
module.exports = function createMetroConfig(entryDirectory) {
  const config = getDefaultConfig(entryDirectory);
  config.watchFolders = [releaseConfig.projectRoot];
  config.transformer.getTransformOptions = releaseConfig.transformer.getTransformOptions;
  return config;
};
