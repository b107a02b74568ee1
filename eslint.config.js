const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// Each directory may import itself and the directories listed beside it.
const ALLOWED_IMPORTS = {
  app: ['components', 'hooks', 'contexts', 'lib', 'constants', 'domain'],
  components: ['hooks', 'contexts', 'lib', 'constants', 'domain'],
  hooks: ['contexts', 'lib', 'constants', 'domain'],
  contexts: ['lib', 'constants', 'domain'],
  lib: ['constants', 'domain'],
  constants: ['domain'],
  domain: [],
  scripts: ['functions', 'domain'],
  functions: ['domain'],
};
const TOOLING_DIRECTORIES = ['dev', 'test', 'benchmarks'];
const ALL_DIRECTORIES = [...Object.keys(ALLOWED_IMPORTS), ...TOOLING_DIRECTORIES];

const importZones = [
  ...Object.entries(ALLOWED_IMPORTS).map(([target, allowed]) => ({
    target,
    from: ALL_DIRECTORIES.filter((name) => name !== target && !allowed.includes(name)),
  })),
  { target: ['index.ts', 'AppRoot.tsx'], from: TOOLING_DIRECTORIES },
];

const ITERATOR_HELPER_CALL =
  'CallExpression[callee.property.name=/^(map|filter|find|some|every|reduce|flatMap|forEach|take|drop|toArray)$/]' +
  '[callee.object.callee.property.name=/^(keys|values|entries)$/][callee.object.arguments.length=0]';

module.exports = defineConfig([
  { ignores: ['**/build/', '**/.expo/', 'dist/', 'android/', 'ios/', 'dev/media/files/'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      // These rules parse every dependency to check what tsc already checks.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/__tests__/**'], rules: { 'import/no-restricted-paths': 'off' } },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['{app,components,hooks,contexts,lib,constants,domain}/**', 'index.ts', 'AppRoot.tsx'],
    ignores: ['**/__tests__/**', '**/*.json'],
    rules: {
      'no-restricted-globals': ['error', { name: '__DEV__', message: 'Pass it in Services.' }],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes has no toSorted. Use [...items].sort().' },
        { object: 'Object', property: 'groupBy', message: 'Hermes has no Object.groupBy.' },
        { object: 'Map', property: 'groupBy', message: 'Hermes has no Map.groupBy.' },
        { object: 'Intl', property: 'RelativeTimeFormat', message: 'Use date-fns on Hermes.' },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: ITERATOR_HELPER_CALL, message: 'Hermes has no iterator helpers.' },
        {
          selector: 'Property[key.name=/^(margin|padding|border)(Left|Right)/]',
          message: 'Use Start and End properties, which mirror in Arabic.',
        },
      ],
      'no-restricted-imports': [
        'error',
        {
          name: 'date-fns',
          allowTypeImports: true,
          message: 'Import by path, such as date-fns/format.',
        },
        { name: 'date-fns/locale', message: 'Import by path, such as date-fns/locale/ar.' },
        { name: '@expo/vector-icons', message: 'Use Icon from components/ui.' },
      ],
    },
  },
]);
