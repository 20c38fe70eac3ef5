import {type booksCalls, MINUTE_MS} from '@contract';
import type {Handlers} from '@server/access/handlers';

import {startBooksCheck} from './run-books-check';

/** The schedule continues a check that takes longer. */
const CALL_BUDGET_MS = MINUTE_MS;

export const booksHandlers: Handlers<typeof booksCalls> = {
  checkBooks: (context, {scope}) =>
    startBooksCheck(context, scope, CALL_BUDGET_MS),
};
