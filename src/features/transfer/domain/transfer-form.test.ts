import {createTransferFormSchema} from './transfer-form';

const parseAmount = text =>
  createTransferFormSchema(300_000).safeParse({amount_paise: text});

test('a pasted amount parses to paise', () => {
  expect(parseAmount('Rs. 1,500/-').data).toEqual({amount_paise: 150_000});
});

test.each([
  ['99', 'transfer_amount_range'],
  ['5001', 'transfer_amount_range'],
  ['100.50', 'transfer_whole_rupees'],
  ['3001', 'transfer_over_allowance'],
])('%s is rejected with %s', (text, expectedCode) => {
  expect(parseAmount(text).error.issues[0].message).toBe(expectedCode);
});
