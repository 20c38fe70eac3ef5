import type {CallInput} from '@contract';
import {useSessionStore} from '@store/session.store';

import {callFunction} from './call';
import {isReplyLost, LostChangeError} from './errors';
import {endSession} from './sign-out';

/** Set apart from `endSession`, because the profile listener may have ended the session first. */
function recordDeletion(): void {
  useSessionStore.setState({
    signOutReason: 'account_deleted',
    closingUserId: null,
  });
}

async function checkIsDeleted(user_id: string): Promise<boolean> {
  return (await callFunction('getDeletionStatus', {user_id})).is_deleted;
}

/** Call while signed out. Finds out whether the session of `userId` ended because the account was deleted. */
export async function resolveClosingAccount(userId: string): Promise<boolean> {
  const isDeleted = await checkIsDeleted(userId);
  if (isDeleted) recordDeletion();
  else useSessionStore.setState({closingUserId: null});
  return isDeleted;
}

/** Deletes the signed-in account and signs out, unless the account has to wait for a payout. */
export async function deleteAccount(
  userId: string,
  input: CallInput<'deleteAccount'>,
): Promise<void> {
  // Saved first, because the app may be closed before any reply arrives.
  useSessionStore.setState({closingUserId: userId});
  try {
    const {status} = await callFunction('deleteAccount', input);
    if (status === 'closing') return;
  } catch (error) {
    if (!isReplyLost(error)) throw error;
    const isDeleted = await checkIsDeleted(userId).catch(() => {
      throw new LostChangeError('account', 'unconfirmed');
    });
    if (!isDeleted) throw new LostChangeError('account', 'unchanged');
  }
  await endSession();
  recordDeletion();
}
