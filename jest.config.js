const ESM_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  '@shopify',
  'd3-[^/]+',
  'immer',
  'internmap',
  'its-fine',
  'react-error-boundary',
  'react-redux',
  'standard-navigation',
  'uuid',
  'victory-native',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/dev'],
  testMatch: ['**/*.test.ts?(x)'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    'react-native-skia/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  setupFilesAfterEnv: [
    '<rootDir>/test/unmountAfterEach.ts',
    '<rootDir>/test/setup.ts',
  ],
  testEnvironment: '<rootDir>/test/environment.js',
  // A file's first render also compiles React Native's lazily required modules.
  testTimeout: 120_000,
  transform: {
    '\\.mjs$': 'babel-jest',
    '\\.(otf|ttf)$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [`node_modules/(?!(${ESM_PACKAGES.join('|')})/)`],
};
