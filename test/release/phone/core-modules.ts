import {WINDOW_SIZE} from './view-tree';

const DIMENSIONS = {...WINDOW_SIZE, scale: 2, fontScale: 1};

/** A module whose methods do nothing. */
export function createInertModule(methodNames, constants = {}) {
  const methods = [...methodNames, 'addListener', 'removeListeners'].map(
    name => [name, () => undefined],
  );
  return {
    ...Object.fromEntries(methods),
    ...constants,
    getConstants: () => constants,
  };
}

/** React Native's own native modules, as on Android 13. */
export function createCoreModules({viewTree, timers, reportError}) {
  return {
    AccessibilityInfo: {
      isReduceMotionEnabled: report => report(false),
      isTouchExplorationEnabled: report => report(false),
    },
    Appearance: {
      ...createInertModule(['setColorScheme']),
      getColorScheme: () => 'light',
    },
    AppState: createInertModule(['getCurrentAppState'], {
      initialAppState: 'active',
    }),
    DeviceEventManager: createInertModule(['invokeDefaultBackPressHandler']),
    DeviceInfo: createInertModule([], {
      Dimensions: {window: DIMENSIONS, screen: DIMENSIONS},
    }),
    ExceptionsManager: {reportException: ({message}) => reportError(message)},
    I18nManager: createInertModule([], {
      isRTL: false,
      doLeftAndRightSwapInRTL: true,
    }),
    ImageLoader: createInertModule([]),
    IntentAndroid: {getInitialURL: async () => null},
    NativeAnimatedModule: createInertModule([
      'addAnimatedEventToView',
      'connectAnimatedNodeToView',
      'connectAnimatedNodes',
      'createAnimatedNode',
      'disconnectAnimatedNodeFromView',
      'disconnectAnimatedNodes',
      'dropAnimatedNode',
      'finishOperationBatch',
      'getValue',
      'removeAnimatedEventFromView',
      'restoreDefaultValues',
      'startListeningToAnimatedNodeValue',
      'startOperationBatch',
      'stopListeningToAnimatedNodeValue',
    ]),
    NativeDOMCxx: viewTree.domModule,
    NativeIdleCallbacksCxx: {
      requestIdleCallback: timers.setTimeout,
      cancelIdleCallback: timers.clearTimeout,
    },
    NativeMicrotasksCxx: {queueMicrotask: timers.queueMicrotask},
    // Every feature flag is off, except those that the New Architecture turns on.
    NativeReactNativeFeatureFlagsCxx: new Proxy(
      {},
      {get: (_flags, name) => () => name === 'enableBridgelessArchitecture'},
    ),
    PermissionsAndroid: {
      checkPermission: async () => true,
      requestPermission: async () => 'granted',
    },
    PlatformConstants: createInertModule([], {
      Version: 33,
      Release: '13',
      uiMode: 'normal',
      isTesting: false,
      reactNativeVersion: {major: 0, minor: 86, patch: 3},
    }),
    SoundManager: createInertModule(['playTouchSound']),
    SourceCode: createInertModule([], {
      scriptURL: 'assets://index.android.bundle',
    }),
    StatusBarManager: createInertModule(
      ['setColor', 'setHidden', 'setStyle', 'setTranslucent'],
      {HEIGHT: 24, DEFAULT_BACKGROUND_COLOR: 0},
    ),
  };
}
