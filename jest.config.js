const {
  createScreenProject,
  createServerProject,
  createUnitProject,
} = require('./test/support/jestProjects');

const ACCEPTANCE_TESTS = '<rootDir>/test/acceptance/*.test.ts?(x)';

module.exports = {
  projects: [
    createUnitProject('unit', ['<rootDir>/**/__tests__/*.test.ts']),
    createServerProject('server', ['<rootDir>/test/{rules,functions}/**/*.test.ts']),
    createScreenProject('android', [ACCEPTANCE_TESTS, '<rootDir>/test/flows/**/*.test.ts?(x)']),
    createScreenProject('ios', [ACCEPTANCE_TESTS]),
  ],
  testTimeout: 90_000,
  // Firestore leaves 45-second timers after terminate().
  forceExit: true,
};
