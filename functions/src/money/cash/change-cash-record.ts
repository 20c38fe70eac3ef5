import {
  type CashRecord,
  isUnfinished,
  type Transaction,
  type TransactionResult,
} from '@contract';
import type {CallContext} from '@server/access/handlers';
import {getOwnTransactionRef} from '@server/access/own-transaction';
import {commitAtomically} from '@server/db/commit-atomically';

import {getWalletPath, readWallet} from '../journal/wallet';
import {getNextUpdateTime} from '../payments/settle';
import {addDayCash, type CashOperation} from './day-cash';

type CashFields = CashRecord & Pick<Transaction, 'previous_cash'>;

/**
 * The only way that a cash record changes. The difference counts on today's drawer, so a past
 * day never changes. `getFields` returns `null` to leave the record as it is.
 */
export function changeCashRecord(
  context: CallContext,
  transactionId: string,
  operation: CashOperation,
  getFields: (transaction: Transaction, now: number) => CashFields | null,
): Promise<TransactionResult> {
  const {db, caller} = context;
  const ref = getOwnTransactionRef(context, transactionId);
  return commitAtomically(context, async commit => {
    await commit.preload(ref, getWalletPath(db, caller.id));
    await readWallet(commit, caller.id);
    const previous = await commit.getExisting(ref);
    const fields = getFields(previous, commit.now);
    if (!fields) return {transaction: previous};

    commit.update(ref, {
      ...fields,
      needs_follow_up: isUnfinished({...previous, ...fields}),
      updated_at: getNextUpdateTime(commit, previous),
    });
    addDayCash(commit, {
      userId: caller.id,
      at: commit.now,
      changePaise: (fields.cash_paise ?? 0) - (previous.cash_paise ?? 0),
      operation,
    });
    return {transaction: await commit.getExisting(ref)};
  });
}
