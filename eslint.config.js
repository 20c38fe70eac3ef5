const js = require('@eslint/js');
const boundaries = require('eslint-plugin-boundaries');
const reactHooks = require('eslint-plugin-react-hooks');
const globals = require('globals');
const typescript = require('typescript-eslint');

/** Each layer may import its own row and every row below it. */
const APP_LAYERS = [
  ['navigation', 'startup'],
  ['features'],
  ['shared'],
  ['components', 'providers'],
  ['store', 'api', 'services'],
  ['i18n', 'config', 'theme', 'utils'],
];
const SERVER_LAYERS = [
  ['features'],
  ['money', 'access', 'documents'],
  ['db', 'partners'],
];

const DEVICE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@mhpdev/react-native-speech',
  '@react-native-async-storage/*',
  '@react-native-community/*',
  'react-native-ble-plx',
  'react-native-capture-protection',
  'react-native-config',
  'react-native-device-info',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-linear-gradient',
  'react-native-localize',
  'react-native-share',
  'react-native-view-shot',
  'react-native-webview',
];

const RESTRICTED = {
  tooling: {
    regex: '^(@|(\\.\\.?/)+)(dev|test|bench)/',
    message: 'Shipped code must not import dev/, test/ or bench/.',
  },
  firebase: {
    group: ['firebase/*'],
    message: 'Only api/ and data/ import firebase.',
  },
  devices: {
    group: DEVICE_LIBRARIES,
    message: 'Only services/ imports a device library.',
  },
  icons: {
    regex: '^lucide-react-native(/icons)?$',
    allowTypeImports: true,
    message: 'Import each icon by its own path; Metro does not tree-shake.',
  },
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: ['**/*.test.*'],
    rules: {'no-restricted-imports': ['error', {patterns}]},
  };
}

function listElements(prefix, root, layers) {
  return layers.flat().map(name => ({
    type: `${prefix}-${name}`,
    pattern: name === 'features' ? `${root}/features/*` : `${root}/${name}`,
    partialMatch: false,
  }));
}

function listPolicies(prefix, layers) {
  return layers.flatMap((row, rowIndex) =>
    row.map(name => {
      const firstAllowedRow = name === 'features' ? rowIndex + 1 : rowIndex;
      const types = layers
        .slice(firstAllowedRow)
        .flat()
        .map(target => `${prefix}-${target}`);
      return {
        from: {element: {type: `${prefix}-${name}`}},
        allow: {to: {element: {types: {anyOf: [...types, 'contract']}}}},
      };
    }),
  );
}

module.exports = typescript.config(
  {ignores: ['android/', 'ios/', 'build/', 'functions/lib/']},
  js.configs.recommended,
  typescript.configs.strict,
  {
    plugins: {'react-hooks': reactHooks},
    rules: {
      eqeqeq: 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        {ignoreRestSiblings: true, argsIgnorePattern: '^_'},
      ],
    },
  },
  {
    files: ['**/*.{js,cjs}'],
    languageOptions: {globals: globals.node},
    rules: {'@typescript-eslint/no-require-imports': 'off'},
  },
  {
    files: ['{src,contract,functions/src}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    plugins: {boundaries},
    settings: {
      'import/resolver': {typescript: true},
      'boundaries/elements': [
        {type: 'contract', pattern: 'contract', partialMatch: false},
        ...listElements('server', 'functions/src', SERVER_LAYERS),
        ...listElements('app', 'src', APP_LAYERS),
      ],
    },
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', 'window', 'document', '__DEV__'],
      'boundaries/dependencies': [
        'error',
        {
          default: 'disallow',
          policies: [
            ...listPolicies('app', APP_LAYERS),
            ...listPolicies('server', SERVER_LAYERS),
          ],
        },
      ],
    },
  },
  {
    // Metro loads a module at its first use, so a top-level call runs at no defined time.
    files: ['App.tsx', 'src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Program > ExpressionStatement',
          message:
            'Run this from src/startup/start-app.ts, not at module load.',
        },
        {
          selector: 'ImportNamespaceSpecifier',
          message:
            'Use named imports: in the phone builds a namespace has an enumerable `__esModule` key.',
        },
      ],
    },
  },
  restrictImports(
    ['App.tsx', '{src,contract,functions/src}/**'],
    Object.values(RESTRICTED),
  ),
  restrictImports(
    ['src/api/**', 'src/**/data/**'],
    [RESTRICTED.tooling, RESTRICTED.devices],
  ),
  restrictImports(
    ['index.js', 'src/services/**'],
    [RESTRICTED.tooling, RESTRICTED.firebase, RESTRICTED.icons],
  ),
  restrictImports(
    ['functions/src/{features,access,documents}/**'],
    [
      RESTRICTED.tooling,
      {
        regex: 'db/money\\.collections$',
        message: 'Only money/ writes wallets, the ledger and daily totals.',
      },
    ],
  ),
);
