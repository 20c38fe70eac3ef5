import {parseUserSearch} from './users.sources';

test.each([
  ['+91 81234 56789', ['8123456789']],
  ['081234-56789', ['8123456789']],
  ['9123456789', ['9123456789']],
  ['+91 81234 5', ['812345']],
  ['८१२३४ ५६', ['8123456']],
  ['  Sample  GENERAL store ', ['sample', 'general', 'store']],
  ['store 24', ['store', '24']],
  ['नमूना किराना', ['नमूना', 'किराना']],
  ['', []],
])('parses the search %j to the tokens %j', (searchText, expected) => {
  expect(parseUserSearch(searchText)).toEqual(expected);
});
