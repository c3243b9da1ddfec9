const {availableParallelism} = require('node:os');

const TRANSFORMED_PACKAGES = [
  '@bam.tech',
  '@date-fns',
  '@dr.pogodin',
  '@react-native',
  '@react-navigation',
  '@shopify',
  'mobx',
  'react-native',
  'uuid',
];

const sharedConfig = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  setupFiles: ['<rootDir>/dev/testing/setup.js'],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setupAfterEnvironment.js'],
  transformIgnorePatterns: [
    `node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
  ],
};

const PLATFORM_TEST_PATTERNS = [
  '<rootDir>/src/*.test.js',
  '<rootDir>/src/(components|navigation|screens|services/device)/**/*.test.js',
];

module.exports = {
  // Jest's default leaves a two-core machine with one worker.
  maxWorkers: Math.max(2, availableParallelism() - 1),
  // The first test of a file also pays for transforming the app.
  testTimeout: 120_000,
  projects: [
    {...sharedConfig, displayName: 'ios'},
    {
      ...sharedConfig,
      displayName: 'android',
      haste: {defaultPlatform: 'android', platforms: ['android', 'native']},
      testMatch: PLATFORM_TEST_PATTERNS,
    },
  ],
};
