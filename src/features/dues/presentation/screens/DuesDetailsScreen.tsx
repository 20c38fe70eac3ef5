import {useTranslation} from 'react-i18next';

import {usePagedList} from '@api/usePagedList';
import {Button} from '@components/ui';
import {formatRupees} from '@contract';
import {AppScreen} from '@shared/layout/AppScreen';
import {HeroCard} from '@shared/layout/HeroCard';
import {PagedList} from '@shared/layout/PagedList';
import {REASON_ICONS} from '@shared/requests/appearance';
import type {RouteProps} from '@shared/routes';
import {PartyRow} from '@shared/users/PartyRow';

import {getDuesEntriesSource} from '../../data/dues-entries.sources';
import {DuesEntryRow} from '../components/DuesEntryRow';
import {useDues} from '../hooks/useDues';

/** The figure and the history that both sides see. */
export function DuesDetailsScreen({
  navigation,
  route,
}: RouteProps<'DuesDetails'>) {
  const {t} = useTranslation();
  const {pair} = route.params;
  const {query, side, party} = useDues(pair);
  const entries = usePagedList(getDuesEntriesSource(pair));
  const duePaise = query.data?.due_paise ?? 0;
  return (
    <AppScreen
      title={t('dues.title')}
      layout="list"
      footer={
        duePaise > 0 && (
          <Button
            title={t(`dues.${side}.action`)}
            onPress={() => navigation.navigate('DuesPayment', {pair})}
          />
        )
      }>
      <PagedList
        list={entries}
        header={
          query.data && (
            <>
              <PartyRow party={party} />
              <HeroCard
                label={t(`dues.${side}.figure`)}
                figure={formatRupees(duePaise)}
              />
            </>
          )
        }
        renderItem={entry => <DuesEntryRow entry={entry} />}
        empty={{icon: REASON_ICONS.repayment, title: t('dues.emptyTitle')}}
      />
    </AppScreen>
  );
}
