import {doc, runTransaction} from 'firebase/firestore';

import {getDatabase} from '@api/firestore-connection';
import {assertOnline} from '@api/online';
import {rethrowReadError} from '@api/sources';
import {
  buildUserSearchTokens,
  type ContactDetails,
  type UserProfile,
} from '@contract';

/** Written in a transaction, because a plain write is queued and sent later when the signal is lost. */
export async function saveContactDetails(
  profile: UserProfile,
  details: ContactDetails,
): Promise<void> {
  assertOnline();
  const userRef = doc(getDatabase(), 'users', profile.id);
  const changes = {
    ...details,
    search_tokens: buildUserSearchTokens({...profile, ...details}),
  };
  await runTransaction(
    getDatabase(),
    async transaction => transaction.update(userRef, changes),
    {maxAttempts: 1},
  ).catch(rethrowReadError);
}
