import {randomUUID} from 'node:crypto';

import {DAY_MS, HOUR_MS, listUnexpiredCoupons} from '@contract';
import {buildWithdrawalInput} from '@dev/seed/aeps.seed';
import {createAdmin} from '@test/support/admin';
import {buildTicketInput} from '@test/support/calls/call-fixture';
import {getRefusal, setUpTestServer} from '@test/support/test-server';

const server = setUpTestServer();
let admin, agent;

beforeEach(async () => {
  admin = await createAdmin(server);
  agent = await server.createUser();
});

const readSettings = () => server.readDocument('settings/business');
const readAgent = () => server.readDocument(`users/${agent.id}`);

describe('the notice', () => {
  const postNotice = text =>
    admin.callWithPin('setNotice', {notice: {text, valid_hour_count: 6}});

  test('replaces the earlier one', async () => {
    await postNotice('First');
    await postNotice('Second');
    expect((await readSettings()).notice).toEqual({
      text: 'Second',
      expires_at: server.clock.now() + 6 * HOUR_MS,
    });
  });

  test('can be removed', async () => {
    await postNotice('First');
    await admin.callWithPin('setNotice', {notice: null});
    expect((await readSettings()).notice).toBeNull();
  });
});

test('restarting a service removes only its own pause reason', async () => {
  for (const service of ['dmt', 'bill'])
    await admin.callWithPin('setServicePaused', {
      service,
      is_paused: true,
      reason: 'Bank is down',
    });
  await admin.callWithPin('setServicePaused', {
    service: 'dmt',
    is_paused: false,
  });
  expect((await readSettings()).pause_reasons).toEqual({bill: 'Bank is down'});
});

describe("the company's IFSC", () => {
  const saveAccount = ifsc =>
    admin.callWithPin('updateSettings', {
      changes: {company_bank_account: {account_no: '000011112222', ifsc}},
    });

  test.each([
    ['ZZZZ0000001', 'ifsc_unknown'],
    ['SYNB0000445', 'ifsc_merged'],
    ['SBIN0999999', 'ifsc_unlisted'],
  ])('%s is refused as %s', async (ifsc, code) => {
    await server.setPartnerSwitch(admin, 'next_name_check', 'unsupported');
    expect(await getRefusal(saveAccount(ifsc))).toMatchObject({code});
  });

  test('may be unlisted if the bank knows the account', async () => {
    await saveAccount('SBIN0999999');
    expect((await readSettings()).company_bank_account.ifsc).toBe(
      'SBIN0999999',
    );
  });
});

describe('a coupon', () => {
  const issueCoupon = () =>
    admin.callWithPin('issueCoupon', {
      client_ref: randomUUID(),
      user_id: agent.id,
      value_paise: 10_000,
      valid_day_count: 7,
    });
  const countMarks = async () =>
    listUnexpiredCoupons(await readAgent(), server.clock.now()).length;

  test('is refused for a disabled account', async () => {
    await admin.call('setUserStatus', {
      user_id: agent.id,
      status: 'disabled',
      reason: 'Shop closed',
    });
    expect(await getRefusal(issueCoupon())).toEqual({
      reason: 'coupon_agent_disabled',
    });
  });

  test('is marked until it is redeemed', async () => {
    const {code} = await issueCoupon();
    expect(await countMarks()).toBe(1);
    await agent.call('redeemCoupon', {client_ref: randomUUID(), code});
    expect(await countMarks()).toBe(0);
  });

  test('is not marked once it has expired', async () => {
    await issueCoupon();
    server.clock.advance(8 * DAY_MS);
    expect(await countMarks()).toBe(0);
  });
});

describe('an answered ticket', () => {
  let ticket_id;
  const sendReply = user =>
    user.call('replyToTicket', {
      ticket_id,
      client_ref: randomUUID(),
      body: 'Sample reply',
    });

  beforeEach(async () => {
    ticket_id = (await agent.call('createTicket', buildTicketInput())).id;
    await sendReply(admin);
  });

  test('is marked once, however many answers it has', async () => {
    await sendReply(admin);
    expect((await readAgent()).unread_ticket_ids).toEqual([ticket_id]);
  });

  test('stays marked when an admin opens it', async () => {
    await admin.call('markTicketRead', {ticket_id});
    expect((await readAgent()).unread_ticket_ids).toEqual([ticket_id]);
  });

  test('is unmarked when its agent opens it', async () => {
    await agent.call('markTicketRead', {ticket_id});
    expect((await readAgent()).unread_ticket_ids).toEqual([]);
  });
});

test("an admin finds any agent's transaction by the bank reference on its receipt", async () => {
  const {transaction} = await agent.call('aepsTxn', buildWithdrawalInput());
  const {transactions} = await admin.call('findTransactions', {
    text: transaction.payload.bank_reference,
  });
  expect(transactions).toEqual([transaction]);
});
