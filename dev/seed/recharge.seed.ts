import {randomUUID} from 'node:crypto';

import type {FeatureSeed} from './seed.types';

export const SAMPLE_DTH_SUBSCRIBER = {
  service: 'dth',
  number: '01234567890',
  operator_id: 'dish-tv',
  circle_id: null,
} as const;

/** A valid prepaid `recharge` input with a new `client_ref`. */
export function buildRechargeInput(pin: string, amountPaise = 29_900) {
  return {
    client_ref: randomUUID(),
    pin,
    service: 'recharge',
    number: '8123456789',
    operator_id: 'jio',
    circle_id: 'maharashtra',
    amount_paise: amountPaise,
  } as const;
}

export const rechargeSeed: FeatureSeed = {
  async seedDay({retailer}, dayIndex) {
    if (dayIndex % 4 === 0)
      await retailer.call('recharge', buildRechargeInput(retailer.pin));
    if (dayIndex % 9 === 1) {
      await retailer.call('recharge', {
        ...buildRechargeInput(retailer.pin, 39_900),
        ...SAMPLE_DTH_SUBSCRIBER,
      });
    }
  },
};
