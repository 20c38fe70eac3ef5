import {matchHolderName} from './compare-names';

const agent = {name: 'Sample Agent', shop_name: 'Example Store'};

test.each([
  ['SAMPLE AGENT', 'same'],
  ['Mr. Agent Sample', 'same'],
  ['SAMPLEAGENT', 'same'],
  ['S AGENT', 'uncertain'],
  ['SAMPLE HOLDER', 'uncertain'],
  ['OTHER HOLDER', 'different'],
])('holder name "%s" is %s', (holderName, expected) => {
  expect(matchHolderName(holderName, agent)).toBe(expected);
});

test('a match with only the editable shop name is uncertain', () => {
  expect(matchHolderName('M/S EXAMPLE STORE', agent)).toBe('uncertain');
});

test('a name in Devanagari is uncertain rather than different', () => {
  expect(matchHolderName('NAMUNA AGENT', {...agent, name: 'नमूना एजेंट'})).toBe(
    'uncertain',
  );
});
