const common = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/(dist|.cache|assets/generated)/'],
};

const screensOn = (platform) => ({
  ...common,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['**/*.test.tsx'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFilesAfterEnv: ['<rootDir>/test/setup/screens.ts'],
});

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '2GB',
  projects: [
    {
      ...common,
      displayName: 'logic',
      testMatch: ['**/*.test.ts'],
      testEnvironment: '<rootDir>/test/setup/timeZoneEnvironment.js',
      transformIgnorePatterns: ['/node_modules/(?!expo/virtual)'],
    },
    screensOn('ios'),
    screensOn('android'),
  ],
};
