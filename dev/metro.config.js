const path = require('node:path');

const { createMetroConfig } = require('../scripts/createMetroConfig');

const config = createMetroConfig(__dirname);
// The browser build of expo-sqlite loads SQLite as a wasm asset.
config.resolver.assetExts.push('wasm');
// Expo watches only workspaces, and the app's source is outside this one.
config.watchFolders.push(
  ...['app', 'assets', 'components', 'src'].map((name) => path.join(__dirname, '..', name)),
);

module.exports = config;
