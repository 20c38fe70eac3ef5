import type {earningsCalls} from '@contract';
import type {Handlers} from '@server/access/handlers';
import {commitAtomically} from '@server/db/commit-atomically';
import {repayBalance} from '@server/money/earnings/pay-earnings';

import {getEarningsCsv} from './earnings-csv';

export const earningsHandlers: Handlers<typeof earningsCalls> = {
  getEarningsCsv,
  repayEarnings: (context, {amount_paise}) =>
    commitAtomically(context, commit =>
      repayBalance(commit, context.caller.id, amount_paise),
    ),
};
