import {screen} from '@testing-library/react-native';

/** Fails on a string outside `Text`, which React Native cannot render. */
export function expectNoRawText() {
  const rawText = screen.UNSAFE_root.findAll(
    ({type}) => typeof type === 'string' && type !== 'Text',
  ).flatMap(({children}) =>
    children.filter(child => typeof child === 'string'),
  );
  expect(rawText).toEqual([]);
}
