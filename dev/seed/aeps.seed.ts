import {randomUUID} from 'node:crypto';

import {createSampleCapture} from '../devices/sample-capture';
import type {FeatureSeed} from './seed.types';

/** A published sample number. */
export const SAMPLE_AADHAAR = '234123412346';

/** A valid `aepsTxn` withdrawal with a new `client_ref`. */
export function buildWithdrawalInput(amountPaise = 100_000) {
  return {
    client_ref: randomUUID(),
    service: 'aeps_cw',
    aadhaar: SAMPLE_AADHAAR,
    bank_id: '607094',
    amount_paise: amountPaise,
    pid_xml: createSampleCapture(),
    consent: true,
    location: {latitude: 18.52, longitude: 73.85},
  } as const;
}

export const aepsSeed: FeatureSeed = {
  seedDay: ({retailer}, dayIndex) =>
    retailer.call(
      'aepsTxn',
      buildWithdrawalInput((((dayIndex * 5) % 8) + 1) * 50_000),
    ),
};
