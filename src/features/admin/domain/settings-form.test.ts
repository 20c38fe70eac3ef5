import {
  pickChangedSettings,
  settingsFormSchema,
  toSettingsFormValues,
} from './settings-form';

const SETTINGS = {
  company_name: 'Sample Company',
  company_upi_address: 'sample@example',
  company_bank_account: {ifsc: 'SMPL0000001', account_no: '000011112222'},
  pan_fee_paise: 10_700,
  tds_percent: 2,
  tds_threshold_paise: 2_000_000,
  instant_payout_limit_paise: 10_000_000,
  min_app_version: null,
  messaging_url: null,
  support_phone: null,
};

function parseEdits(edits) {
  return settingsFormSchema.safeParse({
    ...toSettingsFormValues(SETTINGS),
    ...edits,
  });
}

function getChanges(edits) {
  return pickChangedSettings(SETTINGS, parseEdits(edits).data);
}

test('an unedited form has no changes', () => {
  expect(getChanges({})).toEqual({});
});

test('only the edited field is a change', () => {
  expect(getChanges({pan_fee_paise: '110'})).toEqual({pan_fee_paise: 11_000});
});

test('a blank bank account clears the setting', () => {
  expect(
    getChanges({company_bank_account: {account_no: ' ', ifsc: ''}}),
  ).toEqual({company_bank_account: null});
});

test('an account number without an IFSC is an error at the IFSC', () => {
  const {error} = parseEdits({
    company_bank_account: {account_no: '000011112222', ifsc: ''},
  });
  expect(error.issues).toMatchObject([
    {path: ['company_bank_account', 'ifsc'], message: 'required'},
  ]);
});

test('a link keeps the case of its path', () => {
  expect(getChanges({messaging_url: ' Https://Example.com/AbC '})).toEqual({
    messaging_url: 'https://example.com/AbC',
  });
});

test.each([
  ['1800-000 0000', '18000000000'],
  ['+91 (22) 0000 0000', '+912200000000'],
])('the support phone %s is stored as %s', (typed, expected) => {
  expect(getChanges({support_phone: typed})).toEqual({support_phone: expected});
});
