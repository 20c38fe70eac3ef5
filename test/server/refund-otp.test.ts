import {DAY_MS, getCashState, HOUR_MS, listReviewResolutions} from '@contract';
import {
  addSampleBeneficiary,
  buildTransferInput,
  verifySampleRemitter,
} from '@dev/seed/transfer.seed';
import {callPartnerAndSettle} from '@server/money/payments/settle';
import {createAdmin, resolveReviewAs} from '@test/support/admin';
import {createNetwork} from '@test/support/network';
import {setPriorTax} from '@test/support/tax';
import {
  callSimultaneously,
  getRefusal,
  setUpTestServer,
} from '@test/support/test-server';

const MOBILE = '8123456789';
const OPENING_PAISE = 200_000;
const DEBITED_BALANCE_PAISE = OPENING_PAISE - 101_000;

const server = setUpTestServer();
let agent;
let transfer;

const readTransfer = () => server.readDocument(`transactions/${transfer.id}`);

async function sendTransfer(outcome, retailer = undefined) {
  await server.seedSlabs();
  agent = retailer ?? (await server.createUser({balancePaise: OPENING_PAISE}));
  const remitter = await verifySampleRemitter(server.db, agent, MOBILE);
  const {id} = await addSampleBeneficiary(agent, remitter.id);
  await server.setPartnerSwitch(agent, 'next_transfer_outcome', outcome);
  transfer = (await agent.call('sendTransfer', buildTransferInput(agent, id)))
    .transaction;
}

async function prepareRefund() {
  const input = {transaction_id: transfer.id};
  const reference = await agent.call('sendRefundOtp', input);
  return {...input, ...reference, otp: await server.readOtp(MOBILE)};
}

async function requeryAfter(delayMs) {
  server.clock.advance(delayMs);
  await server.runJob('requeryTransactions');
}

describe('a refund that the partner holds', () => {
  beforeEach(() => sendTransfer('refund_pending'));

  test('is unfinished, with no cash due', () => {
    expect(transfer).toMatchObject({
      status: 'pending',
      awaits_refund_otp: true,
      needs_follow_up: true,
    });
    expect(getCashState(transfer)).toBe('pending');
  });

  test('does not enter review after an unanswered status query', async () => {
    jest
      .spyOn(server.partners.banking.transfers, 'queryStatus')
      .mockRejectedValue(new Error('Timeout'));
    await requeryAfter(HOUR_MS);
    expect(await readTransfer()).toMatchObject({
      awaits_refund_otp: true,
      in_review: false,
    });
  });

  test('stays held after a wrong OTP', async () => {
    const input = {...(await prepareRefund()), otp: '00000'};
    expect((await getRefusal(agent.call('confirmRefund', input))).reason).toBe(
      'partner_otp_wrong',
    );
    expect(await server.readBalance(agent)).toBe(DEBITED_BALANCE_PAISE);
  });

  test('is reversed by the right OTP', async () => {
    const {transaction} = await agent.call(
      'confirmRefund',
      await prepareRefund(),
    );
    expect(transaction).toMatchObject({
      status: 'reversed',
      awaits_refund_otp: false,
    });
  });

  test('is credited once by simultaneous confirmations', async () => {
    const input = await prepareRefund();
    await callSimultaneously(3, () => agent.call('confirmRefund', input));
    expect(await server.readBalance(agent)).toBe(OPENING_PAISE);
  });

  test("is credited if the release's response is lost", async () => {
    const input = await prepareRefund();
    jest
      .spyOn(server.partners.banking.transfers.refunds, 'releaseRefund')
      .mockImplementation(async () => {
        await server.setPartnerStatus(transfer, 'reversed');
        throw new Error('Timeout');
      });
    await agent.call('confirmRefund', input);
    expect(await server.readBalance(agent)).toBe(OPENING_PAISE);
  });

  test('is not credited by an accepted OTP alone', async () => {
    const input = await prepareRefund();
    jest
      .spyOn(server.partners.banking.transfers.refunds, 'releaseRefund')
      .mockResolvedValue({isAccepted: true});
    await getRefusal(agent.call('confirmRefund', input));
    expect(await server.readBalance(agent)).toBe(DEBITED_BALANCE_PAISE);
  });
});

describe('a refund that is unclaimed after 30 days', () => {
  beforeEach(async () => {
    await sendTransfer('refund_pending');
    await requeryAfter(30 * DAY_MS);
  });

  test('enters review, where it can only be marked as failed', async () => {
    const transaction = await readTransfer();
    expect(transaction.review_reason).toBe('refund_unclaimed');
    expect(listReviewResolutions(transaction)).toEqual(['mark_failed']);
  });

  test("stays refunded after an admin's decision, though the partner still holds it", async () => {
    await resolveReviewAs(
      server,
      await createAdmin(server),
      transfer,
      'mark_failed',
    );
    await requeryAfter(DAY_MS);
    expect(await server.readBalance(agent)).toBe(OPENING_PAISE);
  });

  test('leaves review when the partner releases it', async () => {
    await server.setPartnerStatus(transfer, 'reversed');
    await requeryAfter(DAY_MS);
    expect(await readTransfer()).toMatchObject({
      status: 'reversed',
      in_review: false,
    });
  });
});

describe('a refund that is held after a success', () => {
  let network;
  beforeEach(async () => {
    network = await createNetwork(server, {balancePaise: OPENING_PAISE});
    await setPriorTax(server, network.admin, network.retailer);
    await sendTransfer('success', network.retailer);
    await server.setPartnerStatus(transfer, 'refund_pending');
    await requeryAfter(DAY_MS);
  });

  test('takes back only the commission that was left after tax', async () => {
    expect(transfer.tax_paise).toBeGreaterThan(0);
    expect(await server.readBalance(agent)).toBe(DEBITED_BALANCE_PAISE);
  });

  test("takes the distributor's share back", async () => {
    await server.runJob('sumJournal');
    expect(
      await server.readDocument(`earnings/${network.distributor.id}`),
    ).toMatchObject({balance_paise: 0});
  });

  test("uses the sender's allowance until the OTP", async () => {
    const path = `remitters/${transfer.allowance.remitter_id}`;
    expect((await server.readDocument(path)).used_paise).toBe(100_000);
    await agent.call('confirmRefund', await prepareRefund());
    expect((await server.readDocument(path)).used_paise).toBe(0);
  });

  test('ignores a success that was requested before the hold', async () => {
    await callPartnerAndSettle(
      server.dependencies,
      transfer,
      'requery',
      async () => ({status: 'success', providerRef: transfer.provider_ref}),
    );
    expect((await readTransfer()).status).toBe('pending');
  });

  test('restores the opening balance after the OTP', async () => {
    await agent.call('confirmRefund', await prepareRefund());
    expect(await server.readBalance(agent)).toBe(OPENING_PAISE);
  });
});
