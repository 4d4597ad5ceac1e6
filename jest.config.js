// These packages ship ES modules, Flow or TypeScript, so Babel must transform them.
const TRANSFORMED_PACKAGE_PREFIXES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@sentry/react-native',
  '@notifee',
  '@reduxjs',
  'immer',
  'react-redux',
  '@shopify/flash-list',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testEnvironment: '<rootDir>/test/environment.js',
    testMatch,
    setupFiles: ['<rootDir>/test/mockNativeModules.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/setupAfterEnv.ts'],
    moduleNameMapper: {
      // Metro bundles the source too. The Babel plugin cannot find worklets in the compiled build.
      '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
      '^react-native-gesture-handler/jest-utils$': 'react-native-gesture-handler/src/jestUtils',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  // With an empty cache, the first screen test also transforms most of React Native.
  testTimeout: 180_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    createProject('ios', ['**/__tests__/**/*.test.ts?(x)', '!**/*.android.test.tsx']),
    // Only components and device adapters depend on the platform.
    createProject('android', ['**/__tests__/**/*.test.tsx', '**/services/device/**/*.test.ts']),
  ],
};
