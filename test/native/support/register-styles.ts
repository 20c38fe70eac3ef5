/** Stands for `global.css`: compiles it for Android and loads it into NativeWind, as Metro does. */
import {execFileSync} from 'node:child_process';
import {registerCSS, setupAllComponents} from 'react-native-css-interop/test';

const css = execFileSync(
  process.execPath,
  [require.resolve('tailwindcss/lib/cli.js'), '--input', 'global.css'],
  {
    env: {...process.env, NATIVEWIND_OS: 'android'},
    encoding: 'utf8',
    stdio: 'pipe',
  },
);

setupAllComponents();

// NativeWind's test entry clears the registered styles before each test.
beforeEach(() => registerCSS(css, {inlineRem: 16}));
