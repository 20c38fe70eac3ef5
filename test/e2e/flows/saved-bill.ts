import {DAY_MS} from '@contract';
import {createStandInPartners} from '@dev/partners';
import {createSampleUser} from '@dev/seed/sample-user';
import {saveSampleBill} from '@dev/seed/saved-accounts.seed';

import {payWithPin} from './pin-payment';

/** Creates an agent who paid and saved an electricity bill 31 days ago. */
export async function createAgentWithSavedBill(server) {
  const clock = {now: () => Date.now() - 31 * DAY_MS};
  const agent = await createSampleUser(
    {
      ...server.dependencies,
      clock,
      partners: createStandInPartners(server.db, clock),
    },
    {balancePaise: 500_000},
  );
  await saveSampleBill(agent);
  const [{id, status}] = await server.listTransactions(agent);
  await agent.call('reportCash', {transaction_id: id, status});
  return agent;
}

/** From the Dashboard to the receipt, without typing. `onScreen` runs on each screen that it opens. */
export async function paySavedBill(app, agent, onScreen = async _name => {}) {
  await app.tap('Bills');
  await app.tap('Saved accounts');
  await app.expectText('Sample Customer');
  await onScreen('saved-accounts');
  await app.tap(/^XXXX \d{4} · Sample Customer/);
  await app.expectText('Amount due');
  await onScreen('saved-bill');
  await app.tap('Pay bill');
  await payWithPin(app, agent, '₹842.50');
  await app.expectText('Collect ₹842.50');
}
