import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {callFunction} from '@api/call';
import {endSession} from '@api/sign-out';
import {useProfile} from '@providers/profile.context';
import {useClientRef} from '@shared/checkout/client-ref';
import {PinSheet} from '@shared/checkout/PinConfirmation';
import {useSessionStore} from '@store/session.store';

export function DeleteAccountSheet({onClose}: {onClose(): void}) {
  const {t} = useTranslation();
  const {shop_name, mobile} = useProfile();
  const clientRef = useClientRef();
  const deletion = useMutation({
    mutationFn: (pin: string) =>
      callFunction('deleteAccount', {client_ref: clientRef, pin}),
    async onSuccess({status}) {
      if (status === 'closing') return onClose();
      await endSession();
      // Set separately, because the profile listener may have ended the session first.
      useSessionStore.setState({signOutReason: 'account_deleted'});
    },
  });
  return (
    <PinSheet
      title={t('profile.deletion.title')}
      rows={[
        {label: t('common.fields.shopName'), value: shop_name},
        {label: t('common.fields.mobile'), value: mobile},
      ]}
      confirmTitle={t('profile.deletion.confirm')}
      confirmVariant="danger"
      error={deletion.error}
      isPending={deletion.isPending}
      onConfirm={deletion.mutate}
      onClose={onClose}
    />
  );
}
