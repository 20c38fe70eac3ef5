import type {ParsedInput} from '@contract';
import type {CallContext, Handler} from '@server/access/handlers';
import {Refusal} from '@server/core/refusal';
import {runBatch} from '@server/core/run-batch';
import {
  bankCreditsCollection,
  getBankAccountId,
  getCreditDocumentId,
} from '@server/db/bank.collections';
import {commitAtomically} from '@server/db/commit-atomically';
import {claimUtr} from '@server/money/utr';

import {decideTopup} from './approve-topup';
import {updateTopup} from './settle-topup';

const ADMIN_CONCURRENCY = 5;

type TopupMatch = ParsedInput<'approveMatchedTopups'>['matches'][number];

/** Approves one top-up, and assigns the statement's credit to it in the same commit. */
function approveMatch(
  context: CallContext,
  clientRef: string,
  {topup_id, credit_id, utr}: TopupMatch,
): Promise<void> {
  return commitAtomically(context, async commit => {
    const creditRef = bankCreditsCollection(commit.db).doc(
      getCreditDocumentId(context.caller, credit_id),
    );
    const assignment = await commit.get(creditRef);
    if (assignment?.topup_id === topup_id) return;
    if (assignment) throw new Refusal('bank_credit_used');

    const topup = await decideTopup(context, commit, {
      client_ref: clientRef,
      topup_id,
      decision: 'approved',
      reason: null,
      utr,
      isMatched: true,
    });
    // The request may quote only a part of the bank's reference, which leaves the whole unclaimed.
    if (utr) await claimUtr(commit, utr, {ref_type: 'topup', ref_id: topup_id});
    updateTopup(commit, topup, {bank_credit_id: credit_id});
    commit.set(creditRef, {
      bank_account_id: getBankAccountId(context.caller),
      topup_id,
      amount_paise: topup.amount_paise,
      approved_at: commit.now,
    });
  });
}

export const approveMatchedTopups: Handler<'approveMatchedTopups'> = (
  context,
  {client_ref, matches},
) =>
  runBatch(matches, match => approveMatch(context, client_ref, match), {
    // Each of a distributor's approvals writes their own wallet.
    concurrency: context.caller.role === 'admin' ? ADMIN_CONCURRENCY : 1,
  });
