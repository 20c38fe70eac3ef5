const runtimeVersion = require('@babel/runtime/package.json').version;

const {paths} = require('./tsconfig.json').compilerOptions;

const alias = Object.fromEntries(
  Object.entries(paths).map(([name, [target]]) => [
    name.replace('/*', ''),
    target.replace('/*', ''),
  ]),
);

module.exports = {
  presets: [
    // Without the version, Babel copies its newer helpers into every file that uses them.
    ['module:@react-native/babel-preset', {enableBabelRuntime: runtimeVersion}],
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
