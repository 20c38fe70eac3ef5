import {defineCollection, type Expiring} from './collection';

/** `deletions/{uid}`: server-only. */
export interface Deletion {
  user_id: string;
  /** `null` if the account was closed because its mobile's owner claimed the number. */
  client_ref: string | null;
  /** `closing` waits for payouts. `erasing` follows the close of the account. */
  stage: 'closing' | 'erasing' | 'done';
  stage_started_at: number;
}

export const deletionsCollection = defineCollection<Deletion>('deletions');

/** `panLocks/{keyed hash}`: serialises the approvals of one PAN. */
export const panLocksCollection = defineCollection<Expiring>('panLocks');

/** `restrictedPans/{keyed hash}`: only an admin can approve this PAN. It names no account. */
export const restrictedPansCollection = defineCollection<{is_restricted: true}>(
  'restrictedPans',
);
