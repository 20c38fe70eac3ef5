import type {BillHistory} from '@contract';
import type {CallContext, Handler} from '@server/access/handlers';
import {commitAtomically} from '@server/db/commit-atomically';

import {resolveAccount, type ResolvedAccount} from './account';
import {readBillHistory} from './attempts';

export function fetchAccountHistory(
  context: CallContext,
  {accountId}: ResolvedAccount,
): Promise<BillHistory> {
  return commitAtomically(context, commit =>
    readBillHistory(commit, {userId: context.caller.id, accountId, bill: null}),
  );
}

export const getBillHistory: Handler<'getBillHistory'> = async (
  context,
  input,
) => fetchAccountHistory(context, await resolveAccount(context, input));
