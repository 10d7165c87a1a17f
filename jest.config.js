const expoPreset = require('jest-expo/jest-preset');

// The phone is in another time zone than every test branch.
process.env.TZ = 'Europe/Berlin';

const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@contract/(.*)$': '<rootDir>/contract/$1',
};

const nodeProject = { testEnvironment: 'node', moduleNameMapper };

const phoneProject = {
  preset: 'jest-expo',
  moduleNameMapper,
  resolver: 'react-native-worklets/jest/resolver',
  transform: { '\\.mjs$': expoPreset.transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', '(?!(firebase|@firebase|@notifee|@shopify/flash-list|'),
  ),
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup/libraryMocks.ts'],
};

module.exports = {
  testTimeout: 60_000,
  // The emulator tests mostly wait, so three workers pay off on two cores too.
  maxWorkers: 3,
  projects: [
    {
      ...nodeProject,
      displayName: 'unit',
      testMatch: ['<rootDir>/{contract,dev,functions/src,scripts,src,test/fakes}/**/*.test.ts'],
      testPathIgnorePatterns: ['/src/services/native/'],
    },
    {
      ...phoneProject,
      displayName: 'screens',
      testMatch: ['<rootDir>/{src/components,test/screens}/**/*.test.tsx'],
    },
    ...['ios', 'android'].map((platform) => ({
      ...phoneProject,
      displayName: platform,
      preset: `jest-expo/${platform}`,
      testMatch: ['<rootDir>/{src/services/native,test/native}/**/*.test.{ts,tsx}'],
    })),
    { ...nodeProject, displayName: 'backend', testMatch: ['<rootDir>/test/backend/**/*.test.ts'] },
    {
      ...phoneProject,
      displayName: 'acceptance',
      testEnvironment: '<rootDir>/test/setup/acceptanceEnvironment.js',
      setupFilesAfterEnv: [
        ...phoneProject.setupFilesAfterEnv,
        '<rootDir>/test/setup/realNetwork.ts',
      ],
      testMatch: ['<rootDir>/test/acceptance/**/*.test.tsx'],
    },
    { ...nodeProject, displayName: 'e2e', testMatch: ['<rootDir>/test/e2e/**/*.test.ts'] },
  ],
};
