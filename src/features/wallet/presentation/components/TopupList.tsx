import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {usePagedList} from '@api/usePagedList';
import {ListRow} from '@components/ui';
import {formatIst, formatRupees, type TopupRequest} from '@contract';
import {useProfile} from '@providers/profile.context';
import {PagedList} from '@shared/layout/PagedList';
import {useAppNavigation} from '@shared/routes';
import {useLanguage} from '@store/preferences.store';

import {getOwnTopupsSource} from '../../data/wallet.sources';
import {getTopupState} from '../../domain/topup';
import {REASON_ICONS, STATE_TONES, TOPUP_ICONS} from '../appearance';

function TopupRow({topup}: {topup: TopupRequest}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const state = getTopupState(topup);
  const time = formatIst(topup.created_at, 'shortDateTime', useLanguage());
  return (
    <ListRow
      icon={TOPUP_ICONS[topup.mode]}
      title={t(`wallet.topup.modes.${topup.mode}`)}
      subtitle={topup.reason ? `${time}\n${topup.reason}` : time}
      value={formatRupees(topup.amount_paise)}
      pill={{
        label: t(`wallet.topup.states.${state}`),
        tone: STATE_TONES[state],
      }}
      onPress={() => navigation.push('TopupDetails', {topupId: topup.id})}
    />
  );
}

export function TopupList({header}: {header: ReactNode}) {
  const {t} = useTranslation();
  const list = usePagedList(getOwnTopupsSource(useProfile().id));
  return (
    <PagedList
      list={list}
      header={header}
      renderItem={topup => <TopupRow topup={topup} />}
      empty={{
        icon: REASON_ICONS.topup,
        title: t('wallet.topup.emptyTitle'),
        message: t('wallet.topup.emptyMessage'),
      }}
    />
  );
}
