import {composeReceiptText} from './receipt-sms';

const composeText = fields =>
  composeReceiptText(
    {
      service: 'aeps_cw',
      status: 'success',
      amount_paise: 100_000,
      charge_paise: 0,
      customer_ref: '4321',
      created_at: 0,
      ...fields,
    },
    'Sample Pay',
    'en',
  );

test('a result in review is sent as pending', () => {
  expect(composeText({in_review: true})).toContain('Rs.1,000: Pending');
});

test('the digits of a Virtual ID are not labelled Aadhaar', () => {
  expect(composeText({is_virtual_id: true})).toContain('Virtual ID: XXXX 4321');
});
