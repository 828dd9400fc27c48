const expoPreset = require('jest-expo/jest-preset');

// These packages are published untranspiled, as are those that the preset lists.
const UNTRANSPILED_PACKAGES = ['@shopify/flash-list', 'qr/'];

const [packagePattern, ...otherPatterns] = expoPreset.transformIgnorePatterns;

module.exports = {
  // The first render of a file includes compiling React Native.
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'app',
      preset: 'jest-expo',
      roots: ['<rootDir>/__tests__', '<rootDir>/src'],
      testMatch: ['**/*.test.{ts,tsx}'],
      testPathIgnorePatterns: ['/__tests__/integration/'],
      setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.ts'],
      transformIgnorePatterns: [
        packagePattern.replace(
          '(?!(',
          `(?!(${UNTRANSPILED_PACKAGES.join('|')}|`,
        ),
        ...otherPatterns,
      ],
    },
    {
      displayName: 'integration',
      roots: ['<rootDir>/__tests__/integration', '<rootDir>/src'],
      testMatch: ['**/*.test.ts'],
      transformIgnorePatterns: [
        `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      ],
      globalSetup: '<rootDir>/__tests__/integration/support/globalSetup.ts',
      globalTeardown:
        '<rootDir>/__tests__/integration/support/globalTeardown.ts',
    },
  ],
};
