import {maskSensitiveNumbers} from './mask-numbers';

test.each([
  ['234123412346', '2346'],
  ['2341 2341 2346', '2346'],
  ['2341  2341  2346', '2346'],
  ['2341\n2341\n2346', '2346'],
  ['2341-2341-2346', '2346'],
  ['2341 – 2341.2346', '2346'],
  ['२३४१२३४१२३४६', '2346'],
  ['2341 2341 2341 2341', '2341'],
  ['2341234123412341', '2341'],
  ['4111 1111 1111 1111', '1111'],
  ['3782 822463 10005', '0005'],
])('masks %p', (number, last4) => {
  expect(maskSensitiveNumbers(`Customer ${number}.`)).toBe(
    `Customer XXXX XXXX ${last4}.`,
  );
});

test('masks a number between two amounts', () => {
  expect(maskSensitiveNumbers('1000 2341 2341 2346 500')).toBe(
    '1000 XXXX XXXX 2346 500',
  );
});

test('a label covers only the first number after it', () => {
  expect(maskSensitiveNumbers('UTR 412345678901\n234123412346')).toBe(
    'UTR 412345678901\nXXXX XXXX 2346',
  );
});

test.each([
  'Paid 234123412345',
  'Sent 234123412346000',
  'UTR No: 234123412346',
  'UPI transaction ID 234123412346',
  'UPI/234123412346/Payment',
  'यूटीआर 234123412346',
  'ट्रांजैक्शन आईडी 234123412346',
  'A/c no. 234123412346',
  '+919811100010',
  'Mobile 919811100010',
])('keeps %p', text => {
  expect(maskSensitiveNumbers(text)).toBe(text);
});
