// Packages that publish untranspiled or ES module code.
const TRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@rneui',
  '@shopify/flash-list',
  '@reduxjs/toolkit',
  '@sentry',
  '@exodus/bytes',
  'immer',
  'react-redux',
  'standard-navigation',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  testMatch: ['**/*.test.js'],
  testTimeout: 60000,
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setUpJest.js'],
  moduleNameMapper: { '\\.ttf$': '<rootDir>/dev/testing/fontAsset.js' },
  transformIgnorePatterns: [
    `node_modules/(?!${TRANSPILED_PACKAGES.join('|')})`,
  ],
};
