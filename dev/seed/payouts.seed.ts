import type {Firestore} from 'firebase-admin/firestore';

import {setPartnerSwitch} from '../partners/switches';
import type {SampleUser} from './sample-user';
import type {FeatureSeed} from './seed.types';
import {addPayoutAccount, requestSamplePayout} from './wallet.seed';

const OWN_ACCOUNT = {account_no: '000011117788', ifsc: 'SBIN0001234'};

/** Gives `agent` a payout account that the bank holds in their exact name, so that their payouts are instant. */
export async function addOwnPayoutAccount(
  db: Firestore,
  agent: SampleUser,
): Promise<void> {
  await setPartnerSwitch(db, 'next_name_check', 'agent_name', agent.id);
  await addPayoutAccount(db, agent, OWN_ACCOUNT);
}

/** Runs after `walletSeed`, whose last payout waits for a decision on its holder's name. */
export const payoutsSeed: FeatureSeed = {
  async seedAfterHistory({dependencies: {db}, distributor, retailer}) {
    await addOwnPayoutAccount(db, retailer);
    await addOwnPayoutAccount(db, distributor);
    await setPartnerSwitch(db, 'next_payout_outcome', 'bank_down', retailer.id);
    await requestSamplePayout(retailer, 50_000);
    await requestSamplePayout(retailer, 50_000);
  },
};
