const {paths} = require('./tsconfig.json').compilerOptions;

const moduleNameMapper = Object.fromEntries(
  Object.entries(paths).map(([name, [target]]) => [
    `^${name.replace('*', '(.*)')}$`,
    target.replace('./', '<rootDir>/').replace('*', '$1'),
  ]),
);

const nodeProject = {
  testEnvironment: 'node',
  moduleNameMapper,
  modulePathIgnorePatterns: ['<rootDir>/build/', '<rootDir>/functions/lib/'],
  transform: {'\\.tsx?$': ['@swc/jest', {jsc: {target: 'es2022'}}]},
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
      testMatch: [
        '<rootDir>/test/{server,rules,partners,simulation}/**/*.test.ts',
      ],
    },
  ],
};
