import {isTopupApprover, type ParsedInput, type TopupRequest} from '@contract';
import {recordAudit} from '@server/access/audit';
import type {CallContext, Handler} from '@server/access/handlers';
import {Refusal} from '@server/core/refusal';
import {confirmRepeat} from '@server/core/repeated-request';
import type {Commit} from '@server/db/commit';
import {commitAtomically} from '@server/db/commit-atomically';
import {topupsCollection} from '@server/db/wallet.collections';
import {claimQuotedCredits} from '@server/money/credit-references';

import {creditTopup, rejectTopup, replaceTopupUtr} from './settle-topup';

interface TopupDecision extends Omit<ParsedInput<'approveTopup'>, 'pin'> {
  /** An unused statement row pays the top-up, so its UTR in another row's text proves nothing. */
  isMatched?: boolean;
}

/** Applies the caller's decision on one request. */
export async function decideTopup(
  context: CallContext,
  commit: Commit,
  input: TopupDecision,
): Promise<TopupRequest> {
  const {db, caller} = context;
  const {client_ref, decision, reason, utr} = input;
  const topup = await commit.getExisting(
    topupsCollection(db).doc(input.topup_id),
  );
  if (!isTopupApprover(caller, topup)) throw new Refusal('forbidden');
  if (topup.decision_ref === client_ref)
    return confirmRepeat(topup, {status: decision});
  if (topup.status !== 'pending') throw new Refusal('already_decided');

  recordAudit(commit, {
    actor_id: caller.id,
    action: 'approveTopup',
    user_id: topup.user_id,
    target_id: topup.id,
    reason,
    details: {
      decision,
      amount_paise: topup.amount_paise,
      utr: topup.mode === 'online' && utr ? utr : topup.utr,
    },
  });
  const fields = {decided_by: caller.id, decision_ref: client_ref, reason};
  if (decision === 'rejected') return rejectTopup(commit, topup, fields);
  if (topup.mode === 'online' && !utr && !topup.utr)
    throw new Refusal('invalid_input', {field: 'utr', code: 'required'});
  const identified =
    topup.mode === 'online' && utr
      ? await replaceTopupUtr(commit, topup, utr)
      : topup;
  if (!input.isMatched) await claimQuotedCredits(context, commit, identified);
  return creditTopup(commit, identified, fields);
}

export const approveTopup: Handler<'approveTopup'> = (context, input) =>
  commitAtomically(context, commit => decideTopup(context, commit, input));
