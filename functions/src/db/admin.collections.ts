import type {WalletAdjustment} from '@contract';

import {defineCollection} from './collection';

export const adjustmentsCollection =
  defineCollection<WalletAdjustment>('adjustments');

/** `slabLocks/{service}`: every edit of a service's slabs writes it, which serialises the edits. */
export const slabLocksCollection = defineCollection<{updated_at: number}>(
  'slabLocks',
);

/** `referralCodes/{code}`: makes a code unique. It is never deleted, so no code is reissued. */
export const referralCodesCollection = defineCollection<{user_id: string}>(
  'referralCodes',
);
