const preset = require('@react-native/jest-preset');

const UNTRANSPILED_PACKAGE_PREFIXES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'nativewind',
  'supercluster',
  'kdbush',
  'color',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  testMatch: ['**/*.test.{ts,tsx}'],
  testTimeout: 60_000,
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setUpJest.ts'],
  transform: {
    ...preset.transform,
    '\\.(css|otf|ttf)$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED_PACKAGE_PREFIXES.join('|')})`],
};
