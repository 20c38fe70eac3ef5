import {randomUUID} from 'node:crypto';

import {SAMPLE_CARD} from '../devices/sample-card';
import type {FeatureSeed} from './seed.types';

const SEED_INTERVAL_DAYS = 3;

/** A valid `matmTxn` input with a new `client_ref`. */
export function buildCardWithdrawalInput(amountPaise = 100_000) {
  return {
    client_ref: randomUUID(),
    amount_paise: amountPaise,
    card: SAMPLE_CARD,
  };
}

export const microAtmSeed: FeatureSeed = {
  async seedDay({retailer}, dayIndex) {
    if (dayIndex % SEED_INTERVAL_DAYS !== 0) return;
    const input = buildCardWithdrawalInput(((dayIndex % 4) + 1) * 100_000);
    await retailer.call('matmTxn', input);
    await retailer.call('finishMatmTxn', {
      client_ref: input.client_ref,
      card_answer: 'approved',
    });
  },
};
