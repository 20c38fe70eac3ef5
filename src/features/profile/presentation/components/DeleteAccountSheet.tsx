import {useTranslation} from 'react-i18next';

import {deleteAccount} from '@api/delete-account';
import {useProfile} from '@providers/profile.context';
import {useClientRef} from '@shared/checkout/client-ref';
import {PinActionSheet} from '@shared/checkout/PinActionSheet';

export function DeleteAccountSheet({onClose}: {onClose(): void}) {
  const {t} = useTranslation();
  const {id, shop_name, mobile} = useProfile();
  const clientRef = useClientRef();
  return (
    <PinActionSheet
      title={t('profile.deletion.title')}
      rows={[
        {label: t('common.fields.shopName'), value: shop_name},
        {label: t('common.fields.mobile'), value: mobile},
      ]}
      confirmTitle={t('profile.deletion.confirm')}
      confirmVariant="danger"
      action={pin => deleteAccount(id, {client_ref: clientRef, pin})}
      onClose={onClose}
    />
  );
}
