/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Retick',
  slug: 'retick',
  scheme: 'retick',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.retick', supportsTablet: true },
  android: { package: 'app.retick' },
  plugins: ['expo-router', 'expo-sqlite', 'expo-localization', 'expo-background-task'],
}
