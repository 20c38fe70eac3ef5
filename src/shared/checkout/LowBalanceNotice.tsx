import {useTranslation} from 'react-i18next';

import {getRefusalDetails} from '@api/errors';
import {Banner, Button} from '@components/ui';
import {describeRefusal} from '@i18n/messages';
import {useWallet} from '@shared/business/useWallet';
import {WalletNotices} from '@shared/business/WalletNotices';
import {useAppNavigation} from '@shared/routes';

/** Shows the balance and the shortfall, and leads to a top-up. `onLeave` closes the surrounding sheet. */
export function LowBalanceNotice({
  shortfallPaise,
  error,
  onLeave,
}: {
  shortfallPaise: number;
  /** The server's refusal, if there was one. Its balance can be newer than the wallet listener's. */
  error?: unknown;
  onLeave(): void;
}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const wallet = useWallet().data;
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
          balance_paise:
            getRefusalDetails(error)?.balance_paise ?? wallet?.balance_paise,
          shortfall_paise: shortfallPaise,
        })}
      />
      <WalletNotices />
      <Button title={t('checkout.addMoney')} onPress={openTopup} />
    </>
  );
}
