import {getPayoutId, type Payout} from '@contract';
import type {Handler} from '@server/access/handlers';
import {Refusal} from '@server/core/refusal';
import {confirmRepeat} from '@server/core/repeated-request';
import {commitAtomically} from '@server/db/commit-atomically';
import {
  payoutAccountsCollection,
  payoutDestinationsCollection,
  payoutsCollection,
} from '@server/db/wallet.collections';
import {
  assertNoDebt,
  getWalletPath,
  openWalletItem,
} from '@server/money/journal/wallet';

import {maskAccount} from './payout-account';
import {postPayoutChange} from './payout-legs';

export const requestPayout: Handler<'requestPayout'> = (
  context,
  {client_ref, amount_paise},
) =>
  commitAtomically(context, async commit => {
    const {db, caller} = context;
    const ref = payoutsCollection(db).doc(getPayoutId(caller.id, client_ref));
    const accountRef = payoutAccountsCollection(db).doc(caller.id);
    await commit.preload(ref, accountRef, getWalletPath(db, caller.id));
    const existing = await commit.get(ref);
    if (existing) return confirmRepeat(existing, {amount_paise});
    await assertNoDebt(commit, caller.id);
    const account = await commit.get(accountRef);
    if (!account) throw new Refusal('payout_account_required');

    await openWalletItem(commit, caller.id);
    const payout: Payout = {
      ...maskAccount(account),
      id: ref.id,
      user_id: caller.id,
      amount_paise,
      status: 'pending',
      claimed_by: null,
      claimed_at: null,
      was_taken_over: false,
      is_blocked: false,
      utr: null,
      reason: null,
      decision_ref: null,
      created_at: commit.now,
      decided_at: null,
    };
    await postPayoutChange(commit, null, payout);
    commit.set(ref, payout);
    commit.set(payoutDestinationsCollection(db).doc(ref.id), account);
    return payout;
  });
