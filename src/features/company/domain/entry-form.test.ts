import {BANK_OPTION, entryFormSchema} from './entry-form';

const VALUES = {
  amount_paise: 'Rs. 1,00,000/-',
  day: '2027-03-10',
  reason: 'Sample note',
};

test.each([
  ['opening_balance', BANK_OPTION, null],
  ['opening_balance', 'sample-bank', 'sample-bank'],
  ['tds_paid', 'sample-bank', null],
])('%s with account %s has partner %s', (kind, account, expected) => {
  expect(entryFormSchema.parse({...VALUES, kind, account}).partner_id).toBe(
    expected,
  );
});

test('money sent to a partner needs the partner', () => {
  const {error} = entryFormSchema.safeParse({
    ...VALUES,
    kind: 'bank_to_partner',
    account: BANK_OPTION,
  });
  expect(error.issues).toMatchObject([{path: ['account']}]);
});
