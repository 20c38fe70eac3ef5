import {matchesSearch} from '@contract';

import {getBankInitials, selectFrequentBanks} from './banks';

test.each([
  ['sbi', 'State Bank of India'],
  ['bob', 'Bank of Baroda'],
  ['PNB', 'Punjab National Bank'],
])('%s finds %s', (query, name) => {
  expect(matchesSearch(getBankInitials(name), query)).toBe(true);
});

test('the most used bank comes first', () => {
  const banks = [...'abcde'].map(id => ({id, name: id}));
  expect(selectFrequentBanks(banks, {e: 2, c: 1}).map(({id}) => id)).toEqual([
    'e',
    'c',
    'a',
    'b',
  ]);
});

test('a frequent bank with an outage comes last', () => {
  const outage = {failed_count: 3, attempt_count: 3};
  const banks = [{id: 'a', outage}, {id: 'b'}, {id: 'c'}];
  expect(selectFrequentBanks(banks, {a: 9}).map(({id}) => id)).toEqual([
    'b',
    'c',
    'a',
  ]);
});
