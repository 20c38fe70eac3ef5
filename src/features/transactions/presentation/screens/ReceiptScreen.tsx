import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {Skeleton} from '@components/ui';
import {useProfile} from '@providers/profile.context';
import {useCurrentTransaction} from '@shared/cash/useCurrentTransaction';
import {useResultDelivery} from '@shared/checkout/useResultDelivery';
import {AppScreen} from '@shared/layout/AppScreen';
import {DocumentView} from '@shared/layout/DocumentView';
import type {RouteProps} from '@shared/routes';

import {OwnReceipt} from '../components/OwnReceipt';
import {ReceiptDetails} from '../components/ReceiptDetails';

export function ReceiptScreen({route}: RouteProps<'Receipt'>) {
  const {t} = useTranslation();
  const {
    transactionId,
    transaction: initial,
    account,
    counterStatus,
  } = route.params;
  const callResult = useMemo(
    () => initial && counterStatus && {...initial, status: counterStatus},
    [initial, counterStatus],
  );
  useResultDelivery(callResult);
  const current = useCurrentTransaction(transactionId, initial, callResult);

  if (useProfile().id === current.data?.user_id) {
    return (
      <OwnReceipt
        visit={route.params.visit}
        savesAccount={route.params.savesAccount}
        transaction={current.data}
        checkoutResult={callResult ? {transaction: callResult, account} : null}
      />
    );
  }
  return (
    <AppScreen title={t('receipt.title')}>
      <DocumentView
        query={current}
        skeleton={<Skeleton rowCount={1} rowHeight={320} />}>
        {transaction => <ReceiptDetails transaction={transaction} />}
      </DocumentView>
    </AppScreen>
  );
}
