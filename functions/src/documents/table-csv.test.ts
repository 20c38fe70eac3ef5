import {formatDecimalRupees, renderCsvFile} from './table-csv';

test.each([
  [formatDecimalRupees(-1000), '-10.00'],
  [-2.5, '-2.5'],
  ['-1+1', "'-1+1"],
  ['=6*7', "'=6*7"],
])('the cell %p is written as %s', async (cell, expected) => {
  const {base64} = await renderCsvFile('sample.csv', [[cell]]);
  expect(Buffer.from(base64, 'base64').toString().trim()).toBe(expected);
});
