import {COMPANY_ACCOUNTS} from '@contract';
import {recordAudit} from '@server/access/audit';
import type {Handler} from '@server/access/handlers';
import {Refusal} from '@server/core/refusal';
import {confirmRepeat} from '@server/core/repeated-request';
import {
  adjustmentsCollection,
  type WalletAdjustment,
} from '@server/db/admin.collections';
import {usersCollection} from '@server/db/collections';
import type {Commit} from '@server/db/commit';
import {commitAtomically} from '@server/db/commit-atomically';
import {createLeg} from '@server/money/journal/legs';
import {postJournal} from '@server/money/journal/post-journal';
import {readWallet} from '@server/money/journal/wallet';

async function postAdjustment(
  commit: Commit,
  adjustment: WalletAdjustment,
): Promise<void> {
  const {id, user_id, type, amount_paise} = adjustment;
  const {balance_paise, closure} = await readWallet(commit, user_id);
  // Deletion relies on a final balance.
  if (closure !== null) throw new Refusal('wallet_closed');
  if (type === 'debit' && amount_paise > balance_paise)
    throw new Refusal('adjustment_overdraws', {balance_paise});

  const wallet = `wallet:${user_id}` as const;
  const leg =
    type === 'credit'
      ? createLeg(
          COMPANY_ACCOUNTS.adjustments,
          wallet,
          amount_paise,
          'adjustment',
        )
      : createLeg(
          wallet,
          COMPANY_ACCOUNTS.adjustments,
          amount_paise,
          'adjustment',
        );
  // Mandatory, because an admin may also debit an amount that a review holds.
  await postJournal(commit, {
    refType: 'adjustment',
    refId: id,
    legs: [leg],
    isMandatory: true,
  });
  commit.set(adjustmentsCollection(commit.db).doc(id), adjustment);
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
      confirmRepeat(existing, {user_id, type, amount_paise});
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
      at: commit.now,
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
