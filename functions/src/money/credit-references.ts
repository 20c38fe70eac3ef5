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
import {listUtrKeys} from './utr-keys';

/** Bounds the reads for a number that many credits contain, such as the payer's mobile. */
const MAX_CHECKED_CREDIT_COUNT = 20;

type ApproverContext = Pick<CallContext, 'caller' | 'secrets'>;

/** A statement's credit, with the references that its text contains besides the bank's own. */
export interface QuotableCredit {
  id: string;
  amountPaise: number;
  reference: string | null;
  secondaryReferences: string[];
}

/** The hashes include the account and `amountPaise`, so that a small payment's note cannot block another deposit. */
function hashReference(
  {caller, secrets}: ApproverContext,
  reference: string,
  amountPaise: number,
): string[] {
  return listUtrKeys(reference).map(({id}) =>
    computeKeyedHash(secrets, 'credit-reference', [
      getBankAccountId(caller),
      amountPaise,
      id,
    ]),
  );
}

/** Adds the secondary references of `credits` to the stored ones. A credit that has no new one is not written. */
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
    const storedHashes = (await commit.get(ref))?.secondary_hashes ?? [];
    const hashes = new Set([
      ...storedHashes,
      ...credit.secondaryReferences.flatMap(reference =>
        hashReference(context, reference, credit.amountPaise),
      ),
    ]);
    if (hashes.size === storedHashes.length) continue;
    commit.set(ref, {
      id: ref.id,
      reference: credit.reference,
      secondary_hashes: [...hashes],
    });
  }
}

/** Refuses with `utr_used` if `topup.utr` is a secondary reference of a credit that belongs to another record. */
export async function assertNoUsedCreditQuoted(
  context: ApproverContext,
  commit: Commit,
  topup: TopupRequest,
): Promise<void> {
  if (!topup.utr) return;
  const credits = await fetchAll(
    creditReferencesCollection(commit.db)
      .where(
        'secondary_hashes',
        'array-contains-any',
        hashReference(context, topup.utr, topup.amount_paise),
      )
      .limit(MAX_CHECKED_CREDIT_COUNT),
  );
  const owner = {ref_type: 'topup', ref_id: topup.id} as const;
  for (const {id, reference} of credits) {
    const assignment = await commit.get(
      bankCreditsCollection(commit.db).doc(id),
    );
    const otherClaims = reference
      ? await listConflictingClaims(commit, reference, owner)
      : [];
    if (assignment || otherClaims.length > 0)
      throw new Refusal('utr_used', {field: 'utr'});
  }
}
