import {useTranslation} from 'react-i18next';

import {Banner, Button} from '@components/ui';
import {describeRefusal} from '@i18n/messages';
import {WalletNotices} from '@shared/business/WalletNotices';
import {useAppNavigation} from '@shared/routes';

/** Shows the shortfall and leads to a top-up. `onLeave` closes the surrounding sheet. */
export function LowBalanceNotice({
  shortfallPaise,
  onLeave,
}: {
  shortfallPaise: number;
  onLeave(): void;
}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const openTopup = () => {
    onLeave();
    navigation.navigate('Topup', {amountPaise: shortfallPaise});
  };
  return (
    <>
      <Banner
        tone="danger"
        message={describeRefusal({
          reason: 'low_balance',
          shortfall_paise: shortfallPaise,
        })}
      />
      <WalletNotices />
      <Button title={t('checkout.addMoney')} onPress={openTopup} />
    </>
  );
}
