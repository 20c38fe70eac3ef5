import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {usePagedList} from '@api/usePagedList';
import {useProfile} from '@providers/profile.context';
import {PagedList} from '@shared/layout/PagedList';
import {REASON_ICONS} from '@shared/requests/appearance';
import {getOwnTopupsSource} from '@shared/requests/requests.sources';
import {TopupRow} from '@shared/requests/TopupRow';
import {useAppNavigation} from '@shared/routes';

export function TopupList({header}: {header: ReactNode}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const list = usePagedList(getOwnTopupsSource(useProfile().id));
  return (
    <PagedList
      list={list}
      header={header}
      renderItem={topup => (
        <TopupRow
          topup={topup}
          onPress={() => navigation.push('TopupDetails', {topupId: topup.id})}
        />
      )}
      empty={{
        icon: REASON_ICONS.topup,
        title: t('wallet.topup.emptyTitle'),
        message: t('wallet.topup.emptyMessage'),
      }}
    />
  );
}
