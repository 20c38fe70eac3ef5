import {
  getPayoutHeldPaise,
  isFailedStatus,
  OPEN_PAYOUT_STATUSES,
  type Payout,
  type PayoutStatus,
  type TransactionStatus,
  utrSchema,
} from '@contract';
import type {ServerDependencies} from '@server/core/dependencies';
import type {Commit} from '@server/db/commit';
import {commitQueued} from '@server/db/commit-atomically';
import {payoutsCollection} from '@server/db/wallet.collections';

import {
  getWalletPath,
  readWallet,
  updateWalletCounters,
  type WalletItemShare,
} from '../journal/wallet';
import {SEND_WINDOW_MS} from '../payments/check-schedule';
import type {EngineFields, EngineRecord} from '../payments/engine-record';
import {getVerdict, type PartnerResponse} from '../payments/partner-response';
import {
  type CallSource,
  fetchPartnerResponse,
  type PartnerCall,
} from '../payments/settle';
import {getTransitionChanges} from '../payments/transition';
import {addUtrClaim} from '../utr';
import {postPayoutChange} from './payout-legs';
import {recordRefundNotice} from './refund-notices';

const STATUSES_BY_ENGINE_STATUS: Record<TransactionStatus, PayoutStatus> = {
  initiated: 'sending',
  pending: 'sending',
  success: 'paid',
  failed: 'failed',
  reversed: 'reversed',
};

function toEngineStatus(status: PayoutStatus): TransactionStatus {
  if (isFailedStatus(status)) return status;
  return status === 'paid' ? 'success' : 'pending';
}

/** An instant payout as the state machine sees it. Its timeouts count from `sent_at`. */
export function toEngineRecord(payout: Payout): EngineRecord {
  const {id, reference, sent_at} = payout;
  if (reference === null || sent_at === null)
    throw new Error(`Payout ${id} was not sent to a partner`);
  return {
    ...payout,
    service: 'payout',
    status: toEngineStatus(payout.status),
    reference,
    payload: {},
    send_by: sent_at + SEND_WINDOW_MS,
    created_at: sent_at,
    settled_at: payout.decided_at,
  };
}

function toPayoutChanges({
  status,
  settled_at,
  payload,
  ...sharedFields
}: Partial<EngineFields>): Partial<Payout> {
  const utr = utrSchema.safeParse(payload?.bank_reference).data;
  return {
    ...sharedFields,
    ...(status && {status: STATUSES_BY_ENGINE_STATUS[status]}),
    ...(settled_at && {decided_at: settled_at}),
    ...(utr && {utr}),
  };
}

function getItemShare(payout: Payout): WalletItemShare {
  return {
    isOpen: OPEN_PAYOUT_STATUSES.includes(payout.status) || payout.in_review,
    heldPaise: getPayoutHeldPaise(payout),
  };
}

/** Writes `changes` to a payout that `commit` has read, with the journal entry and wallet counters that follow from them. */
export async function updatePayout(
  commit: Commit,
  previous: Payout,
  changes: Partial<Payout>,
): Promise<Payout> {
  const next = {...previous, ...changes};
  commit.update(payoutsCollection(commit.db).doc(next.id), changes);
  const wallet = await readWallet(commit, next.user_id);
  updateWalletCounters(
    commit,
    wallet,
    getItemShare(previous),
    getItemShare(next),
  );
  recordRefundNotice(commit, wallet, previous, next);
  await postPayoutChange(commit, previous, next);
  return next;
}

/** Applies `response` to an instant payout. The call, the schedule, a webhook and the admin all settle through this. */
export async function settlePayout(
  commit: Commit,
  {id, user_id}: Payout,
  response: PartnerResponse,
): Promise<Payout> {
  const ref = payoutsCollection(commit.db).doc(id);
  await commit.preload(ref, getWalletPath(commit.db, user_id));
  const wallet = await readWallet(commit, user_id);
  const payout = await commit.getExisting(ref);
  const changes = toPayoutChanges(
    getTransitionChanges(toEngineRecord(payout), response, {
      now: commit.now,
      isWalletClosed: wallet.closure === 'closed',
    }),
  );
  if (Object.keys(changes).length === 0) return payout;

  // The money has moved, so a conflict cannot refuse this claim; it stops the other record's approval instead.
  if (changes.utr && changes.utr !== payout.utr)
    await addUtrClaim(commit, changes.utr, {ref_type: 'payout', ref_id: id});
  return updatePayout(commit, payout, changes);
}

/** Settles an instant payout with the outcome of `callPartner`. */
export async function callPartnerAndSettlePayout(
  dependencies: ServerDependencies,
  payout: Payout,
  source: CallSource,
  callPartner: PartnerCall,
): Promise<Payout> {
  const {db} = dependencies;
  const record = toEngineRecord(payout);
  const response = await fetchPartnerResponse(
    dependencies,
    record,
    source,
    callPartner,
  );
  // A query can overtake the submission. Its denial must not count against a `provider_ref` that was stored meanwhile.
  const isEarlyDenial =
    response.outcome.status === 'unknown_reference' &&
    getVerdict(record, response) === 'undecided';
  const outcome = isEarlyDenial
    ? {status: 'pending' as const}
    : response.outcome;
  return commitQueued(dependencies, getWalletPath(db, payout.user_id), commit =>
    settlePayout(commit, payout, {...response, outcome}),
  );
}
