import {getRestorationEntryId, istDay} from '@contract';
import {recordAudit} from '@server/access/audit';
import type {Handler} from '@server/access/handlers';
import {Refusal} from '@server/core/refusal';
import {commitAtomically} from '@server/db/commit-atomically';
import {duesEntriesCollection} from '@server/db/dues.collections';
import {addDuesEntry} from '@server/money/dues';
import {readWallet, updateWallet} from '@server/money/journal/wallet';

export const undoCollection: Handler<'undoCollection'> = (
  context,
  {entry_id},
) =>
  commitAtomically(context, async commit => {
    const entries = duesEntriesCollection(commit.db);
    const collected = await commit.getExisting(entries.doc(entry_id));
    const {lender_id, user_id, amount_paise} = collected;
    if (collected.kind !== 'collected' || lender_id !== context.caller.id)
      throw new Refusal('not_found');

    const id = getRestorationEntryId(entry_id);
    const existing = await commit.get(entries.doc(id));
    if (existing) return existing;

    const borrowerWallet = await readWallet(commit, user_id);
    if (
      istDay(collected.at) !== istDay(commit.now) ||
      borrowerWallet.closure !== null
    )
      throw new Refusal('collection_final');
    // The precondition detects a concurrent deletion of the borrower's account.
    updateWallet(commit, borrowerWallet, {});

    recordAudit(commit, {
      actor_id: lender_id,
      action: 'undoCollection',
      user_id,
      target_id: entry_id,
      details: {amount_paise},
    });
    return addDuesEntry(commit, {
      id,
      kind: 'restored',
      lender_id,
      user_id,
      amount_paise,
    });
  });
