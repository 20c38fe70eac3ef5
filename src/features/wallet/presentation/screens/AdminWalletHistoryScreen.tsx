import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {usePagedList} from '@api/usePagedList';
import {Tabs} from '@components/filters';
import type {LedgerEntry} from '@contract';
import {AppScreen} from '@shared/layout/AppScreen';
import {PagedList} from '@shared/layout/PagedList';
import {REASON_ICONS} from '@shared/requests/appearance';
import {getOwnTopupsSource} from '@shared/requests/requests.sources';
import {TopupRow} from '@shared/requests/TopupRow';
import {type RouteProps, useAppNavigation} from '@shared/routes';
import {useUserName} from '@shared/users/useUser';

import {getLedgerSource} from '../../data/wallet.sources';
import {LedgerRow} from '../components/LedgerRow';

const TABS = ['ledger', 'topups'] as const;

interface AgentListProps {
  userId: string;
  header: ReactNode;
}

function AgentLedgerList({userId, header}: AgentListProps) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const list = usePagedList({...getLedgerSource(userId), isSaved: false});

  const openCause = ({ref_type, ref_id}: LedgerEntry) => {
    switch (ref_type) {
      case 'transaction':
        return navigation.push('Receipt', {transactionId: ref_id});
      case 'topup':
        return navigation.push('TopupReview', {topupId: ref_id});
      case 'tax':
        return navigation.push('AdminUserTax', {userId});
      case 'payout':
        return navigation.push('AdminPayout', {payoutId: ref_id});
      default:
        return navigation.push('AdminAudit', {userId});
    }
  };

  return (
    <PagedList
      list={list}
      header={header}
      empty={{icon: REASON_ICONS.txn, title: t('wallet.ledger.emptyTitle')}}
      renderItem={entry => (
        <LedgerRow entry={entry} onPress={() => openCause(entry)} />
      )}
    />
  );
}

function AgentTopupList({userId, header}: AgentListProps) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const list = usePagedList({...getOwnTopupsSource(userId), isSaved: false});
  return (
    <PagedList
      list={list}
      header={header}
      empty={{icon: REASON_ICONS.topup, title: t('wallet.topup.emptyTitle')}}
      renderItem={topup => (
        <TopupRow
          topup={topup}
          onPress={() => navigation.push('TopupReview', {topupId: topup.id})}
        />
      )}
    />
  );
}

/** An agent's ledger and top-ups, for an admin who answers a question about them. */
export function AdminWalletHistoryScreen({
  route,
}: RouteProps<'AdminWalletHistory'>) {
  const {t} = useTranslation();
  const {userId} = route.params;
  const [tab, setTab] = useState<(typeof TABS)[number]>('ledger');
  const List = tab === 'ledger' ? AgentLedgerList : AgentTopupList;
  const tabs = (
    <Tabs
      label={t('wallet.history')}
      options={TABS.map(value => ({value, label: t(`wallet.tabs.${value}`)}))}
      value={tab}
      onChange={setTab}
    />
  );
  return (
    <AppScreen title={useUserName(userId)} layout="list">
      <List userId={userId} header={tabs} />
    </AppScreen>
  );
}
