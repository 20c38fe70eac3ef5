/** Removes work that Jest adds to every element that React renders. */
import ReactNative from 'react-native';

// React captures a stack for each element, and Jest raises V8's limit of 10 frames to 100.
Error.stackTraceLimit = 10;

// React's scheduler reads the clock for each element, and the preset's mock records every call.
performance.now = Date.now;

// Each read of these getters resolves a module again.
for (const name of ['Platform', 'StyleSheet']) {
  Object.defineProperty(ReactNative, name, {value: ReactNative[name]});
}
