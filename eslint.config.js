const reactNativeConfig = require('@react-native/eslint-config/flat');

const devImports = {
  group: ['**/dev/**'],
  message: 'A release must build without dev/.',
};
const apiImports = {
  regex: '(^|/)api/(\\w+Api|apiClient)$',
  allowTypeImports: true,
  message: 'Components reach the server through a hook.',
};
const repositoryImports = {
  regex: '^drizzle-orm|(^|/)db/(\\w+Repository|schema)$',
  allowTypeImports: true,
  message: 'Components reach SQLite through a hook.',
};
const userInterfaceImports = {
  regex: '(^|/)(screens|components|navigation)/',
  message: 'The data layers do not depend on the user interface.',
};
const appImports = {
  regex: '(^|/)src/(?!api/schema$|utils/theme$)',
  message:
    'The back office shares only the API types and theme values with the app.',
};

function restrictImports(files, patterns) {
  return {
    files,
    rules: {
      '@typescript-eslint/no-restricted-imports': ['error', { patterns }],
    },
  };
}

module.exports = [
  {
    ignores: [
      '.dev/',
      'android/',
      'build/',
      'ios/',
      'playwright-report/',
      'server/',
      'src/api/schema.d.ts',
    ],
  },
  ...reactNativeConfig,
  {
    rules: {
      // `void promise` marks a promise that is deliberately not awaited.
      'no-void': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['__tests__/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/consistent-type-definitions': 'error',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  restrictImports(['App.tsx', 'src/**/*.{ts,tsx}'], [devImports]),
  restrictImports(
    ['src/{screens,components,navigation,notifications}/**/*.tsx'],
    [devImports, apiImports, repositoryImports],
  ),
  restrictImports(
    ['src/{api,db,services,session,sync,utils}/**/*.{ts,tsx}'],
    [devImports, userInterfaceImports],
  ),
  restrictImports(['backOffice/**/*.{ts,tsx}'], [devImports, appImports]),
  {
    files: ['backOffice/**'],
    rules: { 'react-native/no-inline-styles': 'off' },
  },
];
