const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/**
 * Cancels the app's timers when its test file ends, as the end of its process would.
 * Otherwise one that throws in the torn-down environment fails whichever file runs next.
 */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  #timers = [];

  async setup() {
    await super.setup();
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
