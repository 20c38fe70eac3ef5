import {randomUUID} from 'node:crypto';

import {type CompanyEntryKind, istDay} from '@contract';
import {sumJournal} from '@server/money/journal/totals';

import type {FeatureSeed} from './seed.types';

const SAMPLE_ENTRIES: [
  kind: CompanyEntryKind,
  partnerId: string | null,
  amountPaise: number,
][] = [
  ['opening_balance', null, 100_000_000],
  ['bank_to_partner', 'sample-bank', 30_000_000],
  ['bank_to_partner', 'sample-bills', 10_000_000],
  ['bank_to_partner', 'sample-recharge', 5_000_000],
  ['bank_to_partner', 'sample-pan', 1_000_000],
  ['bank_to_partner', 'sample-payouts', 5_000_000],
];

/** It runs after the other seeds, so that the totals cover all of their entries. */
export const companySeed: FeatureSeed = {
  async seedBeforeHistory({admin, dependencies}) {
    for (const [kind, partner_id, amount_paise] of SAMPLE_ENTRIES)
      await admin.call('recordCompanyEntry', {
        client_ref: randomUUID(),
        pin: admin.pin,
        kind,
        partner_id,
        amount_paise,
        day: istDay(dependencies.clock.now()),
        reason: 'Sample entry',
      });
  },
  seedAfterHistory: ({dependencies}) => sumJournal(dependencies),
};
