const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' }

/** Runs every `.test.tsx` file, and the tests named for `platform`, under its Expo preset. */
function createPlatformProject(platform, otherPlatform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx', `**/*.${platform}.test.ts`],
    testPathIgnorePatterns: ['/node_modules/', `\\.${otherPlatform}\\.test\\.`],
    resolver: 'react-native-reanimated/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/setupNativeMocks.ts'],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/emptyModule.ts',
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
      ...moduleNameMapper,
    },
    transformIgnorePatterns: [
      '/node_modules/(?!(react-native|@react-native|expo|@expo|@rn-primitives|@shopify|standard-navigation))',
      '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
    ],
  }
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'logic',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '/test/native/', '\\.(ios|android)\\.test\\.'],
      transform: {
        '\\.tsx?$': ['babel-jest', { configFile: false, presets: ['babel-preset-expo'] }],
      },
      moduleNameMapper,
    },
    createPlatformProject('ios', 'android'),
    createPlatformProject('android', 'ios'),
  ],
}
