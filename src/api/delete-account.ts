import type {CallInput, DeletionStatus} from '@contract';
import {type SignOutReason, useSessionStore} from '@store/session.store';

import {callFunction} from './call';
import {isReplyLost, LostChangeError} from './errors';
import {endSession} from './sign-out';

/** Set apart from `endSession`, because the profile listener may have ended the session first. */
function recordSignOutReason(signOutReason: SignOutReason | null): void {
  useSessionStore.setState({
    signOutReason,
    closingUserId: null,
    claimableUserId: null,
  });
}

function fetchDeletionStatus(user_id: string): Promise<DeletionStatus> {
  return callFunction('getDeletionStatus', {user_id});
}

/** Call while signed out. Finds out whether the session of `userId` ended because the account was deleted. */
export async function resolveSignOutReason(
  userId: string,
): Promise<DeletionStatus> {
  const status = await fetchDeletionStatus(userId);
  if (status.is_mobile_claimed) recordSignOutReason('mobile_claimed');
  else if (status.is_deleted) recordSignOutReason('account_deleted');
  else recordSignOutReason(useSessionStore.getState().signOutReason);
  return status;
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
    const {is_deleted} = await fetchDeletionStatus(userId).catch(() => {
      throw new LostChangeError('account', 'unconfirmed');
    });
    if (!is_deleted) throw new LostChangeError('account', 'unchanged');
  }
  await endSession();
  recordSignOutReason('account_deleted');
}
