import {getRefusal} from '@test/support/test-server';

import {
  buildAgentProof,
  buildWithdrawal,
  completeAgentEkyc,
  enrolAgent,
  OPENING_PAISE,
  readBalance,
  setUpEkoShop,
} from './eko-shop';

const shop = setUpEkoShop();
const getEnrolmentStep = async () =>
  (await shop.agent.call('getCapabilities', {})).enrolment_step;
const requestEnquiry = service =>
  shop.agent.call('aepsTxn', {...buildWithdrawal(0), service});

test('enrolment and eKYC leave no one-time step', async () => {
  await completeAgentEkyc(shop);
  expect(await getEnrolmentStep()).toBeNull();
});

test('a repeated enrolment registers the agent once', async () => {
  await enrolAgent(shop);
  await enrolAgent(shop);
  expect(shop.eko.state.agentsByCode.size).toBe(1);
});

test('an agent whom Eko has not activated gets no eKYC OTP', async () => {
  await enrolAgent(shop);
  expect(
    await getRefusal(shop.agent.call('sendAgentEkycOtp', buildAgentProof())),
  ).toEqual({reason: 'enrolment_in_review'});
});

test('the daily fingerprint reopens the eKYC if Eko asks for it again', async () => {
  const ekoAgent = await completeAgentEkyc(shop);
  ekoAgent.hasEkyc = false;
  await getRefusal(
    shop.agent.call('verifyAgentFingerprint', buildAgentProof()),
  );
  expect(await getEnrolmentStep()).toBe('agent_ekyc');
});

describe('after the daily fingerprint', () => {
  beforeEach(async () => {
    await completeAgentEkyc(shop);
    await shop.agent.call('verifyAgentFingerprint', buildAgentProof());
  });

  test('a withdrawal credits the wallet with what Eko took, in rupees', async () => {
    await shop.agent.call('aepsTxn', buildWithdrawal(100_000));
    expect(shop.eko.state.transactions).toMatchObject([{amount: 1000}]);
    expect(await readBalance(shop)).toBe(OPENING_PAISE + 100_000);
  });

  test("a withdrawal above ₹5,000 carries the reference of the customer's OTP", async () => {
    const input = buildWithdrawal(600_000);
    const reference = await shop.agent.call('sendAepsOtp', input);
    const {transaction} = await shop.agent.call('aepsTxn', {
      ...input,
      ...reference,
    });
    expect(transaction.status).toBe('success');
  });

  test("a declined withdrawal does not show Eko's zero as the customer's balance", async () => {
    const input = buildWithdrawal(100_000);
    const pid_xml = input.pid_xml.replace('fType="2"', 'fType="0"');
    expect(await shop.agent.call('aepsTxn', {...input, pid_xml})).toMatchObject(
      {
        transaction: {status: 'failed', failure: {code: '1464'}},
        account: null,
      },
    );
  });

  test('a balance enquiry arrives in paise', async () => {
    const {account} = await requestEnquiry('aeps_be');
    expect(account.balance_paise).toBe(1_245_050);
  });

  test('an enquiry whose response has no data is not a success', async () => {
    shop.eko.setNextFault('POST', 'missing_data');
    const {transaction} = await requestEnquiry('aeps_ms');
    expect(transaction.status).toBe('pending');
  });

  test('a withdrawal that Eko rejects without a `tx_status` fails at once', async () => {
    const {aeps} = shop.server.partners.banking;
    const {submit} = aeps;
    aeps.submit = request => submit({...request, bankId: 'XXXX'});
    const {transaction} = await shop.agent.call(
      'aepsTxn',
      buildWithdrawal(100_000),
    );
    expect(transaction.status).toBe('failed');
  });

  test('a mini statement arrives in paise', async () => {
    const {account} = await requestEnquiry('aeps_ms');
    expect(account).toMatchObject({
      balance_paise: 1_245_050,
      statement_rows: [{type: 'debit', amount_paise: 1999}],
    });
  });
});
