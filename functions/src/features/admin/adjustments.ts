import {COMPANY_ACCOUNTS, type Wallet} from '@contract';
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

function assertAdjustable(
  {balance_paise, debt_paise, closure}: Wallet,
  changePaise: number,
  allowsDebt: boolean,
): void {
  // A deleted account takes only the settlement of what it owes or is owed.
  const isSettlement =
    Math.sign(changePaise) === Math.sign(debt_paise) &&
    Math.abs(changePaise) <= Math.abs(debt_paise);
  if (closure === 'closed' && isSettlement) return;
  if (closure !== null) throw new Refusal('wallet_closed');
  if (balance_paise + changePaise < 0 && !allowsDebt)
    throw new Refusal('adjustment_overdraws', {balance_paise});
}

async function postAdjustment(
  commit: Commit,
  adjustment: WalletAdjustment,
): Promise<void> {
  const {id, user_id, type, amount_paise} = adjustment;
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
  {client_ref, user_id, type, amount_paise, allows_debt, reason},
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
    const changePaise = type === 'credit' ? amount_paise : -amount_paise;
    const previousWallet = await readWallet(commit, user_id);
    assertAdjustable(previousWallet, changePaise, allows_debt);
    await postAdjustment(commit, {
      id,
      user_id,
      type,
      amount_paise,
      transaction_id: null,
      at: commit.now,
    });
    const {balance_paise} = await readWallet(commit, user_id);
    recordAudit(commit, {
      actor_id: caller.id,
      action: 'adjustWallet',
      user_id,
      target_id: id,
      reason,
      details: {wallet_change_paise: changePaise, balance_paise},
      previous: {balance_paise: previousWallet.balance_paise},
    });
  });
