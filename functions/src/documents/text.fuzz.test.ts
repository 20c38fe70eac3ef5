import fc from 'fast-check';

import {splitByScript} from './scripts';
import {wrapText} from './wrap-text';

const wordArbitrary = fc.string({
  unit: fc.constantFrom(
    'a',
    'Z',
    '1',
    '₹',
    'क',
    'ष',
    '्',
    'ि',
    'ம',
    '।',
    '\u200d',
  ),
  minLength: 1,
  maxLength: 15,
});
const lineArbitrary = fc.array(wordArbitrary).map(words => words.join(' '));

test('the script runs of any line join to that line', () => {
  fc.assert(
    fc.property(lineArbitrary, line => {
      expect(
        splitByScript(line)
          .map(({text}) => text)
          .join(''),
      ).toBe(line);
    }),
  );
});

test('wrapping at any width removes only spaces', () => {
  fc.assert(
    fc.property(lineArbitrary, fc.nat(20), (text, width) => {
      const lines = wrapText(text, line => line.length <= width);
      expect(lines.join('').replaceAll(' ', '')).toBe(text.replaceAll(' ', ''));
    }),
  );
});
