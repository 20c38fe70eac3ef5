import SearchX from 'lucide-react-native/icons/search-x';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {LiveResult} from '@api/useLive';
import {Input} from '@components/form';
import {DetailRows} from '@components/ui';
import {formatRupees} from '@contract';
import {PagedList, type PagedListProps} from '@shared/layout/PagedList';
import {useDebouncedValue} from '@utils/useDebouncedValue';

import type {QueueItemFacts} from './queue-search';
import {useQueueSearch} from './useQueueSearch';

export interface QueueListProps<Item> extends Omit<
  PagedListProps<Item>,
  'list'
> {
  /** Every open item. */
  queue: LiveResult<Item[]>;
  searchLabel: string;
  getFacts(item: Item): QueueItemFacts;
}

/** A live work queue with its search, count and total. */
export function QueueList<Item extends {id: string}>({
  queue,
  searchLabel,
  getFacts,
  header,
  empty,
  renderItem,
}: QueueListProps<Item>) {
  const {t} = useTranslation();
  const [text, setText] = useState('');
  const matches = useQueueSearch(queue, useDebouncedValue(text), getFacts);
  const total = queue.data?.length ?? 0;
  const items = matches.data ?? queue.data ?? [];
  const totalPaise = items.reduce(
    (sum, item) => sum + (getFacts(item).amountPaise ?? 0),
    0,
  );
  const summary = {
    label:
      items.length === total
        ? t('queues.waiting', {total})
        : t('queues.matching', {total, matchCount: items.length}),
    value: totalPaise > 0 ? formatRupees(totalPaise) : '',
    isTotal: true,
  };

  return (
    <PagedList
      list={matches}
      renderItem={renderItem}
      empty={total === 0 ? empty : {icon: SearchX, title: t('queues.noMatch')}}
      header={
        <>
          {header}
          {total > 0 && (
            <>
              <Input
                kind="search"
                label={searchLabel}
                placeholder={searchLabel}
                value={text}
                onChangeText={setText}
              />
              <DetailRows rows={[summary]} />
            </>
          )}
        </>
      }
    />
  );
}
