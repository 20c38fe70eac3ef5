import type {Payout} from '@contract';
import type {Handler} from '@server/access/handlers';
import {Refusal} from '@server/core/refusal';
import {commitAtomically} from '@server/db/commit-atomically';
import {
  payoutAccountsCollection,
  payoutDestinationsCollection,
  payoutsCollection,
} from '@server/db/wallet.collections';
import {postLedgerEntry} from '@server/money/ledger';
import {getWalletPath, openWalletItem} from '@server/money/wallet';

import {maskAccount} from './payout-account';

export const requestPayout: Handler<'requestPayout'> = (
  context,
  {client_ref, amount_paise},
) =>
  commitAtomically(context, async commit => {
    const {db, caller} = context;
    // The infix keeps the id of a reversal entry distinct from that of a transaction with the same `client_ref`.
    const ref = payoutsCollection(db).doc(`${caller.id}_payout_${client_ref}`);
    const accountRef = payoutAccountsCollection(db).doc(caller.id);
    await commit.preload(ref, accountRef, getWalletPath(db, caller.id));
    const existing = await commit.get(ref);
    if (existing) {
      if (existing.amount_paise !== amount_paise)
        throw new Refusal('reference_reused');
      return existing;
    }
    const account = await commit.get(accountRef);
    if (!account) throw new Refusal('payout_account_required');

    await openWalletItem(commit, caller.id);
    await postLedgerEntry(commit, {
      user_id: caller.id,
      type: 'debit',
      amount_paise,
      reason: 'payout',
      ref_type: 'payout',
      ref_id: ref.id,
    });
    const payout: Payout = {
      ...maskAccount(account),
      id: ref.id,
      user_id: caller.id,
      amount_paise,
      status: 'pending',
      claimed_by: null,
      claimed_at: null,
      was_taken_over: false,
      utr: null,
      reason: null,
      decision_ref: null,
      created_at: commit.now,
      decided_at: null,
    };
    commit.set(ref, payout);
    commit.set(payoutDestinationsCollection(db).doc(ref.id), account);
    return payout;
  });
