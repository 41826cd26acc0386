const { getDefaultConfig } = require('expo/metro-config');
const { dirname } = require('node:path');

const config = getDefaultConfig(__dirname);
config.watchFolders = [dirname(__dirname)];
// The preview never runs expo-sqlite, but Metro still resolves its imports.
config.resolver.assetExts.push('wasm');
// Otherwise each file that a test run writes shows the refresh indicator over the app.
config.resolver.blockList.push(/[\\/](?:screenshots|test-results)[\\/]/);

module.exports = config;
