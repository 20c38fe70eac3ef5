import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button, Skeleton} from '@components/ui';
import {type Transaction, getWalletEffect} from '@contract';
import {useProfile} from '@providers/profile.context';
import {useLiveTransaction} from '@shared/activity/useActivity';
import {useResultDelivery} from '@shared/checkout/useResultDelivery';
import {AppScreen} from '@shared/layout/AppScreen';
import {DocumentView} from '@shared/layout/DocumentView';
import type {RouteProps} from '@shared/routes';

import {ReceiptDetails} from '../components/ReceiptDetails';

/** The label of the button that returns to the form, which checkout keeps in these cases only. */
function getReturnTitleKey({service, status}: Transaction) {
  if (status === 'failed')
    return service.startsWith('aeps_') ? 'receipt.scanAgain' : 'common.retry';
  return getWalletEffect(service) === 'none' ? 'receipt.sameCustomer' : null;
}

export function ReceiptScreen({navigation, route}: RouteProps<'Receipt'>) {
  const {t} = useTranslation();
  const {
    transactionId,
    transaction: initial,
    account,
    isFresh = false,
  } = route.params;
  useResultDelivery(isFresh ? initial?.client_ref : undefined);
  const live = useLiveTransaction(transactionId);
  const isLiveStale =
    initial && (live.data?.updated_at ?? 0) < initial.updated_at;
  const returnTitleKey = initial && getReturnTitleKey(initial);
  const isOwn = useProfile().id === (initial ?? live.data)?.user_id;

  const helpButton = isOwn && (
    <Button
      variant="link"
      title={t('support.getHelp')}
      onPress={() => navigation.navigate('NewTicket', {transactionId})}
    />
  );

  const footer = isFresh && (
    <View className="flex-row gap-2">
      <Button
        className="flex-auto"
        variant={returnTitleKey ? 'secondary' : 'primary'}
        title={t('common.done')}
        onPress={navigation.popToTop}
      />
      {returnTitleKey && (
        <Button
          className="flex-auto"
          title={t(returnTitleKey)}
          onPress={navigation.goBack}
        />
      )}
    </View>
  );

  return (
    <AppScreen
      title={t('receipt.title')}
      headerAction={helpButton}
      footer={footer}>
      <DocumentView
        query={{...live, data: isLiveStale ? initial : live.data}}
        skeleton={<Skeleton rowCount={1} rowHeight={320} />}>
        {transaction => (
          <ReceiptDetails
            transaction={transaction}
            account={account}
            isFresh={isFresh}
          />
        )}
      </DocumentView>
    </AppScreen>
  );
}
