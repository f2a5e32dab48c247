const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const defaultConfig = getDefaultConfig(__dirname);

/** Matches a top-level directory of the project and everything in it. */
function createDirectoryPattern(name) {
  const directory = path.join(__dirname, name) + path.sep;
  return new RegExp(`^${directory.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`);
}

module.exports = mergeConfig(defaultConfig, {
  resolver: {
    // The server's virtual environment is too large to watch, and .dev changes constantly.
    blockList: [
      defaultConfig.resolver.blockList,
      ...['server', '.dev'].map(createDirectoryPattern),
    ].flat(),
  },
});
