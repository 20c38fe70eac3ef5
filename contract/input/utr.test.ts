import {getUtrIdentity, listUtrCandidates, utrSchema} from './utr';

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
];

test.each(IMPS_SPELLINGS)('"%s" is read as its 12 digits', text => {
  expect(utrSchema.parse(text)).toBe('412345678901');
});

test.each(IMPS_SPELLINGS.slice(0, 6))(
  '"%s" without its separators has the same identity',
  text => {
    expect(getUtrIdentity(text.toUpperCase().replace(/[ /]/g, ''))).toBe(
      '412345678901',
    );
  },
);

test.each([
  ['NEFT/HDFCN27009123456/SAMPLE STORE', 'HDFCN27009123456'],
  ['hdfc n270 0912 3456', 'HDFCN27009123456'],
  ['NEFT CR-N009271234567890', 'N009271234567890'],
  ['RTGS UTR: SBINR52027010912345678', 'SBINR52027010912345678'],
  ['NEFT SBIN127009123456', 'SBIN127009123456'],
  ['Slip no. 0054321', '0054321'],
  ['Receipt 7654321', 'RECEIPT7654321'],
])('"%s" has the identity of %s', (text, otherSpelling) => {
  expect(getUtrIdentity(utrSchema.parse(text))).toBe(
    getUtrIdentity(otherSpelling),
  );
});

test("two banks' NEFT references with the same digits differ", () => {
  expect(getUtrIdentity('HDFCN27009123456')).not.toBe(
    getUtrIdentity('PUNBH27009123456'),
  );
});

test('text with two references is refused, and both are offered', () => {
  const text = 'UPI/412345678901/refund of 498765432109';
  expect(utrSchema.safeParse(text).error.issues[0].message).toBe(
    'utr_ambiguous',
  );
  expect(listUtrCandidates(text)).toEqual(['412345678901', '498765432109']);
});
