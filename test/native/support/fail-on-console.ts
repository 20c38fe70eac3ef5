import {format} from 'node:util';

const LIBRARY_WARNINGS = [
  // react-native-webview logs this about its own imports.
  /^Deep imports .* Source: .*react-native-webview/,
  // @gorhom/bottom-sheet passes dependency lists to Reanimated's hooks.
  /^\[Reanimated\] Dependencies should only be used on the web/,
  // The test renderer has no node handles.
  /^Couldn't find the scrollable node handle id/,
];

const messages = [];

for (const level of ['error', 'warn']) {
  console[level] = (...values) => messages.push(format(...values));
}

afterEach(() => {
  const unexpectedMessages = messages
    .splice(0)
    .filter(
      message => !LIBRARY_WARNINGS.some(pattern => pattern.test(message)),
    );
  expect(unexpectedMessages).toEqual([]);
});
