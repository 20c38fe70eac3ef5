import {COMPANY_ACCOUNTS} from '@contract';
import type {Commit} from '@server/db/commit';

import {createLeg} from './legs';
import {postJournal} from './post-journal';

/** Credits the wallet of a new account with a balance from before the journal. */
export async function postOpeningBalance(
  commit: Commit,
  userId: string,
  amountPaise: number,
): Promise<void> {
  await postJournal(commit, {
    refType: 'opening',
    refId: userId,
    legs: [
      createLeg(
        COMPANY_ACCOUNTS.opening,
        `wallet:${userId}`,
        amountPaise,
        'adjustment',
      ),
    ],
  });
}
