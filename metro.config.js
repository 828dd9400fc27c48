const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Cached modules contain the API address, and Expo keeps the cache between CI builds.
config.cacheVersion = process.env.EXPO_PUBLIC_API_URL ?? '';

// The preview's SQLite is a WebAssembly asset.
config.resolver.assetExts.push('wasm');

// These directories are large or change constantly, and hold no app code.
config.resolver.blockList = [
  ...config.resolver.blockList,
  ...['server', 'build', '\\.dev', 'test-results'].map(
    directory =>
      new RegExp(
        `^${__dirname.replace(/\W/g, '\\$&')}[\\\\/]${directory}[\\\\/]`,
      ),
  ),
];

module.exports = config;
