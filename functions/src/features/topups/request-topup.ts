import {
  getTopupId,
  type ParsedInput,
  type TopupRequest,
  type TopupTerms,
} from '@contract';
import type {CallContext, Handler} from '@server/access/handlers';
import {attachPhoto} from '@server/access/photos';
import {computeKeyedHash} from '@server/core/crypto';
import {Refusal} from '@server/core/refusal';
import {confirmRepeat} from '@server/core/repeated-request';
import {commitAtomically} from '@server/db/commit-atomically';
import {topupsCollection} from '@server/db/wallet.collections';
import {claimUtr} from '@server/money/utr';
import {openWalletItem} from '@server/money/journal/wallet';
import {findUtrRejection} from '@server/money/utr-rejections';

import {buildTopup} from './build-topup';
import {createQr} from './create-qr';
import {findActiveDistributor} from './distributor';
import {getNextCheckTime} from './qr-schedule';

type TopupInput = ParsedInput<'requestTopup'>;

function getTerms(input: TopupInput): TopupTerms | null {
  return input.mode === 'manual' ? (input.terms ?? null) : null;
}

/** The id of the distributor who was paid, or `null` for the company. */
async function resolveApproverId(
  {db, caller}: CallContext,
  input: TopupInput,
): Promise<string | null> {
  if (input.mode === 'online' || input.payee === 'company') return null;
  const needsDistributor = input.payee === 'distributor' || input.terms;
  if (!caller.parent_id && !needsDistributor) return null;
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
    const rejection = input.utr
      ? await findUtrRejection(commit, input.utr)
      : null;
    const topup = buildTopup(context.caller, {
      id,
      amount_paise: input.amount_paise,
      mode: input.mode,
      terms: getTerms(input),
      utr: input.utr,
      ...(rejection && {utr_rejection: rejection}),
      slip_url: slipId,
      qr,
      approver_id: approverId,
      request_digest: requestDigest,
      next_check_at: qr && getNextCheckTime(qr, commit.now),
      created_at: commit.now,
    });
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
  return confirmRepeat(topup, {
    request_digest: requestDigest,
    terms: getTerms(input),
  });
};
