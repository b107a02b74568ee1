const { createUnitProject } = require('../support/jestProjects');

module.exports = {
  ...createUnitProject('release', ['<rootDir>/test/release/*.test.ts']),
  testTimeout: 20 * 60_000,
};
