const path = require('node:path')
const { createMetroConfig } = require('../createMetroConfig')

// Start Expo in this directory. With any other `process.cwd()`, NativeWind gives phones no styles.
const config = createMetroConfig(__dirname)
config.watchFolders = [path.join(__dirname, '..')]
// expo-sqlite runs as WebAssembly in the browser preview.
config.resolver.assetExts.push('wasm')

module.exports = config
