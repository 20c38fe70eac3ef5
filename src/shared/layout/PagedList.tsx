import {FlashList} from '@shopify/flash-list';
import {type ReactElement, type ReactNode, useState} from 'react';
import {View} from 'react-native';

import {useIsOnline} from '@api/online';
import type {Loadable} from '@api/query-client';
import {MessageCard, type MessageCardProps, Skeleton} from '@components/ui';
import {ErrorBanner} from '@shared/errors/ErrorBanner';
import {GUTTER} from '@theme/tokens';

import {ListCell} from './ListCell';
import {QueryView} from './QueryView';
import {StaleDataBanner} from './StaleDataBanner';

const CONTENT_STYLE = {paddingHorizontal: GUTTER, paddingBottom: 24};

/** With the default, a new first row is inserted above the viewport. */
const SCROLL_ANCHORING = {disabled: true};

/** `usePagedList` provides this. A list that arrives whole leaves out the paging fields. */
export interface ListState<Item> extends Loadable<Item[]> {
  dataUpdatedAt: number;
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  loadNextPage?(): void;
}

export interface PagedListProps<Item> {
  list: ListState<Item>;
  renderItem(item: Item): ReactElement;
  /** Scrolls with the rows. Its children are 12 points apart. */
  header?: ReactNode;
  empty: MessageCardProps;
}

/** An endless list with its loading, empty, error and stale states. Use it in a `layout="list"` screen. */
export function PagedList<Item extends {id: string}>({
  list,
  renderItem,
  header,
  empty,
}: PagedListProps<Item>) {
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const isStale = list.data !== undefined && (!isOnline || Boolean(list.error));

  const refresh = async () => {
    setIsRefreshing(true);
    await list.refetch();
    setIsRefreshing(false);
  };

  return (
    <FlashList
      data={list.data ?? []}
      keyExtractor={item => item.id}
      renderItem={({item}) => <View className="pb-2">{renderItem(item)}</View>}
      CellRendererComponent={ListCell}
      contentContainerStyle={CONTENT_STYLE}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      onEndReached={list.loadNextPage}
      onEndReachedThreshold={1}
      refreshing={isRefreshing}
      onRefresh={refresh}
      ListHeaderComponent={
        <View className="gap-3 pb-3 pt-2">
          {header}
          {isStale && (
            <StaleDataBanner savedAt={list.dataUpdatedAt} onRetry={refresh} />
          )}
        </View>
      }
      ListEmptyComponent={
        <QueryView query={list}>{() => <MessageCard {...empty} />}</QueryView>
      }
      ListFooterComponent={
        list.isFetchingNextPage ? (
          <Skeleton rowCount={1} />
        ) : (
          <ErrorBanner
            error={list.hasNextPage && list.error}
            onRetry={list.loadNextPage}
          />
        )
      }
    />
  );
}
