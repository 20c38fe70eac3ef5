import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {usePagedList} from '@api/usePagedList';
import {Button} from '@components/ui';
import {type DuesEntry, formatRupees, istDay, MINUTE_MS} from '@contract';
import {AppScreen} from '@shared/layout/AppScreen';
import {HeroCard} from '@shared/layout/HeroCard';
import {PagedList} from '@shared/layout/PagedList';
import {REASON_ICONS} from '@shared/requests/appearance';
import type {RouteProps} from '@shared/routes';
import {PartyRow} from '@shared/users/PartyRow';
import {useNow} from '@utils/useNow';

import {getDuesEntriesSource} from '../../data/dues-entries.sources';
import {isUndoableCollection} from '../../domain/undoable-collection';
import {DuesEntryRow} from '../components/DuesEntryRow';
import {UndoCollectionSheet} from '../components/UndoCollectionSheet';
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
  const today = istDay(useNow(MINUTE_MS));
  const [entryToUndo, setEntryToUndo] = useState<DuesEntry | null>(null);
  const canUndo = (entry: DuesEntry) =>
    side === 'lender' && isUndoableCollection(entry, entries.data ?? [], today);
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
        renderItem={entry => (
          <DuesEntryRow
            entry={entry}
            onUndo={canUndo(entry) ? () => setEntryToUndo(entry) : undefined}
          />
        )}
        empty={{icon: REASON_ICONS.repayment, title: t('dues.emptyTitle')}}
      />
      {entryToUndo && (
        <UndoCollectionSheet
          entry={entryToUndo}
          onClose={() => setEntryToUndo(null)}
        />
      )}
    </AppScreen>
  );
}
