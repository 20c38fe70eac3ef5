import {type booksCalls, MINUTE_MS} from '@contract';
import type {Handlers} from '@server/access/handlers';

import {startBooksCheck} from './run-books-check';

/** The call shares its instance's memory with agents' calls. The schedule continues a larger check. */
const CALL_BUDGET = {durationMs: MINUTE_MS, maxRowCount: 10_000};

export const booksHandlers: Handlers<typeof booksCalls> = {
  checkBooks: (context, {scope}) =>
    startBooksCheck(context, scope, CALL_BUDGET),
};
