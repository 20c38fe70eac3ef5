import {hashKey} from '@tanstack/react-query';
import {useEffect, useEffectEvent} from 'react';

import {PAGE_SIZE} from '@config/app.config';

import {useLiveList} from './useLive';
import {type PagedResult, type PagedSource, usePagedList} from './usePagedList';

/** A paged list that other users change. It reloads whenever its first page differs from the server's. */
export function useLivePagedList<Data>(
  source: PagedSource<Data>,
): PagedResult<Data> {
  const list = usePagedList(source);
  const livePage = useLiveList({...source, limit: PAGE_SIZE}).data;
  const liveHash = livePage && hashKey(livePage);
  const loadedHash = list.data && hashKey(list.data.slice(0, PAGE_SIZE));

  const reloadList = useEffectEvent(() => list.refetch());
  useEffect(() => {
    if (liveHash && loadedHash && liveHash !== loadedHash) void reloadList();
  }, [liveHash, loadedHash]);

  return list;
}
