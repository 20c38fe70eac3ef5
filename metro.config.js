const {createHash} = require('node:crypto');
const {readFileSync} = require('node:fs');

const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {withNativeWind} = require('nativewind/metro');

const defaultConfig = getDefaultConfig(__dirname);
const {minifierConfig} = defaultConfig.transformer;

const config = mergeConfig(defaultConfig, {
  // With NativeWind's transformer, Metro's cache key covers neither config file.
  cacheVersion: createHash('sha256')
    .update(readFileSync(__filename))
    .update(readFileSync(require.resolve('./babel.config.js')))
    .digest('hex'),
  transformer: {
    minifierConfig: {
      ...minifierConfig,
      output: {
        ...minifierConfig.output,
        // Hermes reads UTF-8, in which a Devanagari character is half the size of its escape.
        ascii_only: false,
        // Terser keeps `@license` headers by default. Hermes bytecode holds no comments.
        comments: false,
      },
    },
  },
});

module.exports = withNativeWind(config, {
  input: './global.css',
  inlineRem: 16,
});
