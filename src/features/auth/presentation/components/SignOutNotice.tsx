import {skipToken, useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {resolveSignOutReason} from '@api/delete-account';
import {Banner} from '@components/ui';
import {useSessionStore} from '@store/session.store';

const MESSAGE_KEYS = {
  session_ended: 'refusals.session_ended',
  account_disabled: 'refusals.account_disabled',
  account_deleted: 'profile.deletion.deleted',
  mobile_claimed: 'identity.claim.displaced',
} as const;

/** Why the last session ended, unless the user ended it. */
export function SignOutNotice() {
  const {t} = useTranslation();
  const signOutReason = useSessionStore(state => state.signOutReason);
  const changedSecret = useSessionStore(state => state.changedSecret);
  const isResetUnconfirmed = useSessionStore(state => state.isResetUnconfirmed);
  const closingUserId = useSessionStore(state => state.closingUserId);
  const claimableUserId = useSessionStore(state => state.claimableUserId);
  const userId = closingUserId ?? claimableUserId;
  const deletionCheck = useQuery({
    queryKey: ['signOutReason', userId],
    queryFn: userId ? () => resolveSignOutReason(userId) : skipToken,
  });

  if (closingUserId)
    return (
      <Banner
        tone="pending"
        message={t('identity.checkingDeletion')}
        actions={
          deletionCheck.isError
            ? [{title: t('common.retry'), onPress: deletionCheck.refetch}]
            : []
        }
      />
    );
  if (changedSecret && isResetUnconfirmed)
    return (
      <Banner tone="pending" message={t('identity.unconfirmed.password')} />
    );
  if (changedSecret)
    return (
      <Banner tone="success" message={t(`identity.changed.${changedSecret}`)} />
    );
  return (
    signOutReason && (
      <Banner tone="pending" message={t(MESSAGE_KEYS[signOutReason])} />
    )
  );
}
