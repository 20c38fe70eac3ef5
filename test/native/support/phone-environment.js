const {execFileSync} = require('node:child_process');

const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

let androidCss;

/** Compiles `global.css` once for all of this worker's test files. */
function getAndroidCss() {
  androidCss ??= execFileSync(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli.js'), '--input', 'global.css'],
    {
      env: {...process.env, NATIVEWIND_OS: 'android'},
      encoding: 'utf8',
      stdio: 'pipe',
    },
  );
  return androidCss;
}

/**
 * Cancels the app's timers when its test file ends, as the end of its process would.
 * Otherwise one that throws in the torn-down environment fails whichever file runs next.
 */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  #timers = [];

  async setup() {
    await super.setup();
    this.global.getAndroidCss = getAndroidCss;
    for (const startTimer of [setTimeout, setInterval]) {
      this.global[startTimer.name] = (...parameters) => {
        const timer = startTimer(...parameters);
        this.#timers.push(timer);
        return timer;
      };
    }
  }

  async teardown() {
    for (const timer of this.#timers) clearTimeout(timer);
    await super.teardown();
  }
};
