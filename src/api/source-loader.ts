import {
  fetchPage,
  hasAllValues,
  narrowToValue,
  type PagedSource,
} from './fetch-page';
import type {PageLoader} from './follow-pages';
import {getQueryScope} from './query-client';

/** These collections are listed newest first and never edited, so only their first page changes. */
const APPEND_ONLY_PATHS = ['ledger', 'audit', 'duesEntries'];

/** Pages of a Firestore query. Each covers the range between two cursors, so no document falls between pages. */
export function createSourceLoader<Data>(
  source: PagedSource<Data>,
): PageLoader<Data> {
  return {
    queryKey: [getQueryScope(source.isSaved), 'paged', source],
    fetchPage: cursor => fetchPage(source, cursor),
    getPageSource({rarestValue, nextCursor}, cursor) {
      if (cursor && APPEND_ONLY_PATHS.includes(source.path)) return null;
      return {
        ...narrowToValue(source, rarestValue),
        startAfter: cursor,
        endAt: nextCursor,
      };
    },
    selectItems: documents =>
      documents.filter(document => hasAllValues(source, document)),
  };
}
