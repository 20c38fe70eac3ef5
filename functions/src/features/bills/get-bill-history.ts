import type {Handler} from '@server/access/handlers';
import {commitAtomically} from '@server/db/commit-atomically';

import {resolveAccount} from './account';
import {readBillHistory} from './attempts';

export const getBillHistory: Handler<'getBillHistory'> = async (
  context,
  input,
) => {
  const {accountId} = await resolveAccount(context, input);
  return commitAtomically(context, commit =>
    readBillHistory(commit, {userId: context.caller.id, accountId, bill: null}),
  );
};
