import {randomUUID} from 'node:crypto';

import type {TopupTerms} from '@contract';

import type {SampleUser} from './sample-user';
import type {FeatureSeed} from './seed.types';
import {buildConfirmation} from './wallet.seed';

const LOAN_DAY_INDEX = 15;
const COLLECTION_DAY_INDEX = 16;
const REPAYMENT_DAY_INDEX = 18;

interface AgentPair {
  distributor: SampleUser;
  retailer: SampleUser;
}

/** A valid `collectDues` with a new `client_ref`. */
export function buildCollectionInput(
  {distributor, retailer}: AgentPair,
  amountPaise: number,
) {
  return {
    ...buildConfirmation(distributor),
    user_id: retailer.id,
    amount_paise: amountPaise,
  };
}

/** A valid `sendToRetailer` with a new `client_ref`. */
export function buildSendInput(
  pair: AgentPair,
  amountPaise: number,
  terms: TopupTerms,
) {
  return {...buildCollectionInput(pair, amountPaise), terms};
}

/** A valid `repayDues` with a new `client_ref`. */
export function buildRepaymentInput(
  {distributor, retailer}: AgentPair,
  amountPaise: number,
) {
  return {
    ...buildConfirmation(retailer),
    lender_id: distributor.id,
    amount_paise: amountPaise,
  };
}

/** A valid `requestTopup` without a UTR, with a new `client_ref`. */
export function buildTermsRequestInput(amountPaise: number, terms: TopupTerms) {
  return {
    client_ref: randomUUID(),
    mode: 'manual',
    amount_paise: amountPaise,
    terms,
  } as const;
}

export function sendOnCredit(pair: AgentPair, amountPaise: number) {
  return pair.distributor.call(
    'sendToRetailer',
    buildSendInput(pair, amountPaise, 'credit'),
  );
}

export const duesSeed: FeatureSeed = {
  async seedDay(context, dayIndex) {
    const {distributor, retailer} = context;
    if (dayIndex === LOAN_DAY_INDEX) await sendOnCredit(context, 500_000);
    if (dayIndex === COLLECTION_DAY_INDEX)
      await distributor.call(
        'collectDues',
        buildCollectionInput(context, 200_000),
      );
    if (dayIndex === REPAYMENT_DAY_INDEX)
      await retailer.call('repayDues', buildRepaymentInput(context, 100_000));
  },
};
