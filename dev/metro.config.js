const { createMetroConfig } = require('../scripts/createMetroConfig');

const config = createMetroConfig(__dirname);
// The browser build of expo-sqlite loads SQLite as a wasm asset.
config.resolver.assetExts.push('wasm');

module.exports = config;
