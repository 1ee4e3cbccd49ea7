const appConfig = require('../app.config')

// This project only serves JavaScript. The omitted keys configure native builds, and their paths
// are relative to the repository root.
const { icon, ios, android, plugins, experiments, ...runtimeConfig } = appConfig

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  ...runtimeConfig,
  platforms: [...appConfig.platforms, 'web'],
  ios: { bundleIdentifier: ios.bundleIdentifier },
  android: { package: android.package },
  web: { favicon: require.resolve(`../${icon}`) },
}
