import type {Firestore} from 'firebase-admin/firestore';

import {fetchAll} from '@server/db/collection';
import {
  remittersCollection,
  transactionsCollection,
} from '@server/db/collections';
import type {Commit} from '@server/db/commit';
import {
  beneficiariesCollection,
  type Beneficiary,
} from '@server/db/transfer.collections';

/** The remitter's beneficiaries, without the hidden ones. */
export async function fetchBeneficiaries(
  db: Firestore,
  remitterId: string,
): Promise<Beneficiary[]> {
  const beneficiaries = await fetchAll(
    beneficiariesCollection(db).where('remitter_id', '==', remitterId),
  );
  return beneficiaries.filter(({is_hidden}) => !is_hidden);
}

async function hasTransfers(
  db: Firestore,
  {remitter_id, account_no}: Beneficiary,
): Promise<boolean> {
  const transfers = await transactionsCollection(db)
    .where('allowance.remitter_id', '==', remitter_id)
    .where('customer_ref', '==', account_no.slice(-4))
    .limit(1)
    .get();
  return !transfers.empty;
}

/** Deletes a beneficiary, or hides it if it records where a transfer went. */
export async function removeBeneficiary(
  commit: Commit,
  beneficiary: Beneficiary,
): Promise<void> {
  const ref = beneficiariesCollection(commit.db).doc(beneficiary.id);
  const remitterRef = remittersCollection(commit.db).doc(
    beneficiary.remitter_id,
  );
  await commit.preload(ref, remitterRef);
  if (!(await commit.get(ref))) return;

  // Every reserve writes the remitter, so this write conflicts with a simultaneous first transfer.
  commit.update(remitterRef, {});
  if (await hasTransfers(commit.db, beneficiary))
    commit.update(ref, {is_hidden: true});
  else commit.delete(ref);
}
