import {maskAadhaarNumbers} from './mask-aadhaar';

test.each(['234123412346', '2341 2341 2346', '2341-2341-2346', '२३४१२३४१२३४६'])(
  'masks the Aadhaar number %s',
  aadhaar => {
    expect(maskAadhaarNumbers(`Customer ${aadhaar}.`)).toBe(
      'Customer XXXX XXXX 2346.',
    );
  },
);

test.each([
  ['a bad checksum', 'Paid 234123412345'],
  ['more than 12 digits', 'Acknowledgement 234123412346000'],
  ['a reference label', 'UTR No: 234123412346'],
])('keeps a number with %s', (_, text) => {
  expect(maskAadhaarNumbers(text)).toBe(text);
});
