const {paths} = require('./tsconfig.json').compilerOptions;

const moduleNameMapper = Object.fromEntries(
  Object.entries(paths).map(([name, [target]]) => [
    `^${name.replace('*', '(.*)')}$`,
    target.replace('./', '<rootDir>/').replace('*', '$1'),
  ]),
);

/** The PDF libraries' packages that have no CommonJS build, so Jest must transform them. */
const ES_MODULE_PACKAGES = [
  '@noble/ciphers',
  '@noble/hashes',
  'any-ascii',
  'brotli',
  'dfa',
  'fontkit',
  'linebreak',
  'unicode-properties',
  'unicode-trie',
];

const nodeProject = {
  testEnvironment: 'node',
  moduleNameMapper,
  modulePathIgnorePatterns: ['<rootDir>/build/', '<rootDir>/functions/lib/'],
  transform: {'\\.(js|tsx?)$': ['@swc/jest', {jsc: {target: 'es2022'}}]},
  transformIgnorePatterns: [
    `/node_modules/(?!(.*/)?(${ES_MODULE_PACKAGES.join('|')})/)`,
  ],
  setupFiles: ['<rootDir>/test/support/seed-property-tests.ts'],
};

module.exports = {
  testTimeout: 180_000,
  projects: [
    {
      ...nodeProject,
      displayName: 'unit',
      testMatch: [
        '<rootDir>/{contract,src,functions/src,dev,scripts}/**/*.test.ts',
        '<rootDir>/test/devices/**/*.test.ts',
      ],
    },
    {
      ...nodeProject,
      displayName: 'server',
      setupFilesAfterEnv: ['<rootDir>/test/support/silence-server-log.ts'],
      testMatch: [
        '<rootDir>/test/{server,rules,partners,simulation}/**/*.test.ts',
      ],
    },
  ],
};
