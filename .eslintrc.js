const DEVELOPMENT_CODE = {
  group: ['**/dev/**', '**/test/**', '**/e2e/**'],
  message: 'Release code must not import from dev/, test/ or e2e/.',
};
const PHONE_IMPLEMENTATIONS = {
  group: ['**/device/phone/**', './phone/**'],
  message: 'Only index.js imports phone implementations. Call useDevice().',
};
const SCREENS = {
  group: ['**/screens/**'],
  message: 'Components, services and the store must not import screens.',
};
const USER_INTERFACE = {
  group: [
    'react',
    'react-*',
    '@react-*/*',
    '**/components/**',
    '**/screens/**',
    '**/routes/**',
  ],
  message: 'src/domain must not import React, React Native or the UI.',
};

/** An override replaces the patterns of earlier ones, so each lists all of its own. */
function restrictImports(files, patterns) {
  return {
    files,
    excludedFiles: ['*.test.ts', '*.test.tsx'],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: [
    '/android/',
    '/ios/',
    '/server/',
    '/coverage/',
    '/src/services/api/generated/',
  ],
  rules: {
    'no-empty': 'error',
    // The JSX transform is automatic.
    'react/react-in-jsx-scope': 'off',
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint/eslint-plugin'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    { files: ['test/**'], env: { jest: true } },
    { files: ['dev/**', 'e2e/**'], env: { browser: true, node: true } },
    restrictImports(['index.js'], [DEVELOPMENT_CODE]),
    restrictImports(['src/**'], [DEVELOPMENT_CODE, PHONE_IMPLEMENTATIONS]),
    restrictImports(
      ['src/{components,services,shared,styles}/**'],
      [DEVELOPMENT_CODE, PHONE_IMPLEMENTATIONS, SCREENS],
    ),
    restrictImports(
      ['src/domain/**'],
      [DEVELOPMENT_CODE, PHONE_IMPLEMENTATIONS, USER_INTERFACE],
    ),
    restrictImports(['dev/**', 'e2e/**', 'test/**'], [PHONE_IMPLEMENTATIONS]),
  ],
};
