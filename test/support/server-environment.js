const {types} = require('node:util');

const NodeEnvironment = require('./node-environment.cjs');

const SHARED_STACK_TRACE_LIMIT = 1;
const TEST_STACK_TRACE_LIMIT = 12;

// The shared modules check arguments with `instanceof`, and each test file has its own built-in classes.
Object.defineProperty(Date, Symbol.hasInstance, {value: types.isDate});
Object.defineProperty(Promise, Symbol.hasInstance, {value: types.isPromise});

/** Jest's Node environment, with access to modules that the worker loads once for all its test files. */
module.exports = class ServerEnvironment extends NodeEnvironment {
  async setup() {
    await super.setup();
    this.global.requireInWorker = require;
    // Jest raises both limits to 100, and the Firestore SDKs format a stack trace for each request.
    Error.stackTraceLimit = SHARED_STACK_TRACE_LIMIT;
    this.global.Error.stackTraceLimit = TEST_STACK_TRACE_LIMIT;
  }
};
