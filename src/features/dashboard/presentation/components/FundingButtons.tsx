import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '@components/ui';
import {formatRupees} from '@contract';
import {useWallet} from '@shared/business/useWallet';
import {useAppNavigation} from '@shared/routes';

/** A distributor's Send money and Dues. The total is on the wallet, so it costs no read. */
export function FundingButtons() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const lentPaise = useWallet().data?.lent_paise;
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        className="grow"
        title={t('dues.send.title')}
        onPress={() => navigation.navigate('SendMoney')}
      />
      <Button
        className="grow"
        variant="secondary"
        title={
          lentPaise
            ? t('dues.titleWithTotal', {amount: formatRupees(lentPaise)})
            : t('dues.title')
        }
        onPress={() => navigation.navigate('Dues')}
      />
    </View>
  );
}
