import {useTranslation} from 'react-i18next';

import {Banner} from '@components/ui';
import {formatRupees} from '@contract';

import {useWallet} from './useWallet';

/** Says what the agent owes, and what part of the balance a review holds. Renders nothing without either. */
export function WalletNotices() {
  const {t} = useTranslation();
  const {debt_paise = 0, held_paise = 0} = useWallet().data ?? {};
  return (
    <>
      {debt_paise > 0 && (
        <Banner
          tone="danger"
          title={t('wallet.debt.title', {amount: formatRupees(debt_paise)})}
          message={t('wallet.debt.message')}
        />
      )}
      {held_paise > 0 && (
        <Banner
          tone="pending"
          title={t('wallet.held.title', {amount: formatRupees(held_paise)})}
          message={t('wallet.held.message')}
        />
      )}
    </>
  );
}
