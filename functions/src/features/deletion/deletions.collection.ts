import {defineCollection} from '@server/db/collection';

/** `deletions/{uid}`: server-only. */
export interface Deletion {
  user_id: string;
  client_ref: string;
  /** `closing` waits for payouts. `erasing` follows the close of the account. */
  stage: 'closing' | 'erasing' | 'done';
  stage_started_at: number;
}

export const deletionsCollection = defineCollection<Deletion>('deletions');
