import {flattenTree, nestStrings} from './string-tree';

const TREE = {cash: {give: 'Give'}, months: ['January', 'February']};

test('nestStrings reverses flattenTree', () => {
  expect(nestStrings(flattenTree(TREE), TREE)).toEqual(TREE);
});

test('a key that the template lacks is omitted', () => {
  const strings = {'cash.give': 'Give', 'cash.take': 'Take'};
  expect(nestStrings(strings, TREE)).toEqual({cash: {give: 'Give'}});
});

test('a part of an array keeps its indexes', () => {
  expect(nestStrings({'months.1': 'February'}, TREE)).toEqual({
    months: {1: 'February'},
  });
});
