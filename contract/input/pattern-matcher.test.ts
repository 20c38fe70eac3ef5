import fc from 'fast-check';

import {getMatchLengthRange, matchesPattern} from './pattern-matcher';
import {parsePattern} from './pattern-parser';

const QUANTIFIERS = ['', '*', '+', '?', '+?', '{0}', '{2}', '{1,3}', '{2,}'];
const ATOMS = ['a', '1', '.', '\\d', '\\-', '[a1]', '[^a]'];

const joinParts = (...parts) => fc.tuple(...parts).map(texts => texts.join(''));
const quantifierArbitrary = fc.constantFrom(...QUANTIFIERS);
const {source: sourceArbitrary} = fc.letrec(tie => ({
  source: fc.oneof(
    {maxDepth: 3},
    joinParts(fc.constantFrom(...ATOMS), quantifierArbitrary),
    joinParts(tie('source'), fc.constantFrom('', '', '|'), tie('source')),
    joinParts(
      fc.constantFrom('', '^'),
      tie('source'),
      fc.constantFrom('', '$'),
    ),
    joinParts(
      fc.constantFrom('(', '(?:'),
      tie('source'),
      fc.constant(')'),
      quantifierArbitrary,
    ),
    joinParts(
      fc.constantFrom('(?=', '(?!'),
      tie('source'),
      fc.constant(')'),
      tie('source'),
    ),
  ),
}));
const textArbitrary = fc.string({
  unit: fc.constantFrom(...'a1-'),
  maxLength: 6,
});
const matchesNatively = (source, text) =>
  new RegExp(`^(?:${source})$`).test(text);

test('a well-formed pattern matches as an anchored RegExp does', () => {
  fc.assert(
    fc.property(sourceArbitrary, textArbitrary, (source, text) => {
      expect(matchesPattern(parsePattern(source), text)).toBe(
        matchesNatively(source, text),
      );
    }),
    {numRuns: 5000},
  );
});

test('random syntax that parses matches as an anchored RegExp does', () => {
  const syntaxArbitrary = fc.string({
    unit: fc.constantFrom(...'a1d-()[]{}|\\^$*+?.,:=!'),
    maxLength: 8,
  });
  fc.assert(
    fc.property(syntaxArbitrary, textArbitrary, (source, text) => {
      const pattern = parsePattern(source);
      fc.pre(pattern !== null);
      expect(matchesPattern(pattern, text)).toBe(matchesNatively(source, text));
    }),
    {numRuns: 3000},
  );
});

test('the length of a match is within the computed range', () => {
  fc.assert(
    fc.property(sourceArbitrary, textArbitrary, (source, text) => {
      fc.pre(matchesNatively(source, text));
      const {min, max} = getMatchLengthRange(parsePattern(source));
      expect(text.length).toBeGreaterThanOrEqual(min);
      expect(text.length).toBeLessThanOrEqual(max);
    }),
    {numRuns: 1000},
  );
});
