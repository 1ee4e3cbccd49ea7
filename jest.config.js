const { availableParallelism } = require('node:os')

const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' }

/** Runs every `.test.tsx` file, and the tests named for `platform`, under its Expo preset. */
function createPlatformProject(platform, otherPlatform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx', `**/*.${platform}.test.ts`],
    testPathIgnorePatterns: ['/node_modules/', `\\.${otherPlatform}\\.test\\.`],
    resolver: 'react-native-reanimated/jest/resolver',
    setupFilesAfterEnv: [
      '<rootDir>/test/setupNativeMocks.ts',
      '<rootDir>/test/setupFakeTimers.ts',
      '<rootDir>/test/failOnConsoleOutput.ts',
    ],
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
  // With an empty cache, the first screen test of a worker also compiles every route.
  testTimeout: 120_000,
  // A worker retains memory after each screen test file, so Jest restarts it above this limit.
  workerIdleMemoryLimit: '800MB',
  maxWorkers: Math.min(availableParallelism(), 4),
  projects: [
    {
      displayName: 'logic',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '/test/native/', '\\.(ios|android)\\.test\\.'],
      setupFilesAfterEnv: ['<rootDir>/test/failOnConsoleOutput.ts'],
      transform: {
        '\\.tsx?$': ['babel-jest', { configFile: false, presets: ['babel-preset-expo'] }],
      },
      moduleNameMapper,
    },
    createPlatformProject('ios', 'android'),
    createPlatformProject('android', 'ios'),
  ],
}
