import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';

const HERMES_LACKS = 'Hermes, the phones’ engine, lacks this.';
const ITERATOR_HELPERS = 'map|filter|find|some|every|reduce|forEach|flatMap|take|drop|toArray';

// Imports run one way: a folder may not import from those listed against it.
const zonesOf = (root, forbidden) =>
  Object.entries(forbidden).map(([folder, others]) => ({
    target: `${root}/${folder}`,
    from: others.split(' ').map((other) => `${root}/${other}`),
  }));

const zones = [
  ...zonesOf('client/src', {
    screens: 'navigation services database',
    components: 'navigation screens services database',
    hooks: 'navigation screens components services database',
    store: 'navigation screens components hooks',
    services: 'navigation screens components hooks store database',
    database: 'navigation screens components hooks store services',
    utils: 'navigation screens components hooks store services database',
  }),
  ...zonesOf('backend', { handler: 'controller', repository: 'controller handler' }),
  ...zonesOf('.', { kitchen: 'client backend', backend: 'client', 'client/src': 'backend' }),
];

export default [
  { ignores: ['client/dist*', 'client/.expo', '.cache', 'client/test/fixtures', '**/*.json'] },
  ...expo,
  {
    rules: {
      'import/named': 'error',
      'import/no-named-as-default-member': 'off',
      'import/no-restricted-paths': ['error', { zones }],
      'no-undef': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: [
      '*.js',
      '{backend,bench,e2e,scripts}/**',
      'kitchen/{scripts,test}/**',
      'client/{*.config.js,test/**}',
    ],
    languageOptions: { globals: globals.node },
  },
  { files: ['client/test/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['client/{App.js,src/**}', 'kitchen/**'],
    ignores: ['kitchen/{scripts,test}/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_LACKS },
        { property: 'groupBy', message: HERMES_LACKS },
        { object: 'Array', property: 'fromAsync', message: HERMES_LACKS },
        ...['PluralRules', 'ListFormat', 'RelativeTimeFormat', 'Segmenter'].map((property) => ({
          object: 'Intl',
          property,
          message: HERMES_LACKS,
        })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: `MemberExpression[property.name=/^(${ITERATOR_HELPERS})$/] > CallExpression.object[callee.property.name=/^(keys|values|entries|matchAll)$/]:not([callee.object.name='Object'])`,
          message: HERMES_LACKS,
        },
      ],
    },
  },
];
