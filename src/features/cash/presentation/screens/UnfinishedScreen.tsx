import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';

import {MessageCard} from '@components/ui';
import {useUnfinished} from '@shared/cash/useUnfinished';
import {AppScreen} from '@shared/layout/AppScreen';
import {QueryView} from '@shared/layout/QueryView';
import {StaleDataBanner} from '@shared/layout/StaleDataBanner';

import {UnfinishedCard} from '../components/UnfinishedCard';
import {useStableRows} from '../hooks/useStableRows';

const CONTENT_STYLE = {
  gap: 12,
  paddingHorizontal: 20,
  paddingTop: 8,
  paddingBottom: 24,
};

export function UnfinishedScreen() {
  const {t} = useTranslation();
  const unfinished = useUnfinished();
  const rows = useStableRows(unfinished.data ?? []);
  return (
    <AppScreen title={t('cash.unfinished.title')} layout="list">
      {/* FlashList would recycle a card, and its request in flight, for another row. */}
      <FlatList
        data={rows}
        renderItem={({item}) => <UnfinishedCard knownCopy={item} />}
        contentContainerStyle={CONTENT_STYLE}
        ListFooterComponent={
          unfinished.error && unfinished.data ? (
            <StaleDataBanner
              savedAt={unfinished.dataUpdatedAt}
              onRetry={unfinished.refetch}
            />
          ) : null
        }
        ListEmptyComponent={
          <QueryView query={unfinished}>
            {() => (
              <MessageCard
                icon={CircleCheck}
                tone="success"
                title={t('cash.unfinished.emptyTitle')}
                message={t('cash.unfinished.emptyMessage')}
              />
            )}
          </QueryView>
        }
      />
    </AppScreen>
  );
}
