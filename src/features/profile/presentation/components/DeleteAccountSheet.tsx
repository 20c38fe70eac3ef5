import {useTranslation} from 'react-i18next';

import {callFunction} from '@api/call';
import {endSession} from '@api/sign-out';
import {useProfile} from '@providers/profile.context';
import {useClientRef} from '@shared/checkout/client-ref';
import {PinActionSheet} from '@shared/checkout/PinActionSheet';
import {useSessionStore} from '@store/session.store';

export function DeleteAccountSheet({onClose}: {onClose(): void}) {
  const {t} = useTranslation();
  const {shop_name, mobile} = useProfile();
  const clientRef = useClientRef();
  const deleteAccount = async (pin: string) => {
    const {status} = await callFunction('deleteAccount', {
      client_ref: clientRef,
      pin,
    });
    if (status === 'closing') return;
    await endSession();
    // Set separately, because the profile listener may have ended the session first.
    useSessionStore.setState({signOutReason: 'account_deleted'});
  };
  return (
    <PinActionSheet
      title={t('profile.deletion.title')}
      rows={[
        {label: t('common.fields.shopName'), value: shop_name},
        {label: t('common.fields.mobile'), value: mobile},
      ]}
      confirmTitle={t('profile.deletion.confirm')}
      confirmVariant="danger"
      action={deleteAccount}
      onClose={onClose}
    />
  );
}
