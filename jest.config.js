const {paths} = require('./tsconfig.json').compilerOptions;

const moduleNameMapper = Object.fromEntries(
  Object.entries(paths).map(([name, [target]]) => [
    `^${name.replace('*', '(.*)')}$`,
    target.replace('./', '<rootDir>/').replace('*', '$1'),
  ]),
);

/** The packages that have no CommonJS build, so Jest must transform them. */
const ES_MODULE_PACKAGES = [
  '@noble/ciphers',
  '@noble/hashes',
  'any-ascii',
  'brotli',
  'dfa',
  'fontkit',
  'linebreak',
  'p-map',
  'p-timeout',
  'unicode-properties',
  'unicode-trie',
];

/** Reading a global is slow in Jest's sandbox, so each module receives these as parameters. */
const sandboxInjectedGlobals = ['Array', 'Math', 'Object'];

const nodeProject = {
  testEnvironment: '<rootDir>/test/support/node-environment.cjs',
  moduleNameMapper,
  modulePathIgnorePatterns: ['<rootDir>/build/', '<rootDir>/functions/lib/'],
  transform: {'\\.(js|tsx?)$': ['@swc/jest', {jsc: {target: 'es2022'}}]},
  transformIgnorePatterns: [
    `/node_modules/(?!(.*/)?(${ES_MODULE_PACKAGES.join('|')})/)`,
  ],
  setupFiles: [
    '<rootDir>/test/support/seed-property-tests.ts',
    '<rootDir>/test/support/share-harfbuzz.ts',
  ],
};

/** Tests that run the functions' code against the emulators. */
const emulatorProject = {
  ...nodeProject,
  testEnvironment: '<rootDir>/test/support/server-environment.js',
  setupFilesAfterEnv: [
    '<rootDir>/test/support/share-libraries.ts',
    '<rootDir>/test/support/silence-server-log.ts',
  ],
};

/** Packages that publish ES modules, JSX, Flow or TypeScript. */
const NATIVE_PACKAGES = [
  '[^/]*react-native[^/]*',
  '@?firebase',
  '@dr.pogodin',
  '@gorhom',
  '@mhpdev',
  '@react-navigation',
  '@shopify/flash-list',
  'gifted-charts-core',
  'standard-navigation',
  'uuid',
].join('|');

/** Compiles Flow and JSX as the Babel config does, in a fraction of the time. */
const LIBRARY_TRANSFORMER = [
  '@swc/jest',
  {
    jsc: {
      target: 'es2022',
      parser: {syntax: 'flow', jsx: true, enums: true, components: true},
      transform: {
        react: {runtime: 'automatic', importSource: 'react-native-css-interop'},
        useDefineForClassFields: false,
      },
    },
  },
];

/** The Android app under React Native's preset. Its source goes through the real Babel config. */
const nativeProject = {
  displayName: 'native',
  preset: '@react-native/jest-preset',
  haste: {defaultPlatform: 'android', platforms: ['android', 'ios', 'native']},
  sandboxInjectedGlobals,
  resolver: 'react-native-reanimated/jest/resolver',
  testEnvironment: '<rootDir>/test/native/support/phone-environment.js',
  testMatch: ['<rootDir>/test/native/**/*.test.{ts,tsx}'],
  modulePathIgnorePatterns: nodeProject.modulePathIgnorePatterns,
  moduleNameMapper: {
    '/global\\.css$': '<rootDir>/test/native/support/register-styles.ts',
    // Metro uses the source too. Worklets in the CommonJS build capture whole modules.
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
    '^firebase/firestore$': '<rootDir>/test/native/support/mock-firestore.ts',
  },
  transform: {
    // The sheet's animated styles need the worklets plugin.
    '/node_modules/@gorhom/bottom-sheet/': 'babel-jest',
    // It declares a variable named `module`, which only Babel renames.
    '/node_modules/react-native-get-random-values/': 'babel-jest',
    '/node_modules/.*\\.m?js$': LIBRARY_TRANSFORMER,
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(${NATIVE_PACKAGES})/)`,
    '/react-native-css-interop/dist/css-to-rn/',
  ],
  setupFiles: [
    '@testing-library/react-native/dont-cleanup-after-each',
    '<rootDir>/test/native/support/mock-native-modules.ts',
    '<rootDir>/test/native/support/reduce-render-cost.ts',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/native/support/fail-on-console.ts'],
};

module.exports = {
  testTimeout: 180_000,
  projects: [
    {
      ...nodeProject,
      displayName: 'unit',
      sandboxInjectedGlobals,
      testMatch: [
        '<rootDir>/{contract,src,functions/src,dev,scripts}/**/*.test.ts',
        '<rootDir>/test/devices/**/*.test.ts',
      ],
    },
    {
      ...emulatorProject,
      displayName: 'server',
      testMatch: [
        '<rootDir>/test/{server,rules,partners,simulation}/**/*.test.ts',
      ],
    },
    nativeProject,
    {
      ...emulatorProject,
      displayName: 'release',
      testMatch: ['<rootDir>/test/release/*.test.ts'],
    },
  ],
};
