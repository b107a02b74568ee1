const path = require('node:path');

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

// Keeps Node's fetch: Expo's own needs a native module.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
// Cairo changes its clocks at midnight, which exposes date errors that UTC hides.
process.env.TZ = 'Africa/Cairo';

const ESM_ONLY_PACKAGES = [
  '@formatjs',
  'encoding-sniffer',
  '@exodus',
  'entities',
  'feedsmith',
  'get-port',
];
const REACT_NATIVE_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'firebase/',
  '@firebase',
  '@shopify/flash-list',
];

const SHARED_OPTIONS = {
  rootDir: ROOT_DIRECTORY,
  modulePathIgnorePatterns: ['<rootDir>/dev/build/', '<rootDir>/functions/build/'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
};

function ignoreAllExcept(packageNames) {
  return [
    `/node_modules/(?!${packageNames.join('|')})`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ];
}

/** Tests of pure code. They need no emulator. */
function createUnitProject(displayName, testMatch) {
  return {
    ...SHARED_OPTIONS,
    displayName,
    testMatch,
    transform: {
      '\\.m?[jt]sx?$': [
        'babel-jest',
        { caller: { name: 'metro', platform: 'web', isServer: true } },
      ],
    },
    transformIgnorePatterns: ignoreAllExcept(ESM_ONLY_PACKAGES),
    setupFiles: ['<rootDir>/test/support/setup/propertyTests.ts'],
  };
}

/** Tests of rules, functions and scripts against the emulators. */
function createServerProject(displayName, testMatch) {
  return {
    ...createUnitProject(displayName, testMatch),
    setupFilesAfterEnv: ['<rootDir>/test/support/setup/backend.ts'],
  };
}

/** Tests of the real screens against the emulators. Only native modules are faked. */
function createScreenProject(platform, testMatch) {
  return {
    ...SHARED_OPTIONS,
    preset: `jest-expo/${platform}`,
    displayName: platform,
    // The Admin SDK, which seeds the emulators, needs the Node builds of these packages.
    moduleNameMapper: {
      ...SHARED_OPTIONS.moduleNameMapper,
      '^uuid$': require.resolve('uuid'),
      '^jose$': require.resolve('jose'),
    },
    testMatch,
    transform: { '\\.mjs$': ['babel-jest', { caller: { name: 'metro', platform } }] },
    transformIgnorePatterns: ignoreAllExcept([...ESM_ONLY_PACKAGES, ...REACT_NATIVE_PACKAGES]),
    setupFiles: ['<rootDir>/test/support/setup/nativeModules.ts'],
    setupFilesAfterEnv: [
      '<rootDir>/test/support/setup/backend.ts',
      '<rootDir>/test/support/setup/screens.ts',
    ],
  };
}

module.exports = { createUnitProject, createServerProject, createScreenProject };
