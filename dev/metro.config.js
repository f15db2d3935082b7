const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The app's source is outside this project root, and Metro serves stale copies of files that it does not watch.
config.watchFolders = [path.resolve(__dirname, '..')];

module.exports = config;
