import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {usePagedList} from '@api/usePagedList';
import type {DuesPair, LedgerEntry} from '@contract';
import {useProfile} from '@providers/profile.context';
import {PagedList} from '@shared/layout/PagedList';
import {REASON_ICONS} from '@shared/requests/appearance';
import {useAppNavigation} from '@shared/routes';

import {getLedgerSource} from '../../data/wallet.sources';
import {EntryCauseSheet} from './EntryCauseSheet';
import {LedgerRow} from './LedgerRow';

function getRepaymentPair({
  type,
  user_id,
  party_id = '',
}: LedgerEntry): DuesPair {
  return type === 'credit'
    ? {lender_id: user_id, user_id: party_id}
    : {lender_id: party_id, user_id};
}

export function LedgerList({header}: {header: ReactNode}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const list = usePagedList(getLedgerSource(useProfile().id));
  const [sheetEntry, setSheetEntry] = useState<LedgerEntry | null>(null);

  const openCause = (entry: LedgerEntry) => {
    switch (entry.ref_type) {
      case 'transaction':
        return navigation.push('Receipt', {transactionId: entry.ref_id});
      case 'topup':
        return navigation.push('TopupDetails', {topupId: entry.ref_id});
      case 'tax':
        return navigation.push('Tax');
      case 'repayment':
        return navigation.push('DuesDetails', {pair: getRepaymentPair(entry)});
      case 'payout':
        return navigation.push('PayoutDetails', {payoutId: entry.ref_id});
      case 'earnings':
        return navigation.push('Earnings');
      default:
        return setSheetEntry(entry);
    }
  };

  return (
    <>
      <PagedList
        list={list}
        header={header}
        renderItem={entry => (
          <LedgerRow entry={entry} onPress={() => openCause(entry)} />
        )}
        empty={{
          icon: REASON_ICONS.txn,
          title: t('wallet.ledger.emptyTitle'),
          message: t('wallet.ledger.emptyMessage'),
        }}
      />
      {sheetEntry && (
        <EntryCauseSheet
          entry={sheetEntry}
          onClose={() => setSheetEntry(null)}
        />
      )}
    </>
  );
}
