import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useCall} from '@api/useCall';
import {Banner, Button, ConfirmSheet} from '@components/ui';
import type {TopupRequest} from '@contract';
import {ErrorBanner} from '@shared/errors/ErrorBanner';

/** Asks the partner. The agent's own word never confirms a payment. */
export function CheckPaymentButton({topup}: {topup: TopupRequest}) {
  const {t} = useTranslation();
  const check = useCall('checkTopup');
  return (
    <>
      <Button
        variant="secondary"
        title={t('wallet.topup.check')}
        loading={check.isPending}
        onPress={() => check.mutate({topup_id: topup.id})}
      />
      {check.data?.qr?.is_paid === false && (
        <Banner tone="neutral" message={t('wallet.topup.notReceived')} />
      )}
      <ErrorBanner error={check.error} />
    </>
  );
}

export function CancelTopupButton({topup}: {topup: TopupRequest}) {
  const {t} = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const cancel = useCall('cancelTopup');
  return (
    <>
      <Button
        variant="link"
        title={t('wallet.topup.cancel')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('wallet.topup.cancelTitle')}
          message={t('wallet.topup.cancelMessage')}
          confirm={{
            title: t('wallet.topup.cancelConfirm'),
            variant: 'danger',
            loading: cancel.isPending,
            onPress: () => cancel.mutate({topup_id: topup.id}),
          }}
          onClose={() => setIsConfirming(false)}>
          <ErrorBanner error={cancel.error} />
        </ConfirmSheet>
      )}
    </>
  );
}
