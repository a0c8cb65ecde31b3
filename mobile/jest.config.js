const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const esModules = ['color', 'uuid', 'immer', 'react-redux', '@reduxjs', '@shopify/flash-list'];
const [libraries, ...others] = transformIgnorePatterns;

module.exports = {
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    rootDir: __dirname,
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    transformIgnorePatterns: [libraries.replace('(?!(', `(?!(${esModules.join('|')}|`), ...others],
  })),
  // A file's first test pays for compiling React Native.
  testTimeout: 60_000,
};
