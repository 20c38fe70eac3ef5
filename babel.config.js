const runtimeVersion = require('@babel/runtime/package.json').version;

const {paths} = require('./tsconfig.json').compilerOptions;

const alias = Object.fromEntries(
  Object.entries(paths).map(([name, [target]]) => [
    name.replace('/*', ''),
    target.replace('/*', ''),
  ]),
);

module.exports = {
  // Sets `__esModule` by assignment, which saves a `defineProperty` call in every module.
  // The flag is then enumerable, so do not spread an `import * as` namespace.
  assumptions: {enumerableModuleMeta: true},
  presets: [
    [
      'module:@react-native/babel-preset',
      {
        // Without the version, Babel copies its newer helpers into every file that uses them.
        enableBabelRuntime: runtimeVersion,
        // Keeps `class` syntax, which Hermes V1 runs natively. The default from React Native 0.87.
        unstable_transformProfile: 'hermes-stable',
      },
    ],
    'nativewind/babel',
  ],
  plugins: [
    // zod uses `export * as`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    ['module-resolver', {alias}],
    // The worklets plugin must be last.
    'react-native-worklets/plugin',
  ],
};
