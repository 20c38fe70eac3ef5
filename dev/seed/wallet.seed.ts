import {randomUUID} from 'node:crypto';

import type {Firestore} from 'firebase-admin/firestore';

import {generateDigits} from '../partners/network';
import {readLatestOtp} from '../partners/sms';
import type {SampleUser} from './sample-user';
import type {FeatureSeed} from './seed.types';

export const SAMPLE_PAYOUT_ACCOUNT = {
  account_no: '000011114321',
  ifsc: 'SBIN0001234',
};

const TOPUP_DAY_INDEX = 17;
const PAYOUT_DAY_INDEX = 19;

/** A valid manual `requestTopup` with a new `client_ref` and UTR. */
export function buildDepositInput(amountPaise = 500_000) {
  return {
    client_ref: randomUUID(),
    mode: 'manual',
    amount_paise: amountPaise,
    utr: `SAMPLE${generateDigits(10)}`,
  } as const;
}

/** A new `client_ref` and the PIN of `user`, which every PIN-confirmed call takes. */
export function buildConfirmation(user: SampleUser) {
  return {client_ref: randomUUID(), pin: user.pin};
}

/** Gives `agent` a payout account, through the name check and the OTP. */
export async function addPayoutAccount(
  db: Firestore,
  agent: SampleUser,
  account = SAMPLE_PAYOUT_ACCOUNT,
): Promise<void> {
  const {holder_name} = await agent.call('verifyPayoutAccount', account);
  const otp = (await readLatestOtp(db, agent.mobile)) ?? '';
  await agent.call('savePayoutAccount', {...account, holder_name, otp});
}

export function requestSamplePayout(agent: SampleUser, amountPaise: number) {
  return agent.call('requestPayout', {
    ...buildConfirmation(agent),
    amount_paise: amountPaise,
  });
}

export const walletSeed: FeatureSeed = {
  seedBeforeHistory: ({dependencies, retailer}) =>
    addPayoutAccount(dependencies.db, retailer),

  async seedDay({admin, distributor, retailer}, dayIndex) {
    if (dayIndex === TOPUP_DAY_INDEX) {
      const {id} = await retailer.call(
        'requestTopup',
        buildDepositInput(1_000_000),
      );
      await distributor.call('approveTopup', {
        ...buildConfirmation(distributor),
        topup_id: id,
        decision: 'approved',
      });
    }
    if (dayIndex === PAYOUT_DAY_INDEX) {
      const {id} = await requestSamplePayout(retailer, 600_000);
      await admin.call('claimPayout', {payout_id: id});
      await admin.call('finishPayout', {
        ...buildConfirmation(admin),
        payout_id: id,
        decision: 'paid',
        utr: 'SAMPLE0000000001',
      });
    }
  },

  async seedAfterHistory({admin, distributor, retailer}) {
    await retailer.call('requestTopup', buildDepositInput(300_000));
    await distributor.call('requestTopup', buildDepositInput(5_000_000));
    await requestSamplePayout(retailer, 200_000);
    await admin.call('issueCoupon', {
      ...buildConfirmation(admin),
      user_id: retailer.id,
      value_paise: 10_000,
      valid_day_count: 30,
    });
  },
};
