import type {TopupRequest} from '@contract';
import type {CallContext} from '@server/access/handlers';
import {computeKeyedHash} from '@server/core/crypto';
import {Refusal} from '@server/core/refusal';
import {
  bankCreditsCollection,
  creditReferencesCollection,
  getBankAccountId,
  getCreditDocumentId,
} from '@server/db/bank.collections';
import {fetchAll} from '@server/db/collection';
import type {Commit} from '@server/db/commit';

import {listConflictingClaims} from './utr';
import {listUtrKeys, type UtrKey} from './utr-keys';

/** Bounds the reads for a number that many credits contain, such as the payer's mobile. */
const MAX_CHECKED_CREDIT_COUNT = 20;

/** Stored for every key, so that a key without a variant finds all of its `id`. */
const ANY_VARIANT = '*';

type ApproverContext = Pick<CallContext, 'caller' | 'secrets'>;

/** A statement's credit, with the references that its text contains besides the bank's own. */
export interface QuotableCredit {
  id: string;
  amountPaise: number;
  reference: string | null;
  secondaryReferences: string[];
  /** Whether a top-up that quotes one of them was approved by hand. */
  isApprovedByHand: boolean;
}

/** The hash includes the account and `amountPaise`, so that a small payment's note cannot block another deposit. */
function hashKey(
  {caller, secrets}: ApproverContext,
  {id, variant}: UtrKey,
  amountPaise: number,
): string {
  return computeKeyedHash(secrets, 'credit-reference', [
    getBankAccountId(caller),
    amountPaise,
    id,
    variant,
  ]);
}

/** The keys under which `reference` is stored. */
function listStoredKeys(reference: string): UtrKey[] {
  return listUtrKeys(reference).flatMap(key => [
    key,
    {...key, variant: ANY_VARIANT},
  ]);
}

/** The stored keys of every reference for which `isSameUtr` with `utr` holds. */
function listMatchingKeys(utr: string): UtrKey[] {
  return listUtrKeys(utr).flatMap(key =>
    key.variant === null
      ? [{...key, variant: ANY_VARIANT}]
      : [key, {...key, variant: null}],
  );
}

function listCreditHashes(
  context: ApproverContext,
  {reference, secondaryReferences, amountPaise}: QuotableCredit,
): string[] {
  return [...(reference ? [reference] : []), ...secondaryReferences]
    .flatMap(listStoredKeys)
    .map(key => hashKey(context, key, amountPaise));
}

/** Merges `credits` into the stored ones. A credit that adds nothing is not written. */
export async function recordCreditReferences(
  context: ApproverContext,
  commit: Commit,
  credits: QuotableCredit[],
): Promise<void> {
  const getRef = ({id}: QuotableCredit) =>
    creditReferencesCollection(commit.db).doc(
      getCreditDocumentId(context.caller, id),
    );
  await commit.preload(...credits.map(getRef));
  for (const credit of credits) {
    const ref = getRef(credit);
    const stored = await commit.get(ref);
    const hashes = new Set([
      ...(stored?.reference_hashes ?? []),
      ...listCreditHashes(context, credit),
    ]);
    const isApprovedByHand =
      stored?.is_approved_by_hand || credit.isApprovedByHand;
    const isUnchanged =
      hashes.size === stored?.reference_hashes.length &&
      isApprovedByHand === stored.is_approved_by_hand;
    if (isUnchanged) continue;
    commit.set(ref, {
      id: ref.id,
      reference: credit.reference,
      reference_hashes: [...hashes],
      is_approved_by_hand: isApprovedByHand,
    });
  }
}

/**
 * Marks as approved by hand each credit that has `topup.utr` among its references.
 * Refuses with `utr_used` if one of them belongs to another record.
 */
export async function claimQuotedCredits(
  context: ApproverContext,
  commit: Commit,
  {id: topupId, utr, amount_paise}: TopupRequest,
): Promise<void> {
  if (!utr) return;
  const collection = creditReferencesCollection(commit.db);
  const hashes = listMatchingKeys(utr).map(key =>
    hashKey(context, key, amount_paise),
  );
  const credits = await fetchAll(
    collection
      .where('reference_hashes', 'array-contains-any', hashes)
      .limit(MAX_CHECKED_CREDIT_COUNT),
  );
  const owner = {ref_type: 'topup', ref_id: topupId} as const;
  for (const {id, reference} of credits) {
    // The query has no precondition, so the commit reads the credit again.
    const [{is_approved_by_hand}, assignment, otherClaims] = await Promise.all([
      commit.getExisting(collection.doc(id)),
      commit.get(bankCreditsCollection(commit.db).doc(id)),
      reference ? listConflictingClaims(commit, reference, owner) : [],
    ]);
    if (is_approved_by_hand || assignment || otherClaims.length > 0)
      throw new Refusal('utr_used', {field: 'utr'});
    commit.update(collection.doc(id), {is_approved_by_hand: true});
  }
}
