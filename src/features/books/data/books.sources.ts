import type {PagedSource} from '@api/usePagedList';
import type {BooksCheck} from '@contract';

export function getBooksChecksSource(): PagedSource<BooksCheck> {
  return {path: 'booksChecks', orderBy: ['started_at', 'desc']};
}
