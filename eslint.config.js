import { readdirSync } from 'node:fs';
import js from '@eslint/js';
import importPlugin from 'eslint-plugin-import';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

// Each layer may import only from the layers after it.
const SERVER_LAYERS = [
  ['commands'],
  ['demo'],
  ['api', 'workers'],
  ['services'],
  ['channels', 'sources', 'db'],
  ['core'],
];
// Each subject in server/services/ may import only from those before it.
const SUBJECTS = [
  'scope',
  'search',
  'deploys',
  'rota',
  'delivery',
  'paging',
  'alerts',
  'items',
  'merging',
  'comments',
  'releases',
  'metrics',
  'health',
  'monitors',
  'sourceMaps',
  'ingest',
  'insights',
  'ai',
  'projects',
  'workspaces',
  'accounts',
  'access',
  'privacy',
  'operations',
];
const APP_LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['services'],
  ['config', 'theme', 'utils'],
];

const oneWay = (root, layers) =>
  layers.slice(1).map((layer, index) => ({
    target: layer.map((folder) => `${root}/${folder}`),
    from: layers.slice(0, index + 1).flatMap((above) => above.map((folder) => `${root}/${folder}`)),
    message: 'Imports run one way: see docs/architecture.md.',
  }));

const inServices = readdirSync(new URL('server/services', import.meta.url));
const isSharedFile = (name) => name.endsWith('.js');
const unordered = inServices.filter((name) => !isSharedFile(name) && !SUBJECTS.includes(name));
if (unordered.length > 0) throw new Error(`Give ${unordered} a place in SUBJECTS`);
const subjectLayers = [
  ...SUBJECTS.toReversed().map((name) => [name]),
  inServices.filter(isSharedFile),
];

const zones = [
  ...oneWay('./server/services', subjectLayers),
  ...oneWay('./server', SERVER_LAYERS),
  ...oneWay('./app/src', APP_LAYERS),
  { target: './rules', from: ['./server', './app'] },
  { target: './server', from: './app' },
  { target: './app/src', from: './server' },
];

export default [
  { ignores: ['app/dist*', 'app/android', 'app/ios', 'app/.expo', '.data'] },
  js.configs.recommended,
  {
    plugins: { import: importPlugin },
    settings: {
      'import/resolver': { node: { extensions: ['.js', '.web.js'] } },
      'import/ignore': ['node_modules'],
    },
    languageOptions: { parserOptions: { ecmaVersion: 'latest', sourceType: 'module' } },
    rules: {
      eqeqeq: 'error',
      'prefer-const': 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      // With no type checker, these are what catches a misspelt import.
      'import/named': 'error',
      'import/default': 'error',
      'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
      'import/no-duplicates': 'error',
      'import/no-restricted-paths': ['error', { zones }],
    },
  },
  { ignores: ['app/src/**', 'rules/*.js'], languageOptions: { globals: globals.node } },
  { files: ['rules/*.js'], languageOptions: { globals: globals['shared-node-browser'] } },
  {
    files: ['e2e/**', 'bench/**', 'app/public/**'],
    languageOptions: { globals: { document: 'readonly', window: 'readonly' } },
  },
  {
    files: ['app/**'],
    plugins: { react, 'react-hooks': reactHooks },
    settings: { react: { version: '19' } },
    languageOptions: {
      globals: {
        ...globals['shared-node-browser'],
        window: 'readonly',
        document: 'readonly',
        localStorage: 'readonly',
      },
      parserOptions: { ecmaFeatures: { jsx: true } },
    },
    rules: {
      'react/jsx-uses-vars': 'error',
      'react/jsx-no-undef': 'error',
      'react/jsx-key': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['app/src/**'],
    ignores: ['app/src/theme/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{6}|rgba?\\()/i]',
          message: 'Colours belong in theme/.',
        },
      ],
    },
  },
  {
    files: ['app/src/**', 'rules/*.js'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^es-toolkit(/\\w+)?$',
              message: 'Metro bundles all of it: import one function.',
            },
          ],
        },
      ],
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { property: 'toArray', allowObjects: ['Children'] },
          { object: 'Object', property: 'groupBy' },
          { object: 'Map', property: 'groupBy' },
          { object: 'Array', property: 'fromAsync' },
          { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
        ].map((use) => ({ ...use, message: 'Hermes lacks this, so a phone would crash.' })),
      ],
    },
  },
  { files: ['app/test/**'], languageOptions: { globals: globals.jest } },
];
