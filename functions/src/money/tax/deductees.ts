import type {Firestore} from 'firebase-admin/firestore';

import {getWalletTax, type User, type Wallet} from '@contract';
import {defineCollection} from '@server/db/collection';
import {usersCollection} from '@server/db/collections';
import type {Commit} from '@server/db/commit';

export type Deductee = Pick<User, 'pan' | 'name'>;

/** `taxDeductees/{uid}`: what the TDS returns need of a deleted account. Server-only. */
const deducteesCollection = defineCollection<Deductee>('taxDeductees');

/** Keeps the PAN and name of an account that is being deleted, only if tax was withheld from it. */
export function retainDeductee(
  commit: Commit,
  {id, pan, name}: User,
  wallet: Wallet,
): void {
  if (getWalletTax(wallet).quarter_ids.length > 0)
    commit.set(deducteesCollection(commit.db).doc(id), {pan, name});
}

/** The PAN and name of each of `userIds` that has them, in a profile or retained after deletion. */
export async function fetchDeductees(
  db: Firestore,
  userIds: string[],
): Promise<Map<string, Deductee>> {
  const deductees = new Map<string, Deductee>();
  for (const {path} of [usersCollection(db), deducteesCollection(db)]) {
    const refs = userIds
      .filter(id => !deductees.has(id))
      .map(id => db.doc(`${path}/${id}`));
    if (refs.length === 0) break;
    const snapshots = await db.getAll(...refs, {fieldMask: ['pan', 'name']});
    for (const snapshot of snapshots) {
      if (snapshot.get('pan'))
        deductees.set(snapshot.id, snapshot.data() as Deductee);
    }
  }
  return deductees;
}
