import js from '@eslint/js';
import importPlugin from 'eslint-plugin-import';
import jest from 'eslint-plugin-jest';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const TEST_FILES = ['**/*.test.{js,jsx}', 'test/**/*.{js,jsx,cjs}'];

const toSourcePaths = names => names.map(name => `./src/${name}`);
const INTERFACE = toSourcePaths([
  'routes',
  'screens',
  'modals',
  'components',
  'context',
  'hooks',
  'theme',
]);
const SERVICES = toSourcePaths([
  'casting',
  'browser',
  'media',
  'playlists',
  'settings',
]);
const INFRASTRUCTURE = toSourcePaths(['receivers', 'server', 'storage']);
const LEAVES = toSourcePaths(['formats', 'utils']);

const LAYER_ZONES = [
  {target: ['./src', './App.jsx', './index.js'], from: ['./dev', './test']},
  {
    target: [
      ...INTERFACE,
      ...SERVICES,
      ...INFRASTRUCTURE,
      ...LEAVES,
      './src/createServices.js',
      './App.jsx',
    ],
    from: './src/platform',
  },
  {target: [...SERVICES, ...INFRASTRUCTURE, ...LEAVES], from: INTERFACE},
  {target: [...INFRASTRUCTURE, ...LEAVES], from: SERVICES},
  {target: LEAVES, from: INFRASTRUCTURE},
];

const HERMES_GLOBALS = Object.fromEntries(
  [
    'AbortController',
    'TextEncoder',
    'URL',
    'URLSearchParams',
    'atob',
    'btoa',
    'clearInterval',
    'clearTimeout',
    'queueMicrotask',
    'require',
    'setInterval',
    'setTimeout',
    'structuredClone',
  ].map(name => [name, 'readonly']),
);

const MISSING_ON_HERMES = [
  {property: 'toSorted'},
  {object: 'Object', property: 'groupBy'},
  {object: 'Map', property: 'groupBy'},
  {object: 'Array', property: 'fromAsync'},
].map(restriction => ({...restriction, message: 'Hermes lacks it.'}));

export default [
  {ignores: ['android/', 'ios/', 'build/', 'screenshots/', '**/generated/']},
  js.configs.recommended,
  {
    files: ['**/*.{js,jsx,cjs}'],
    plugins: {import: importPlugin},
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'prefer-const': 'error',
      'no-unused-vars': ['error', {ignoreRestSiblings: true}],
      'import/no-duplicates': 'error',
    },
  },
  {
    files: ['**/*.jsx', 'src/hooks/**', 'src/context/**', '**/use*.js'],
    plugins: {react, 'react-hooks': reactHooks},
    languageOptions: {parserOptions: {ecmaFeatures: {jsx: true}}},
    settings: {react: {version: 'detect'}},
    rules: {
      'react/jsx-key': 'error',
      'react/jsx-no-undef': 'error',
      'react/jsx-uses-vars': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  {
    // The global `fetch` is not declared: the app calls `platform.fetch`.
    files: ['src/**/*.{js,jsx}', 'modules/**/*.js', 'App.jsx', 'index.js'],
    ignores: TEST_FILES,
    languageOptions: {globals: HERMES_GLOBALS},
    rules: {
      'import/no-restricted-paths': ['error', {zones: LAYER_ZONES}],
      'no-restricted-properties': ['error', ...MISSING_ON_HERMES],
    },
  },
  {
    files: [...SERVICES, ...INFRASTRUCTURE, ...LEAVES].map(
      path => `${path.slice(2)}/**/*.js`,
    ),
    rules: {
      'no-restricted-imports': [
        'error',
        {patterns: ['react', 'react-native*', '@react-native*', 'expo*']},
      ],
    },
  },
  {
    files: ['src/browser/injected/**'],
    languageOptions: {globals: globals.browser},
  },
  {
    files: ['{dev,bench,scripts}/**', '*.config.{js,cjs}', ...TEST_FILES],
    languageOptions: {globals: {...globals.node, ...globals.browser}},
  },
  {
    files: TEST_FILES,
    plugins: {jest},
    languageOptions: {globals: globals.jest},
    rules: {
      'jest/expect-expect': [
        'error',
        {assertFunctionNames: ['expect*', 'fc.assert']},
      ],
      'jest/no-disabled-tests': 'error',
      'jest/no-focused-tests': 'error',
      'jest/no-identical-title': 'error',
      'jest/valid-expect': 'error',
    },
  },
];
