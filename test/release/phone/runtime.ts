/** Runs the release bundle in a context that offers what React Native's host and Hermes offer. */
import {readFileSync} from 'node:fs';
import vm from 'node:vm';

import {name as appName} from '../../../app.json';
import {createCoreModules} from './core-modules';
import {createLibraryModules} from './library-modules';
import {createNetworkingModules} from './networking';
import {createStorageModules} from './storage-modules';
import {createViewTree} from './view-tree';

const ERROR_LOG_LEVEL = 3;
const FRAME_MS = 16;
const ROOT_TAG = 1;
/** `__d(factory,id,dependencies);` */
const MODULE_DEFINITION = /^__d\([^]*?\},(\d+),(?:\[[\w,]*\]|\{"0".*\})\);\n/gm;

let compiledBundle;

function compileBundle() {
  const filename = process.env.KHIDKI_RELEASE_BUNDLE;
  compiledBundle ??= new vm.Script(readFileSync(filename, 'utf8'), {filename});
  return compiledBundle;
}

/** What V8 has and this version of Hermes lacks. */
const MISSING_IN_HERMES = [
  'Array.prototype.toSorted',
  'Intl.DisplayNames',
  'Intl.ListFormat',
  'Intl.Locale',
  'Intl.PluralRules',
  'Intl.RelativeTimeFormat',
  'Intl.Segmenter',
  'globalThis.WebAssembly',
  'globalThis.console',
];

/** Timers that report a callback's error, and stop when the process is killed. */
function createTimers({signal, reportError}) {
  const guardCallback =
    callback =>
    (...values) => {
      try {
        if (!signal.aborted) callback(...values);
      } catch (error) {
        reportError(error.stack);
      }
    };
  const startTimeout = (callback, ...rest) =>
    Number(setTimeout(guardCallback(callback), ...rest).unref());
  return {
    setTimeout: startTimeout,
    setInterval: (callback, ...rest) =>
      Number(setInterval(guardCallback(callback), ...rest).unref()),
    requestAnimationFrame: callback =>
      startTimeout(() => callback(performance.now()), FRAME_MS),
    queueMicrotask: callback => queueMicrotask(guardCallback(callback)),
    clearTimeout,
    clearInterval,
    cancelAnimationFrame: clearTimeout,
  };
}

/** It accepts worklets and never runs them, so nothing animates. */
function createWorkletHost() {
  const flagGetter = () => false;
  return new Proxy(
    {},
    {
      get: (_host, name) =>
        name === 'getStaticFeatureFlag' ? flagGetter : () => ({}),
    },
  );
}

/** Returns the ids of the evaluated modules, which it collects by wrapping Metro's `__d`. */
function trackEvaluatedModules(context) {
  const moduleIds = new Set();
  let defineModule;
  const defineTrackedModule = (factory, moduleId, dependencies) => {
    const trackedFactory = (...parameters) => {
      moduleIds.add(moduleId);
      factory(...parameters);
    };
    defineModule(trackedFactory, moduleId, dependencies);
  };
  Object.defineProperty(context, '__d', {
    get: () => defineTrackedModule,
    set: value => (defineModule = value),
  });
  return moduleIds;
}

/** Returns the bundle's size without the modules that are not in `evaluatedModuleIds`. */
export function countEvaluatedBytes(evaluatedModuleIds) {
  const source = readFileSync(process.env.KHIDKI_RELEASE_BUNDLE, 'utf8');
  const evaluatedSource = source.replace(MODULE_DEFINITION, (code, moduleId) =>
    evaluatedModuleIds.has(Number(moduleId)) ? code : '',
  );
  return Buffer.byteLength(evaluatedSource);
}

/** Starts one process of the app on `device`. Every logged or thrown error goes to `reportError`. */
export function startProcess(device, reportError) {
  const lifetime = new AbortController();
  const {signal} = lifetime;
  const viewTree = createViewTree();
  const timers = createTimers({signal, reportError});
  const emit = (eventName, payload) => {
    if (!signal.aborted)
      context.__rctDeviceEventEmitter.emit(eventName, payload);
  };
  const connections = new Map();
  const dropConnections = () =>
    connections.forEach(connection => connection.abort());
  signal.addEventListener('abort', dropConnections);
  const host = {connections, device, emit, reportError, timers, viewTree};

  const context = vm.createContext({
    ...timers,
    atob,
    btoa,
    TextEncoder,
    HermesInternal: {hasPromise: () => true},
    RN$Bridgeless: true,
    RN$registerCallableModule() {},
    RN$handleException(error, _isFatal, isThrown) {
      // `console.error` also arrives here, after `nativeLoggingHook` has reported it.
      if (isThrown) reportError(error.stack);
      return true;
    },
    RN$LegacyInterop_UIManager_getConstants: () => ({}),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => ({
      NativeProps: {},
    }),
    RN$LegacyInterop_UIManager_getDefaultEventTypes: () => ({}),
    __nativeComponentRegistry__hasComponent: () => true,
    __workletsModuleProxy: createWorkletHost(),
    __reanimatedModuleProxy: createWorkletHost(),
    nativeFabricUIManager: viewTree.uiManager,
    nativeLoggingHook: (message, level) =>
      level >= ERROR_LOG_LEVEL && reportError(message),
    nativePerformanceNow: () => performance.now(),
    nativeModuleProxy: {
      ...createCoreModules(host),
      ...createLibraryModules(host),
      ...createNetworkingModules(host),
      ...createStorageModules(host),
    },
  });
  for (const name of MISSING_IN_HERMES)
    vm.runInContext(`delete ${name}`, context);

  const evaluatedModuleIds = trackEvaluatedModules(context);
  compileBundle().runInContext(context);
  context.RN$AppRegistry.runApplication(appName, {
    rootTag: ROOT_TAG,
    initialProps: {},
    fabric: true,
  });
  return {
    viewTree,
    evaluatedModuleIds,
    emit,
    dropConnections,
    kill: () => lifetime.abort(),
  };
}
