import {appVersionSchema, isOlderVersion} from './app-version';

it.each([
  ['1.9.0', '1.10.0', true],
  ['1.10.0', '1.9.0', false],
  ['1.2', '1.2.0', false],
  ['1.2.0-beta', '1.2.1', true],
  ['2.0.0', '1.99.99', false],
])('isOlderVersion(%s, %s) is %s', (version, other, expected) => {
  expect(isOlderVersion(version, other)).toBe(expected);
});

it.each([
  [' v1.2.0 ', '1.2.0'],
  ['१.२', '1.2'],
  ['1,2', undefined],
  ['1.2.3.4', undefined],
])('appVersionSchema reads %j as %j', (text, expected) => {
  expect(appVersionSchema.safeParse(text).data).toBe(expected);
});
