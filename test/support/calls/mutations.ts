import {inspect} from 'node:util';

import fc from 'fast-check';

const WRONG_TYPES = [
  undefined,
  null,
  true,
  [],
  [[]],
  ['a'],
  {},
  {toString: 1, length: 1},
  JSON.parse('{"__proto__": {"role": "admin"}}'),
];
const BOUNDARY_NUMBERS = [
  0,
  -0,
  1,
  -1,
  0.1 + 0.2,
  1e-7,
  2 ** 31,
  1e11,
  Number.MAX_SAFE_INTEGER,
  1e308,
  Infinity,
  NaN,
];
const PATH_LIKE_TEXTS = [
  '/',
  '.',
  '..',
  'a/b',
  'a/b/c',
  '../users/a',
  'a.b',
  '%2F',
  '__name__',
  '__proto__',
  'constructor',
];
const MALFORMED_TEXTS = [
  '',
  ' ',
  '----',
  '000000',
  '\0',
  '\ud800',
  '\u202e',
  '🙏',
  '१२३४',
  '=1+1',
  '<a>&',
  '0000-01-01',
  '9999-12-31',
  '2027-02-30',
];
const OVERSIZED_VALUES = [
  ...[128, 1501, 10_000, 1_100_000].map(length => 'a'.repeat(length)),
  'क'.repeat(2000),
  '9'.repeat(400),
  Array(30).fill('a'),
  Array(1000).fill('a'),
];
const RANDOM_VALUES = fc.sample(
  fc.oneof(fc.jsonValue(), fc.string({unit: 'binary'}), fc.nat()),
  12,
);

const REPLACEMENTS = [
  ...WRONG_TYPES,
  ...BOUNDARY_NUMBERS,
  ...PATH_LIKE_TEXTS,
  ...MALFORMED_TEXTS,
  ...OVERSIZED_VALUES,
  ...RANDOM_VALUES,
];

function isContainer(value) {
  return typeof value === 'object' && value !== null;
}

/** Small changes to `value`, which are more likely than a replacement to pass the schema. */
function listNearbyValues(value) {
  if (typeof value === 'number')
    return [value + 1, value + 0.5, -value, String(value)];
  if (typeof value === 'string')
    return [
      value.slice(0, -1),
      ...['0', ' ', '/', '/messages/a', '\0', '\ud800'].map(
        suffix => value + suffix,
      ),
    ];
  if (Array.isArray(value)) return [[...value, ...value]];
  return isContainer(value) ? [{...value, role: 'admin', 'a.b/c': 1}] : [];
}

function replaceChild(container, key, child) {
  // As in JSON, `undefined` is `null` in an array and an absent field in an object.
  if (Array.isArray(container))
    return container.with(Number(key), child ?? null);
  return Object.fromEntries(
    Object.entries({...container, [key]: child}).filter(
      ([, value]) => value !== undefined,
    ),
  );
}

/** Copies of `validInput` that each differ from it in one field, at any depth. */
export function listMutations(validInput, path = 'input') {
  const ownMutations = [...REPLACEMENTS, ...listNearbyValues(validInput)].map(
    value => ({path, value, input: value}),
  );
  if (!isContainer(validInput)) return ownMutations;

  const childMutations = Object.entries(validInput).flatMap(([key, child]) =>
    listMutations(child, `${path}.${key}`).map(mutation => ({
      ...mutation,
      input: replaceChild(validInput, key, mutation.input),
    })),
  );
  return [...ownMutations, ...childMutations];
}

export function describeMutation({path, value}) {
  return `${path} = ${inspect(value, {maxStringLength: 60, maxArrayLength: 3})}`;
}
