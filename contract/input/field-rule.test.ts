import fc from 'fast-check';

import {createFieldSchema, MAX_FIELD_LENGTH} from './field-rule';

const NO_RULE = {
  is_numeric: null,
  is_optional: null,
  min_length: null,
  max_length: null,
  pattern: null,
};

const parseField = (rule, text) =>
  createFieldSchema({...NO_RULE, ...rule}).safeParse(text);
const getErrorCode = (rule, text) =>
  parseField(rule, text).error?.issues[0].message;

test.each([
  [{}, ' user.name@isp ', 'user.name@isp'],
  [{is_numeric: true}, '0012 3456-78', '0012345678'],
  [{is_numeric: true}, '\u202a०१२३\u202c', '0123'],
  [{is_optional: true, min_length: 5}, '  ', ''],
  [{pattern: '[A-Z]{2}\\d{4}'}, 'ab 1234', 'AB1234'],
  [{pattern: '[A-Z]{2}-\\d{2}'}, 'ab-12', 'AB-12'],
  [{pattern: '[A-Za-z]+'}, 'MixedCase', 'MixedCase'],
  [{pattern: ' /^\\d{3}$/ '}, '123', '123'],
])('rule %j parses %j to %j', (rule, text, expected) => {
  expect(parseField(rule, text).data).toBe(expected);
});

test.each([
  [{}, ' ', 'required'],
  [{}, 'A'.repeat(MAX_FIELD_LENGTH + 1), 'too_long'],
  [{is_numeric: true}, '1e3', 'field_digits'],
  [{min_length: 4}, '123', 'field_too_short'],
  [{max_length: 2}, '123', 'too_long'],
  [{is_optional: true, is_numeric: true}, 'x', 'field_digits'],
  [{pattern: '[0-9]{4}'}, 'x1234y', 'field_pattern'],
  [{pattern: '^\\d{2}|\\d{4}$'}, '123', 'field_pattern'],
])('rule %j refuses %j as %s', (rule, text, expectedCode) => {
  expect(getErrorCode(rule, text)).toBe(expectedCode);
});

test.each([
  {min_length: 0, max_length: 0},
  {min_length: 12, max_length: 4},
  {pattern: ''},
  {pattern: '^[0-9+$'},
  {pattern: '^[0-9]{1, 10}$'},
  {pattern: '^[0-9]{6$'},
  {pattern: '\\A\\p{Digit}+\\z'},
  {pattern: '^(?!0+$)\\d+$'},
  {pattern: '(\\d?){999999999}'},
  {pattern: '(?i)[0-9]++'},
  {pattern: '[[:digit:]]+'},
  {pattern: '^[0-9]', min_length: 6},
])('the faulty rule %j does not block a value', rule => {
  expect(parseField(rule, '123456').data).toBe('123456');
});

describe.each([
  '^(\\d+)+$',
  '(\\d|\\d)*',
  '((\\d*)*){90}',
  '(\\d?){999}',
  '\\d*'.repeat(30),
])('the catastrophic pattern %s', pattern => {
  const digits = '1'.repeat(MAX_FIELD_LENGTH - 1);

  test('accepts a match', () => {
    expect(parseField({pattern}, digits).data).toBe(digits);
  });

  test('refuses a near match', () => {
    expect(getErrorCode({pattern}, `${digits}!`)).toBe('field_pattern');
  });
});

describe('for any rule and text', () => {
  const limitArbitrary = fc.option(fc.integer({min: -2, max: 12}));
  const ruleArbitrary = fc.record({
    is_numeric: fc.option(fc.boolean()),
    is_optional: fc.option(fc.boolean()),
    min_length: limitArbitrary,
    max_length: limitArbitrary,
    pattern: fc.option(fc.string(), {freq: 2}),
  });
  const textArbitrary = fc.oneof(
    fc.string(),
    fc.string({unit: 'binary'}),
    fc.stringMatching(/^[\d -]{1,12}$/),
  );

  test('the result is a value or a known error code', () => {
    const outcomes = [
      undefined,
      'required',
      'too_long',
      'field_digits',
      'field_too_short',
      'field_pattern',
    ];
    fc.assert(
      fc.property(ruleArbitrary, textArbitrary, (rule, text) => {
        expect(outcomes).toContain(getErrorCode(rule, text));
      }),
      {numRuns: 1000},
    );
  });

  test("the server accepts the form's output unchanged", () => {
    fc.assert(
      fc.property(ruleArbitrary, textArbitrary, (rule, text) => {
        const {success, data} = parseField(rule, text);
        fc.pre(success);
        expect(parseField(rule, data).data).toBe(data);
      }),
      {numRuns: 500},
    );
  });
});
