import {useTranslation} from 'react-i18next';

import {callFunction} from '@api/call';
import {useCall} from '@api/useCall';
import {Banner, Button} from '@components/ui';
import type {TopupRequest} from '@contract';
import {ErrorBanner} from '@shared/errors/ErrorBanner';
import {TakeBackButton} from '@shared/requests/TakeBackButton';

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
  return (
    <TakeBackButton
      message={t('wallet.topup.cancelMessage')}
      cancelRequest={() => callFunction('cancelTopup', {topup_id: topup.id})}
    />
  );
}
