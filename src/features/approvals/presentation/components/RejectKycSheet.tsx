import {useTranslation} from 'react-i18next';

import {useCall} from '@api/useCall';
import {ReasonSheet} from '@shared/users/ReasonSheet';

const PRESET_NAMES = ['pan', 'shop'] as const;

export function RejectKycSheet({
  userId,
  onClose,
}: {
  userId: string;
  onClose(): void;
}) {
  const {t} = useTranslation();
  const decideKyc = useCall('decideKyc');
  const rejectKyc = async (reason: string) => {
    await decideKyc.mutateAsync({
      user_id: userId,
      decision: 'rejected',
      reason,
    });
    onClose();
  };
  return (
    <ReasonSheet
      title={t('approvals.rejectTitle')}
      message={t('approvals.kyc.rejectMessage')}
      presets={PRESET_NAMES.map(name => t(`approvals.kyc.reasons.${name}`))}
      confirmTitle={t('approvals.kyc.rejectConfirm')}
      onConfirm={rejectKyc}
      onClose={onClose}
    />
  );
}
