import {type ComponentType, type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Tabs} from '@components/filters';
import {AppScreen} from '@shared/layout/AppScreen';

import {BalanceHeader} from '../components/BalanceHeader';
import {LedgerList} from '../components/LedgerList';

const TABS = ['ledger', 'topups', 'payouts', 'coupons'] as const;
type WalletTab = (typeof TABS)[number];

interface WalletScreenProps {
  /** The tabs that other features supply. */
  lists: Record<
    Exclude<WalletTab, 'ledger'>,
    ComponentType<{header: ReactNode}>
  >;
}

export function WalletScreen({lists}: WalletScreenProps) {
  const {t} = useTranslation();
  const [tab, setTab] = useState<WalletTab>('ledger');
  const List = tab === 'ledger' ? LedgerList : lists[tab];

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
