import {listUtrCandidates, utrSchema} from './utr';

const IMPS_SPELLINGS = [
  'UPI/CR/412345678901',
  'IMPS/P2A/412345678901',
  'UPI/412345678901/Payment',
  '412345678901/SBI',
  'Txn ID 412345678901',
  'UTR Number 412345678901',
  'UPI transaction ID 412345678901',
  'Rs 5000 412345678901 09/01/2027',
  'UTR Number 412345678901 50000',
  'Ref no. 4123 4567 8901',
  'Rs.5000,412345678901',
  '41-23-45-67-89-01',
  '4123 4567 8901 09/01/2027',
];

test.each(IMPS_SPELLINGS)('"%s" is read as its 12 digits', text => {
  expect(utrSchema.parse(text)).toBe('412345678901');
});

test.each([
  ['NEFT/HDFCN27009123456/SAMPLE STORE', 'HDFCN27009123456'],
  ['hdfc n270 0912 3456', 'HDFCN27009123456'],
  ['NEFT CR-N009271234567890', 'N009271234567890'],
  ['N123 456789012345', 'N123456789012345'],
  ['RTGS UTR: SBINR52027010912345678', 'SBINR52027010912345678'],
  ['Ref No 12345678901', '12345678901'],
  ['RS12345678', 'RS12345678'],
  ['Slip no. 0054321', '0054321'],
  ['Rs. 5,000 slip 1234 567890', '1234567890'],
])('"%s" is read as %s', (text, expectedUtr) => {
  expect(utrSchema.parse(text)).toBe(expectedUtr);
});

test('text with two references is refused, and both are offered', () => {
  const text = 'UPI/412345678901/refund of 498765432109';
  expect(utrSchema.safeParse(text).error.issues[0].message).toBe(
    'utr_ambiguous',
  );
  expect(listUtrCandidates(text)).toEqual(['412345678901', '498765432109']);
});
