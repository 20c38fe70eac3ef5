import {type Remitter, remittersCollection} from '@server/db/collections';
import type {Commit} from '@server/db/commit';
import {remitterGrantsCollection} from '@server/db/transfer.collections';

import {fetchBeneficiaries, removeBeneficiary} from './remove-beneficiary';

/**
 * Gives a registered mobile to `newHolder`, without the previous holder's beneficiaries
 * and grants. The used allowance stays with the mobile, so that this cannot reset it.
 */
export async function replaceHolder(
  commit: Commit,
  newHolder: Remitter,
): Promise<void> {
  const {db} = commit;
  const ref = remittersCollection(db).doc(newHolder.id);
  const {used_paise, used_by_month} = await commit.getExisting(ref);
  commit.set(ref, {...newHolder, used_paise, used_by_month});

  const beneficiaries = await fetchBeneficiaries(db, newHolder.id);
  await Promise.all(
    beneficiaries.map(beneficiary => removeBeneficiary(commit, beneficiary)),
  );

  const grants = await remitterGrantsCollection(db)
    .where('remitter_id', '==', newHolder.id)
    .get();
  const grantRefs = grants.docs.map(grant => grant.ref);
  await commit.preload(...grantRefs);
  for (const grantRef of grantRefs) commit.delete(grantRef);
}
