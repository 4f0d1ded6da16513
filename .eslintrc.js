const { builtinModules } = require('node:module');

/** From the top down. A layer imports none above it. */
const LAYERS = [
  'navigation',
  'screens',
  'hooks',
  'usecases',
  'sync',
  'repositories',
];

function forbidDirectories(names, message) {
  const group = names.flatMap(name => [`./${name}/**`, `../**/${name}/**`]);
  return { group, message };
}

const NO_TEST_CODE = forbidDirectories(['test'], 'Nothing imports test/.');
const NO_DEV_CODE = forbidDirectories(['dev'], 'Only test/ imports dev/.');
const NO_APP_CODE = forbidDirectories(['src'], 'Only the app imports src/.');
const NO_SERVER_CODE = forbidDirectories(
  ['functions'],
  'Code that the server shares belongs in domain/.',
);
const NO_RECOIL = { group: ['recoil'], message: 'Use a hook of src/store/.' };
const NO_NODE = {
  group: ['node:*', ...builtinModules.map(name => `/${name}`)],
  message: 'This code runs on Hermes, which has no Node modules.',
};
const NO_FIREBASE = {
  group: ['/firebase', '/firebase-*', '/@firebase', '/@google-cloud'],
  message: 'Use Firebase through src/api/, src/repositories/ or functions/.',
};
const NO_REACT = {
  group: ['/react', '/react-*', '/@react-*'],
  message: 'domain/ is independent of React.',
};

const RELEASE_PATTERNS = [NO_DEV_CODE, NO_TEST_CODE];
const STORE_PATTERNS = [...RELEASE_PATTERNS, NO_SERVER_CODE, NO_NODE];
const APP_PATTERNS = [...STORE_PATTERNS, NO_RECOIL];

/** ESLint applies only the last matching override, so `patterns` must be complete. */
function restrictImports(files, patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

function forbidLayers(layers) {
  return forbidDirectories(
    layers,
    `Imports run one way: ${LAYERS.join(' → ')} → api and services → domain.`,
  );
}

function restrictLayer(layer, extraPatterns = []) {
  const higherLayers = LAYERS.slice(0, LAYERS.indexOf(layer));
  return restrictImports(
    [`src/${layer}/**`],
    [...APP_PATTERNS, forbidLayers(higherLayers), ...extraPatterns],
  );
}

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['/functions/lib', '/android', '/ios', '/test-results'],
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        '@typescript-eslint/ban-ts-comment': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    restrictImports(['dev/**'], [NO_TEST_CODE]),
    restrictImports(['functions/**'], [...RELEASE_PATTERNS, NO_APP_CODE]),
    restrictImports(['functions/scripts/**'], RELEASE_PATTERNS),
    restrictImports(
      ['domain/**'],
      [...APP_PATTERNS, NO_APP_CODE, NO_FIREBASE, NO_REACT],
    ),
    restrictImports(['./index.js', './App.tsx', 'src/**'], APP_PATTERNS),
    restrictImports(['src/store/**'], STORE_PATTERNS),
    restrictLayer('screens', [NO_FIREBASE]),
    restrictLayer('hooks'),
    restrictLayer('usecases'),
    restrictLayer('sync'),
    restrictLayer('repositories'),
    restrictImports(
      ['src/api/**', 'src/services/**'],
      [...APP_PATTERNS, forbidLayers(LAYERS)],
    ),
    restrictImports(
      ['src/components/**'],
      [
        ...APP_PATTERNS,
        NO_FIREBASE,
        forbidDirectories(
          [...LAYERS, 'api'],
          'Components take their data as props.',
        ),
      ],
    ),
  ],
};
