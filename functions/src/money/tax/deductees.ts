import type {Firestore} from 'firebase-admin/firestore';

import {
  type FinancialQuarter,
  getQuarterId,
  getTaxYear,
  getWalletTax,
  type TaxYear,
  type User,
  type Wallet,
} from '@contract';
import {defineCollection, fetchAll} from '@server/db/collection';
import {usersCollection} from '@server/db/collections';
import type {Commit} from '@server/db/commit';
import {walletsCollection} from '@server/db/money.collections';

type Deductee = Pick<User, 'pan' | 'name'>;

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
async function fetchDeductees(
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

export interface TaxedAccount extends Deductee {
  id: string;
  taxYear: TaxYear;
}

/** The accounts from which tax was withheld in `quarter`. */
export async function fetchTaxedAccounts(
  db: Firestore,
  quarter: FinancialQuarter,
): Promise<TaxedAccount[]> {
  const wallets = await fetchAll(
    walletsCollection(db).where(
      'tax.quarter_ids',
      'array-contains',
      getQuarterId(quarter),
    ),
  );
  const deductees = await fetchDeductees(
    db,
    wallets.map(({user_id}) => user_id),
  );
  return wallets.map(wallet => ({
    id: wallet.user_id,
    ...(deductees.get(wallet.user_id) ?? {pan: '', name: ''}),
    taxYear: getTaxYear(getWalletTax(wallet), quarter.year),
  }));
}
