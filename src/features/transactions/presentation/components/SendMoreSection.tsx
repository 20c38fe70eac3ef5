import {useTranslation} from 'react-i18next';

import {Button} from '@components/ui';
import {SERVICE_ICONS} from '@shared/activity/appearance';
import type {CustomerVisit} from '@shared/checkout/visit';
import {TransferTotalCard} from '@shared/receipt/TransferTotalCard';
import {useAppNavigation} from '@shared/routes';

/** Starts the same sender's next transfer, and totals their cash from the second one on. */
export function SendMoreSection({visit}: {visit: CustomerVisit}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <>
      {visit.transactionIds.length > 1 && (
        <TransferTotalCard transactionIds={visit.transactionIds} />
      )}
      <Button
        variant="secondary"
        icon={SERVICE_ICONS.dmt}
        title={t('transfer.visit.sendMore')}
        onPress={() => {
          navigation.popToTop();
          navigation.navigate('Transfer', {visit});
        }}
      />
    </>
  );
}
