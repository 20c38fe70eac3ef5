import {randomInt, randomUUID} from 'node:crypto';

import type {Firestore} from 'firebase-admin/firestore';

import type {BeneficiarySummary, RemitterSummary} from '@contract';

import {readLatestOtp} from '../partners/sms';
import type {SampleUser} from './sample-user';
import type {FeatureSeed} from './seed.types';

const SAMPLE_REMITTER_MOBILE = '8123456789';
const SEEDED_DAY_INTERVAL = 4;

export const SAMPLE_BENEFICIARY_ACCOUNT = {
  account_no: '000123456789',
  ifsc: 'SBIN0001234',
};

export function generateRemitterMobile(): string {
  return String(randomInt(8_200_000_000, 9_000_000_000));
}

async function fetchGrantedRemitter(
  agent: SampleUser,
  mobile: string,
): Promise<RemitterSummary> {
  const {remitter} = await agent.call('lookUpRemitter', {mobile});
  if (!remitter)
    throw new Error(`Agent ${agent.id} has no access to remitter ${mobile}`);
  return remitter;
}

/** Completes the OTP step at the agent's shop, which registers the remitter if they are new. */
export async function verifySampleRemitter(
  db: Firestore,
  agent: SampleUser,
  mobile: string,
): Promise<RemitterSummary> {
  await agent.call('sendRemitterOtp', {mobile});
  const otp = (await readLatestOtp(db, mobile)) ?? '';
  await agent.call('verifyRemitter', {mobile, otp, name: 'Sample Sender'});
  return fetchGrantedRemitter(agent, mobile);
}

/** Adds a beneficiary under the name that the partner's check returns. */
export async function addSampleBeneficiary(
  agent: SampleUser,
  remitterId: string,
  account = SAMPLE_BENEFICIARY_ACCOUNT,
): Promise<BeneficiarySummary> {
  const input = {...account, remitter_id: remitterId};
  const {account_name} = await agent.call('checkBeneficiaryName', input);
  return agent.call('addBeneficiary', {
    ...input,
    name: account_name ?? 'Sample Holder',
  });
}

/** A valid `sendTransfer` input with a new `client_ref`. */
export function buildTransferInput(
  agent: SampleUser,
  beneficiaryId: string,
  amountPaise = 100_000,
) {
  return {
    client_ref: randomUUID(),
    pin: agent.pin,
    beneficiary_id: beneficiaryId,
    amount_paise: amountPaise,
    mode: 'IMPS',
  } as const;
}

export const transferSeed: FeatureSeed = {
  async seedBeforeHistory({dependencies, retailer}) {
    const {id} = await verifySampleRemitter(
      dependencies.db,
      retailer,
      SAMPLE_REMITTER_MOBILE,
    );
    await addSampleBeneficiary(retailer, id);
  },

  async seedDay({retailer}, dayIndex) {
    if (dayIndex % SEEDED_DAY_INTERVAL !== 0) return;
    const {beneficiaries} = await fetchGrantedRemitter(
      retailer,
      SAMPLE_REMITTER_MOBILE,
    );
    const amountPaise = ((dayIndex % 3) + 1) * 75_000;
    for (const {id} of beneficiaries)
      await retailer.call(
        'sendTransfer',
        buildTransferInput(retailer, id, amountPaise),
      );
  },
};
