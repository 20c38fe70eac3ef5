import {buildWithdrawalInput} from '@dev/seed/aeps.seed';
import {addOwnPayoutAccount} from '@dev/seed/payouts.seed';
import {buildRechargeInput} from '@dev/seed/recharge.seed';
import {buildConfirmation, requestSamplePayout} from '@dev/seed/wallet.seed';
import {createAdmin} from '@test/support/admin';
import {buildTicketInput} from '@test/support/calls/call-fixture';
import {getRefusal, setUpTestServer} from '@test/support/test-server';

const server = setUpTestServer();
let agent;
let admin;

const setHold = (user, is_on_hold) =>
  admin.callWithPin('setAgentHold', {
    user_id: user.id,
    is_on_hold,
    reason: 'Sample reason',
  });
const withdrawCash = () => agent.call('aepsTxn', buildWithdrawalInput());

beforeEach(async () => {
  agent = await server.createUser({balancePaise: 500_000});
  admin = await createAdmin(server);
});

test.each([
  ['a withdrawal', withdrawCash],
  ['a payment', () => agent.call('recharge', buildRechargeInput(agent.pin))],
  [
    'a payout',
    () =>
      addOwnPayoutAccount(server.db, agent).then(() =>
        requestSamplePayout(agent, 100_000),
      ),
  ],
])('a hold stops %s', async (_name, sendRequest) => {
  await setHold(agent, true);
  expect(await getRefusal(sendRequest())).toEqual({reason: 'account_on_hold'});
});

test('a hold stops a distributor from funding a retailer', async () => {
  const distributor = await server.createUser({
    role: 'distributor',
    balancePaise: 500_000,
  });
  const retailer = await server.createUser({parentId: distributor.id});
  await setHold(distributor, true);
  const funding = distributor.call('sendToRetailer', {
    ...buildConfirmation(distributor),
    user_id: retailer.id,
    amount_paise: 100_000,
    terms: 'cash',
  });
  expect(await getRefusal(funding)).toEqual({reason: 'account_on_hold'});
});

test('a pending withdrawal settles during a hold', async () => {
  await server.setPartnerSwitch(agent, 'next_aeps_outcome', 'pending');
  const {transaction} = await withdrawCash();
  await setHold(agent, true);
  await server.setPartnerStatus(transaction, 'success');
  await agent.call('checkTransaction', {transaction_id: transaction.id});
  expect(await server.readBalance(agent)).toBe(
    500_000 + transaction.amount_paise,
  );
});

test('Support stays open during a hold', async () => {
  await setHold(agent, true);
  const {id} = await agent.call('createTicket', buildTicketInput());
  expect(await server.readDocument(`tickets/${id}`)).toMatchObject({
    status: 'open',
  });
});

test('services work again once the hold is lifted', async () => {
  await setHold(agent, true);
  await setHold(agent, false);
  expect((await withdrawCash()).transaction.status).toBe('success');
});
