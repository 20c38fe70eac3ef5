import {DEFAULT_BUSINESS_SETTINGS} from '@contract';
import {SAMPLE_AADHAAR} from '@dev/seed/aeps.seed';
import {
  buildPanCorrectionInput,
  buildPanInput,
  SAMPLE_DOCUMENT,
} from '@dev/seed/pan.seed';
import {
  callSimultaneously,
  getRefusal,
  setUpTestServer,
} from '@test/support/test-server';

const OPENING_BALANCE_PAISE = 50_000;

const server = setUpTestServer();
let agent;
let input;

beforeEach(async () => {
  await server.seedSlabs();
  agent = await server.createUser({balancePaise: OPENING_BALANCE_PAISE});
  input = buildPanInput(agent.pin);
});

const submitPan = (overrides = {}) =>
  agent.call('submitPan', {...input, ...overrides});
const listApplications = async () =>
  (await server.db.collection('panApplications').get()).docs.map(snapshot =>
    snapshot.data(),
  );
const setFee = pan_fee_paise =>
  server.db
    .doc('settings/business')
    .set({...DEFAULT_BUSINESS_SETTINGS, pan_fee_paise});

test('a submission debits the fee and credits the margin', async () => {
  await submitPan();
  expect((await server.listLedger(agent)).slice(1)).toMatchObject([
    {type: 'debit', reason: 'txn', amount_paise: 10_700},
    {type: 'credit', reason: 'commission', amount_paise: 1000},
  ]);
});

test('a submission creates an acknowledged application', async () => {
  const {transaction} = await submitPan();
  expect(await listApplications()).toMatchObject([
    {
      id: transaction.id,
      kind: 'new',
      applicant_name: 'Sample Applicant',
      status: 'submitted',
      ack_no: expect.stringMatching(/^\d{15}$/),
      documents: Object.keys(input.documents),
    },
  ]);
});

test('the agency receives a correction with its details and documents', async () => {
  const submit = jest.spyOn(server.partners.pan, 'submit');
  const {applicant, correction, documents, kind} = buildPanCorrectionInput(
    agent.pin,
  );
  await submitPan({kind, correction, documents});
  expect(submit.mock.calls).toMatchObject([
    [{applicant, correction, documents}],
  ]);
});

test('Firestore holds no Aadhaar number, document, birth date or address', async () => {
  await submitPan();
  const stored = await server.dumpFirestore();
  const {birth_date, street} = input.applicant;
  for (const value of [SAMPLE_AADHAAR, SAMPLE_DOCUMENT, birth_date, street])
    expect(stored).not.toContain(value);
});

test('simultaneous calls with one client_ref submit once', async () => {
  await callSimultaneously(5, () => submitPan());
  expect(await server.listPartnerRecords(agent)).toMatchObject([
    {submit_count: 1},
  ]);
  expect(await listApplications()).toHaveLength(1);
});

test('a client_ref cannot be reused for another applicant', async () => {
  await submitPan();
  const applicant = {...input.applicant, first_name: 'Other'};
  expect(await getRefusal(submitPan({applicant}))).toMatchObject({
    reason: 'reference_reused',
  });
});

test('a fee that differs from the setting is refused with the current fee', async () => {
  await setFee(12_000);
  expect(await getRefusal(submitPan())).toEqual({
    reason: 'pan_fee_changed',
    fee_paise: 12_000,
  });
});

test('a repeat returns the first result after the fee changes', async () => {
  const first = await submitPan();
  await setFee(12_000);
  expect(await submitPan()).toEqual(first);
});

test('a low balance creates no application', async () => {
  await setFee(60_000);
  expect(await getRefusal(submitPan({fee_paise: 60_000}))).toMatchObject({
    reason: 'low_balance',
  });
  expect(await listApplications()).toEqual([]);
});

test('a failed submission refunds the fee and closes the application', async () => {
  await server.setPartnerSwitch(
    agent,
    'next_pan_outcome',
    'documents_rejected',
  );
  await submitPan();
  expect(await server.readBalance(agent)).toBe(OPENING_BALANCE_PAISE);
  expect(await listApplications()).toMatchObject([
    {status: 'rejected', payment_failure: 'documents_rejected', ack_no: null},
  ]);
});

test.each([
  ['first_name', ' ', 'required'],
  ['last_name', '123', 'pan_name_letters'],
  ['birth_date', '31/02/1990', 'birth_date_calendar'],
  ['postal_code', '011001', 'postal_code_format'],
  ['aadhaar', '234123412345', 'aadhaar_checksum'],
])('%s %p is refused with %s', async (field, value, code) => {
  const applicant = {...input.applicant, [field]: value};
  expect(await getRefusal(submitPan({applicant}))).toMatchObject({
    field: `applicant.${field}`,
    code,
  });
});

test('a correction requires proof of the change', async () => {
  const {kind, correction} = buildPanCorrectionInput(agent.pin);
  expect(await getRefusal(submitPan({kind, correction}))).toMatchObject({
    field: 'documents.change_proof',
    code: 'photo_required',
  });
});
