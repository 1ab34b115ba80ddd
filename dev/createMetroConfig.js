const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

/** Returns Expo's default config for a project root that is nested in the repository. */
module.exports = function createMetroConfig(projectRoot) {
  return { ...getDefaultConfig(projectRoot), watchFolders: [path.resolve(__dirname, '..')] };
};
