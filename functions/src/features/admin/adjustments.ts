import type {Wallet} from '@contract';
import {recordAudit} from '@server/access/audit';
import type {Handler} from '@server/access/handlers';
import {Refusal} from '@server/core/refusal';
import {
  adjustmentsCollection,
  type WalletAdjustment,
} from '@server/db/admin.collections';
import {usersCollection} from '@server/db/collections';
import type {Commit} from '@server/db/commit';
import {commitAtomically} from '@server/db/commit-atomically';
import {postLedgerEntry} from '@server/money/ledger';
import {readWallet} from '@server/money/wallet';

/** Refuses once account deletion has begun, because deletion relies on a final balance. */
export async function readAdjustableWallet(
  commit: Commit,
  userId: string,
): Promise<Wallet> {
  const wallet = await readWallet(commit, userId);
  if (wallet.closure !== null) throw new Refusal('wallet_closed');
  return wallet;
}

/** Creates `adjustment` and its ledger entry. */
export async function postAdjustment(
  commit: Commit,
  adjustment: Omit<WalletAdjustment, 'at'>,
): Promise<void> {
  const {id, user_id, type, amount_paise} = adjustment;
  const {balance_paise} = await readAdjustableWallet(commit, user_id);
  if (type === 'debit' && amount_paise > balance_paise)
    throw new Refusal('adjustment_overdraws', {balance_paise});

  await postLedgerEntry(commit, {
    user_id,
    type,
    amount_paise,
    reason: 'adjustment',
    ref_type: 'adjustment',
    ref_id: id,
  });
  commit.set(adjustmentsCollection(commit.db).doc(id), {
    ...adjustment,
    at: commit.now,
  });
}

export const adjustWallet: Handler<'adjustWallet'> = (
  context,
  {client_ref, user_id, type, amount_paise, reason},
) =>
  commitAtomically(context, async commit => {
    const {caller, db} = context;
    const id = `${caller.id}_${client_ref}`;
    const existing = await commit.get(adjustmentsCollection(db).doc(id));
    if (existing) {
      const isRepeat =
        existing.user_id === user_id &&
        existing.type === type &&
        existing.amount_paise === amount_paise;
      if (!isRepeat) throw new Refusal('reference_reused');
      return;
    }

    const user = await commit.getExisting(usersCollection(db).doc(user_id));
    if (user.role === 'admin') throw new Refusal('forbidden');
    await postAdjustment(commit, {
      id,
      user_id,
      type,
      amount_paise,
      transaction_id: null,
    });
    recordAudit(commit, {
      actor_id: caller.id,
      action: 'adjustWallet',
      user_id,
      target_id: id,
      reason,
      details: {
        wallet_change_paise: type === 'credit' ? amount_paise : -amount_paise,
      },
    });
  });
