const {TestEnvironment} = require('jest-environment-node');

/**
 * Jest's Node environment with HarfBuzz, whose top-level await Jest cannot load.
 * Jest does not transform a `.cjs` file, so this `import()` is Node's own.
 */
module.exports = class NodeEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.workerHarfBuzz = await import('harfbuzzjs');
  }
};
