import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button, Skeleton} from '@components/ui';
import {formatRupees} from '@contract';
import {useWallet} from '@shared/business/useWallet';
import {WalletNotices} from '@shared/business/WalletNotices';
import {OwedDuesRows} from '@shared/dues/DuesRows';
import {HeroCard} from '@shared/layout/HeroCard';
import {QueryView} from '@shared/layout/QueryView';
import {useAppNavigation} from '@shared/routes';

export function BalanceHeader() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  return (
    <>
      <QueryView
        query={useWallet()}
        skeleton={<Skeleton rowCount={1} rowHeight={97} />}>
        {wallet =>
          wallet && (
            <HeroCard
              label={t('wallet.balance')}
              figure={formatRupees(wallet.balance_paise)}
            />
          )
        }
      </QueryView>
      <WalletNotices />
      <OwedDuesRows />
      <View className="flex-row flex-wrap gap-2">
        <Button
          className="flex-auto"
          title={t('wallet.topup.title')}
          onPress={() => navigation.navigate('Topup')}
        />
        <Button
          className="flex-auto"
          variant="secondary"
          title={t('wallet.payout.title')}
          onPress={() => navigation.navigate('Payout')}
        />
      </View>
    </>
  );
}
