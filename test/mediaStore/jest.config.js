const { createUnitProject } = require('../support/jestProjects');

module.exports = {
  ...createUnitProject('media-store', ['<rootDir>/test/mediaStore/*.test.ts']),
  testTimeout: 60_000,
};
