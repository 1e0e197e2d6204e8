const { availableParallelism } = require('node:os');

/** A worker's pool holds up to 10 of PostgreSQL's default 100 connections. */
const MAX_WORKER_COUNT = 6;

const APP_PACKAGES_TO_TRANSFORM = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@gorhom',
  '@notifee',
  '@reduxjs',
  'react-redux',
  'immer',
  'uuid',
];

/** The server's ESM-only packages, and theirs. */
const SERVER_PACKAGES_TO_TRANSFORM = [
  'double-metaphone',
  'music-metadata',
  '@borewit',
  '@tokenizer',
  'content-type',
  'file-type',
  'media-typer',
  'strtok3',
  'token-types',
  'uint8array-extras',
  'win-guid',
];

function ignoreAllPackagesExcept(packagePrefixes) {
  return [`node_modules/(?!(${packagePrefixes.join('|')}))`];
}

module.exports = {
  testTimeout: 60000,
  maxWorkers: Math.min(
    Math.max(availableParallelism() - 1, 1),
    MAX_WORKER_COUNT,
  ),
  projects: [
    {
      displayName: 'app',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-worklets/jest/resolver',
      testMatch: ['<rootDir>/test/app/**/*.test.{ts,tsx}'],
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/app/support/setUpAppLibraries.ts'],
      transformIgnorePatterns: ignoreAllPackagesExcept(
        APP_PACKAGES_TO_TRANSFORM,
      ),
      // Metro resolves these two to their sources as well.
      moduleNameMapper: {
        '^react-native-gesture-handler/ReanimatedSwipeable$':
          'react-native-gesture-handler/src/components/ReanimatedSwipeable',
        '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
      },
    },
    {
      displayName: 'server',
      testEnvironment: 'node',
      testEnvironmentOptions: {
        customExportConditions: ['node', 'node-addons', 'module-sync'],
      },
      testMatch: ['<rootDir>/test/{common,dev,scripts,server}/**/*.test.ts'],
      globalSetup: '<rootDir>/test/server/support/createTemplateDatabase.ts',
      globalTeardown: '<rootDir>/test/server/support/dropTemplateDatabase.ts',
      transform: {
        '\\.(m?js|ts)$': [
          'babel-jest',
          {
            configFile: false,
            presets: [
              ['@babel/preset-env', { targets: { node: 'current' } }],
              '@babel/preset-typescript',
            ],
          },
        ],
      },
      transformIgnorePatterns: ignoreAllPackagesExcept(
        SERVER_PACKAGES_TO_TRANSFORM,
      ),
    },
  ],
};
