import type {Firestore} from 'firebase-admin/firestore';

import type {Wallet} from '@contract';
import {fetchAll} from '@server/db/collection';
import {
  ledgerCollection,
  walletsCollection,
} from '@server/db/money.collections';

async function checkWallet(db: Firestore, wallet: Wallet): Promise<string[]> {
  const entries = await fetchAll(
    ledgerCollection(db).where('user_id', '==', wallet.user_id).orderBy('seq'),
  );
  const violations: string[] = [];
  let balancePaise = 0;
  entries.forEach((entry, index) => {
    balancePaise +=
      entry.type === 'credit' ? entry.amount_paise : -entry.amount_paise;
    if (
      entry.seq !== index + 1 ||
      entry.balance_after_paise !== balancePaise ||
      balancePaise < 0
    ) {
      violations.push(
        `Ledger entry ${entry.id} breaks the sequence or the running balance`,
      );
    }
  });
  if (
    wallet.balance_paise !== balancePaise ||
    wallet.last_seq !== entries.length
  ) {
    violations.push(`Wallet ${wallet.user_id} differs from its ledger`);
  }
  return violations;
}

/** Checks that each wallet equals its unbroken ledger, and returns the violations. */
export async function checkAllBooks(db: Firestore): Promise<string[]> {
  const wallets = await fetchAll(walletsCollection(db));
  return (
    await Promise.all(wallets.map(wallet => checkWallet(db, wallet)))
  ).flat();
}
