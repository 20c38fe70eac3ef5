import {createSourceLoader} from '@api/source-loader';
import {useLiveList} from '@api/useLive';
import {type PagedSource, useLivePages} from '@api/usePagedList';
import {PagedList} from '@shared/layout/PagedList';

import {QueueList, type QueueListProps} from './QueueList';

interface QueueTabProps<Item> extends Omit<QueueListProps<Item>, 'queue'> {
  source: PagedSource<Item>;
  /** Finished work grows without bound, so it is paged, and has no search or total. */
  isFinishedWork: boolean;
}

/** One tab of a screen that lists open work beside finished work. */
export function QueueTab<Item extends {id: string}>({
  source,
  isFinishedWork,
  ...props
}: QueueTabProps<Item>) {
  const queue = useLiveList(isFinishedWork ? null : source);
  const pages = useLivePages(
    isFinishedWork ? createSourceLoader(source) : null,
  );
  return isFinishedWork ? (
    <PagedList {...props} list={pages} />
  ) : (
    <QueueList {...props} queue={queue} />
  );
}
