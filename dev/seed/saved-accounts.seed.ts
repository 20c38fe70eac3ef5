import {prepareBillPayment} from './bills.seed';
import {buildRechargeInput, SAMPLE_DTH_SUBSCRIBER} from './recharge.seed';
import type {SampleUser} from './sample-user';
import type {FeatureSeed} from './seed.types';

/** Pays a new electricity account's bill with consent to save it, and returns the saved account. */
export async function saveSampleBill(agent: SampleUser) {
  await agent.call('payBill', {
    ...(await prepareBillPayment(agent)),
    save_account: true,
  });
  const {accounts} = await agent.call('listSavedAccounts', {
    service: 'bill',
    query: '',
  });
  return accounts[0];
}

/** Like `saveSampleBill`, for the sample mobile or DTH subscriber. */
export async function saveSampleSubscriber(
  agent: SampleUser,
  service: 'recharge' | 'dth',
) {
  await agent.call('recharge', {
    ...buildRechargeInput(agent.pin),
    ...(service === 'dth' && SAMPLE_DTH_SUBSCRIBER),
    save_account: true,
  });
  const {accounts} = await agent.call('listSavedAccounts', {
    service,
    query: '',
  });
  return accounts[0];
}

export const savedAccountsSeed: FeatureSeed = {
  async seedBeforeHistory({retailer}) {
    await saveSampleBill(retailer);
    await saveSampleSubscriber(retailer, 'recharge');
    await saveSampleSubscriber(retailer, 'dth');
  },
};
