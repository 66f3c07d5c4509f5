const expoPreset = require('jest-expo/jest-preset');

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
  transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', '(?!(@gorhom|make-plural|'),
  ),
  moduleNameMapper: {
    ...common.moduleNameMapper,
    // These two hold worklets, which have to go through Babel from their source, as under Metro.
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    '^(react-native-gesture-handler|@gorhom/bottom-sheet)$': '$1/src',
  },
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
      transformIgnorePatterns: ['/node_modules/(?!expo/virtual|make-plural)'],
    },
    screensOn('ios'),
    screensOn('android'),
  ],
};
