import {getTopupId, type ParsedInput, type TopupRequest} from '@contract';
import type {CallContext, Handler} from '@server/access/handlers';
import {attachPhoto} from '@server/access/photos';
import {computeKeyedHash} from '@server/core/crypto';
import {Refusal} from '@server/core/refusal';
import {confirmRepeat} from '@server/core/repeated-request';
import {commitAtomically} from '@server/db/commit-atomically';
import {topupsCollection} from '@server/db/wallet.collections';
import {claimUtr} from '@server/money/utr';
import {openWalletItem} from '@server/money/journal/wallet';

import {createQr} from './create-qr';
import {findActiveDistributor} from './distributor';
import {getNextCheckTime} from './qr-schedule';

type TopupInput = ParsedInput<'requestTopup'>;

/** The id of the distributor who was paid, or `null` for the company. */
async function resolveApproverId(
  {db, caller}: CallContext,
  input: TopupInput,
): Promise<string | null> {
  if (input.mode === 'online' || input.payee === 'company') return null;
  if (!caller.parent_id && input.payee !== 'distributor') return null;
  const distributor = await findActiveDistributor(db, caller.parent_id);
  if (!distributor) throw new Refusal('distributor_unavailable');
  return distributor.id;
}

/** Creates request `id`, or returns the one that a simultaneous call created. */
async function createTopup(
  context: CallContext,
  id: string,
  input: TopupInput,
  requestDigest: string,
): Promise<TopupRequest> {
  const userId = context.caller.id;
  const ref = topupsCollection(context.db).doc(id);
  const approverId = await resolveApproverId(context, input);
  const qr =
    input.mode === 'online'
      ? await createQr(context, id, input.amount_paise)
      : null;
  const slipId = input.mode === 'manual' ? (input.slip_url ?? null) : null;

  return commitAtomically(context, async commit => {
    const existing = await commit.get(ref);
    if (existing) return existing;

    await openWalletItem(commit, userId);
    if (input.utr)
      await claimUtr(commit, input.utr, {ref_type: 'topup', ref_id: id});
    if (slipId) {
      await attachPhoto(commit, {
        photoId: slipId,
        ownerId: userId,
        purpose: 'slip',
        viewerId: approverId,
      });
    }
    const topup: TopupRequest = {
      id,
      user_id: userId,
      amount_paise: input.amount_paise,
      mode: input.mode,
      utr: input.utr,
      slip_url: slipId,
      qr,
      approver_id: approverId,
      status: 'pending',
      decided_by: null,
      reason: null,
      closed_as: null,
      request_digest: requestDigest,
      decision_ref: null,
      next_check_at: qr && getNextCheckTime(qr, commit.now),
      created_at: commit.now,
      decided_at: null,
    };
    commit.set(ref, topup);
    return topup;
  });
}

export const requestTopup: Handler<'requestTopup'> = async (context, input) => {
  const {db, secrets, caller} = context;
  const id = getTopupId(caller.id, input.client_ref);
  const requestDigest = computeKeyedHash(secrets, 'topup-request', [
    input.mode,
    input.amount_paise,
    input.utr,
    input.mode === 'manual' && input.payee === 'company',
  ]);
  const existing = (await topupsCollection(db).doc(id).get()).data();
  const topup =
    existing ?? (await createTopup(context, id, input, requestDigest));
  return confirmRepeat(topup, {request_digest: requestDigest});
};
