import {createAepsFormSchema} from './aeps-form';
import {
  findMissingInput,
  findRefusedStep,
  findStepBeforeScan,
} from './scan-requirements';

const STEPS = {aeps_customer_mobile: true, aeps_otp_above_paise: 500_000};
const VALID_FORM = {
  aadhaar: '234123412346',
  bank_id: 'sbi',
  customer_mobile: '8123456789',
  amount_paise: '1000',
};

function findForForm(overrides, hasConsent) {
  const {error} = createAepsFormSchema('aeps_cw', STEPS).safeParse({
    ...VALID_FORM,
    ...overrides,
  });
  return findMissingInput(error, hasConsent);
}

test.each([
  [{aadhaar: '234123412345', bank_id: ''}, 'aadhaar'],
  [{bank_id: '', amount_paise: ''}, 'bank_id'],
  [{customer_mobile: '', amount_paise: ''}, 'customer_mobile'],
  [{amount_paise: '1025'}, 'amount_paise'],
  [{}, 'consent'],
])(
  'without consent and with %j, the first missing input is %s',
  (overrides, expectedInput) => {
    expect(findForForm(overrides, false)).toBe(expectedInput);
  },
);

test('a valid form with consent lacks nothing', () => {
  expect(findForForm({}, true)).toBeNull();
});

test.each([
  ['agent_daily_fingerprint', true, null, 600_000],
  ['aeps_customer_mobile', false, null, 600_000],
  ['aeps_otp_above_paise', false, '8123456789', 600_000],
  [null, false, '8123456789', 500_000],
])(
  'the step before the scan is %s',
  (expectedStep, needs_agent_fingerprint, customer_mobile, amount_paise) => {
    expect(
      findStepBeforeScan(
        'aeps_cw',
        {steps: STEPS, needs_agent_fingerprint},
        {customer_mobile, amount_paise},
      ),
    ).toBe(expectedStep);
  },
);

test.each([
  [{reason: 'agent_fingerprint_required'}, 'agent_daily_fingerprint'],
  [{field: 'customer_mobile', code: 'required'}, 'aeps_customer_mobile'],
  [{code: 'customer_otp_required'}, 'aeps_otp_above_paise'],
  [{field: 'name', code: 'required'}, null],
  [{reason: 'otp_wrong', field: 'otp'}, null],
])('the refusal %j names the step %s', (details, expectedStep) => {
  expect(findRefusedStep({reason: 'invalid_input', ...details})).toBe(
    expectedStep,
  );
});
