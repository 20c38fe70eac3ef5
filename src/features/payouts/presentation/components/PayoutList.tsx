import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {usePagedList} from '@api/usePagedList';
import {useProfile} from '@providers/profile.context';
import {PagedList} from '@shared/layout/PagedList';
import {REASON_ICONS} from '@shared/requests/appearance';
import {getOwnPayoutsSource} from '@shared/requests/requests.sources';

import {PayoutRow} from './PayoutRow';

export function PayoutList({header}: {header: ReactNode}) {
  const {t} = useTranslation();
  const list = usePagedList(getOwnPayoutsSource(useProfile().id));
  return (
    <PagedList
      list={list}
      header={header}
      renderItem={payout => <PayoutRow payout={payout} />}
      empty={{
        icon: REASON_ICONS.payout,
        title: t('wallet.payout.emptyTitle'),
        message: t('wallet.payout.emptyMessage'),
      }}
    />
  );
}
