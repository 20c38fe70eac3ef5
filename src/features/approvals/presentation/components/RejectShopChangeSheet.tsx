import {useTranslation} from 'react-i18next';

import {useCall} from '@api/useCall';
import {ReasonSheet} from '@shared/users/ReasonSheet';

export function RejectShopChangeSheet({
  userId,
  onClose,
}: {
  userId: string;
  onClose(): void;
}) {
  const {t} = useTranslation();
  const rejection = useCall('rejectShopChange', onClose);
  return (
    <ReasonSheet
      title={t('approvals.rejectTitle')}
      message={t('identity.shopChange.rejectMessage')}
      confirmTitle={t('identity.shopChange.rejectConfirm')}
      onConfirm={reason => rejection.mutateAsync({user_id: userId, reason})}
      onClose={onClose}
    />
  );
}
