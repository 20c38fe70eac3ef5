import Landmark from 'lucide-react-native/icons/landmark';
import {useTranslation} from 'react-i18next';

import {useCallQuery} from '@api/useCall';
import {MessageCard} from '@components/ui';
import {toRupeesText} from '@contract';
import {useWallet} from '@shared/business/useWallet';
import {AppScreen} from '@shared/layout/AppScreen';
import {QueryView} from '@shared/layout/QueryView';
import type {RouteProps} from '@shared/routes';

import {PayoutForm} from '../components/PayoutForm';

export function PayoutScreen({
  navigation,
  route: {params},
}: RouteProps<'Payout'>) {
  const {t} = useTranslation();
  const wallet = useWallet();
  const accountQuery = useCallQuery('getPayoutAccount', {});
  const account = accountQuery.data?.account;

  if (account && wallet.data) {
    return (
      <PayoutForm
        account={account}
        wallet={wallet.data}
        initialAmountText={params ? toRupeesText(params.amountPaise) : ''}
      />
    );
  }
  return (
    <AppScreen requiresNetwork title={t('wallet.payout.title')}>
      <QueryView<unknown> query={account ? wallet : accountQuery}>
        {() => (
          <MessageCard
            icon={Landmark}
            tone="primary"
            title={t('wallet.payout.noAccountTitle')}
            message={t('wallet.payout.ownAccountOnly')}
            action={{
              title: t('wallet.payout.addAccount'),
              variant: 'primary',
              onPress: () => navigation.navigate('PayoutAccount'),
            }}
          />
        )}
      </QueryView>
    </AppScreen>
  );
}
