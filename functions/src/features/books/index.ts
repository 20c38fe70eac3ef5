import type {booksCalls} from '@contract';
import type {Handlers} from '@server/access/handlers';

import {runBooksCheck} from './run-books-check';

export const booksHandlers: Handlers<typeof booksCalls> = {
  checkBooks: (context, {scope}) => runBooksCheck(context, scope),
};
