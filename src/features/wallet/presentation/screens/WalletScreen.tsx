import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Tabs} from '@components/filters';
import {AppScreen} from '@shared/layout/AppScreen';

import {BalanceHeader} from '../components/BalanceHeader';
import {CouponList} from '../components/CouponList';
import {LedgerList} from '../components/LedgerList';
import {PayoutList} from '../components/PayoutList';
import {TopupList} from '../components/TopupList';
import {useRefreshOnWalletChange} from '../hooks/useRefreshOnWalletChange';

const LISTS_BY_TAB = {
  ledger: LedgerList,
  topups: TopupList,
  payouts: PayoutList,
  coupons: CouponList,
};
type WalletTab = keyof typeof LISTS_BY_TAB;
const TABS = Object.keys(LISTS_BY_TAB) as WalletTab[];

export function WalletScreen() {
  const {t} = useTranslation();
  const [tab, setTab] = useState<WalletTab>('ledger');
  const List = LISTS_BY_TAB[tab];
  useRefreshOnWalletChange();

  const header = (
    <>
      <BalanceHeader />
      <Tabs
        label={t('wallet.title')}
        options={TABS.map(value => ({value, label: t(`wallet.tabs.${value}`)}))}
        value={tab}
        onChange={setTab}
      />
    </>
  );
  return (
    <AppScreen title={t('wallet.title')} layout="list">
      <List header={header} />
    </AppScreen>
  );
}
