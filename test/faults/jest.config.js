const { projects } = require('../../jest.config');

const { transform } = projects.find(
  project => project.displayName === 'server',
);

module.exports = {
  rootDir: '../..',
  testMatch: ['<rootDir>/test/faults/*.test.ts'],
  globalSetup: '<rootDir>/test/faults/support/setUpRun.ts',
  transform,
  // The scenarios share one database name, so they run in sequence.
  maxWorkers: 1,
  // Above SCENARIO_TIMEOUT_MS, so that a scenario stops its own work first.
  testTimeout: 500_000,
  verbose: true,
};
