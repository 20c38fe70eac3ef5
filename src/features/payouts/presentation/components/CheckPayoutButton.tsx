import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {useTranslation} from 'react-i18next';

import {useCall} from '@api/useCall';
import {Button, Text} from '@components/ui';
import {ErrorBanner} from '@shared/errors/ErrorBanner';

/** Asks the partner about an instant payout. Its listener shows any change. */
export function CheckPayoutButton({payoutId}: {payoutId: string}) {
  const {t} = useTranslation();
  const check = useCall('checkPayout');
  return (
    <>
      <Button
        variant="secondary"
        icon={RefreshCw}
        title={t('receipt.checkNow')}
        loading={check.isPending}
        onPress={() => check.mutate({payout_id: payoutId})}
      />
      <ErrorBanner error={check.error} />
      {check.isSuccess && (
        <Text role="status" variant="small" className="text-center">
          {t('wallet.payout.checked')}
        </Text>
      )}
    </>
  );
}
