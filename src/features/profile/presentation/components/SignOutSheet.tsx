import {useTranslation} from 'react-i18next';

import {endSession} from '@api/sign-out';
import {Banner, ConfirmSheet} from '@components/ui';
import {useSavedReferences} from '@shared/checkout/references.store';

export function SignOutSheet({onClose}: {onClose(): void}) {
  const {t} = useTranslation();
  const hasUnresolvedRequest = useSavedReferences().some(
    ({status}) => status !== 'cancelled',
  );
  return (
    <ConfirmSheet
      title={t('profile.signOutTitle')}
      message={t('profile.signOutMessage')}
      confirm={{title: t('auth.signOut'), onPress: endSession}}
      onClose={onClose}>
      {hasUnresolvedRequest && (
        <Banner tone="pending" message={t('profile.signOutUnresolved')} />
      )}
    </ConfirmSheet>
  );
}
