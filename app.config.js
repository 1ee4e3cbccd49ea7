const tokens = require('./src/design/tokens.json')

const APP_NAME = 'Retick'
const APP_ID = 'app.retick'
const APP_GROUP_ID = `group.${APP_ID}`

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: APP_NAME,
  slug: 'retick',
  scheme: 'retick',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  primaryColor: tokens.light.primary,
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: '1',
    // Interactive widgets need iOS 17.
    deploymentTarget: '17.0',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    versionCode: 1,
    adaptiveIcon: {
      backgroundImage: './assets/adaptive-icon-background.png',
      foregroundImage: './assets/adaptive-icon-foreground.png',
      monochromeImage: './assets/adaptive-icon-foreground.png',
    },
    // Expo's template, expo-file-system and NetInfo declare these for features that the app omits.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  experiments: { inlineModules: { watchedDirectories: ['app-intents'] } },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: tokens.light.background,
        dark: { backgroundColor: tokens.dark.background },
      },
    ],
    'expo-sqlite',
    'expo-localization',
    'expo-background-task',
    'react-native-cloud-storage',
    // In the opposite order, these two plugins write the App Group entitlement twice.
    ['./plugins/withWidgets', { appGroup: APP_GROUP_ID }],
    [
      'expo-share-intent',
      {
        iosActivationRules: { NSExtensionActivationSupportsText: true },
        iosAppGroupIdentifier: APP_GROUP_ID,
        iosShareExtensionDisplayName: APP_NAME,
        androidIntentFilters: ['text/*'],
      },
    ],
    'expo-app-intents',
    './plugins/withAppActions',
    './plugins/withCurrentIntent',
  ],
}
