const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The preview's SQLite is a WebAssembly module.
config.resolver.assetExts.push('wasm');
// The app's source is in the workspace root.
config.watchFolders = [require('node:path').dirname(__dirname)];

module.exports = config;
