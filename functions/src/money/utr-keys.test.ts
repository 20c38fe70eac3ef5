import {utrSchema} from '@contract';

import {isSameVariant, listUtrKeys} from './utr-keys';

function isSameReference(...texts) {
  const [leftKeys, rightKeys] = texts.map(text =>
    listUtrKeys(utrSchema.parse(text)),
  );
  return leftKeys.some(left =>
    rightKeys.some(
      right =>
        left.id === right.id && isSameVariant(left.variant, right.variant),
    ),
  );
}

test.each([
  ['412345678901', 'UPICR412345678901'],
  ['412345678901', 'IMPSP2A412345678901'],
  ['412345678901', '412345678901SBI'],
  ['412345678901', 'UTRNUMBER412345678901'],
  ['412345678901', '4123 4567 8901 5000'],
  ['UPI4123456789775000', 'UPI/412345678977/5000'],
  ['HDFC412345678901', 'ICIC412345678901'],
  ['N123456789012345', '123456789012345'],
  ['12345678901', 'REFNO12345678901'],
  ['HDFCH00123456789', '00123456789'],
  ['HDFCN27009123456', 'NEFTHDFCN27009123456'],
  ['SBINR52027010912345678', '52027010912345678'],
  ['NEFT SBIN127009123456', 'SBIN127009123456'],
  ['Receipt 7654321', 'RECEIPT7654321'],
])('"%s" and "%s" are one reference', (left, right) => {
  expect(isSameReference(left, right)).toBe(true);
});

test.each([
  ['HDFCN27009123456', 'PUNBH27009123456'],
  ['HDFCR52027010900000123', 'ICICR52027010900000123'],
  ['N009271234567890', 'N009271234567891'],
  ['SBINR52027010912345678', 'SBINR52027010912345679'],
])('%s and %s are different references', (left, right) => {
  expect(isSameReference(left, right)).toBe(false);
});
