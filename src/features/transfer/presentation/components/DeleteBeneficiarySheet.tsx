import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {callFunction} from '@api/call';
import {refreshCallQuery} from '@api/useCall';
import {ConfirmSheet} from '@components/ui';
import type {BeneficiarySummary} from '@contract';
import {ErrorBanner} from '@shared/errors/ErrorBanner';

interface DeleteBeneficiarySheetProps {
  beneficiary: BeneficiarySummary;
  onClose(): void;
}

export function DeleteBeneficiarySheet({
  beneficiary,
  onClose,
}: DeleteBeneficiarySheetProps) {
  const {t} = useTranslation();
  const deletion = useMutation({
    async mutationFn() {
      await callFunction('deleteBeneficiary', {beneficiary_id: beneficiary.id});
      await refreshCallQuery('lookUpRemitter');
    },
    onSuccess: onClose,
  });
  return (
    <ConfirmSheet
      title={t('transfer.deleteTitle')}
      message={t('transfer.deleteMessage', {
        name: beneficiary.name,
        last4: beneficiary.account_last4,
      })}
      confirm={{
        title: t('transfer.delete'),
        variant: 'danger',
        loading: deletion.isPending,
        onPress: deletion.mutate,
      }}
      onClose={onClose}>
      <ErrorBanner error={deletion.error} />
    </ConfirmSheet>
  );
}
