import type {Firestore} from 'firebase-admin/firestore';

import {
  type BillAccount,
  DAY_MS,
  type RechargeSubscriber,
  type SavedAccount,
  type SavedAccountService,
} from '@contract';
import type {ServerDependencies} from '@server/core/dependencies';
import {
  decryptText,
  type EncryptedText,
  encryptText,
} from '@server/core/encryption';

import {defineCollection, type Expiring} from './collection';
import {commitAtomically} from './commit-atomically';

/** Measured from the last payment. It outlasts a yearly premium or plan. */
const ACCOUNT_LIFETIME_MS = 400 * DAY_MS;
/** Keeps a list well under Firestore's 1 MiB document limit. */
const MAX_ACCOUNT_COUNT = 1000;

export type SavedDetails<Service extends SavedAccountService> =
  Service extends 'bill' ? BillAccount : RechargeSubscriber;

export interface StoredAccount {
  summary: SavedAccount;
  /** The account's fields in its service's payment call. */
  details: SavedDetails<SavedAccountService>;
  /** The whole numbers by which a search finds it. */
  search_numbers: string[];
  consented_at: number;
}

/** `savedAccounts/{uid}_{service}`: server-only. One document makes a search one read. */
interface SavedAccountList extends Expiring {
  /** `StoredAccount[]` as JSON, most recently paid first. */
  encrypted_accounts: EncryptedText;
}

const savedAccountsCollection =
  defineCollection<SavedAccountList>('savedAccounts');

export function getSavedAccountsRef(
  db: Firestore,
  userId: string,
  service: SavedAccountService,
) {
  return savedAccountsCollection(db).doc(`${userId}_${service}`);
}

function decryptUnexpired(
  {secrets, clock}: ServerDependencies,
  list: SavedAccountList | undefined,
): StoredAccount[] {
  if (!list) return [];
  const accounts: StoredAccount[] = JSON.parse(
    decryptText(secrets, list.encrypted_accounts),
  );
  return accounts.filter(
    ({summary}) => clock.now() - summary.last_paid_at < ACCOUNT_LIFETIME_MS,
  );
}

export async function fetchSavedAccounts(
  dependencies: ServerDependencies,
  userId: string,
  service: SavedAccountService,
): Promise<StoredAccount[]> {
  const snapshot = await getSavedAccountsRef(
    dependencies.db,
    userId,
    service,
  ).get();
  return decryptUnexpired(dependencies, snapshot.data());
}

/** Replaces a list with the result of `changeAccounts`, and drops expired accounts and those beyond `MAX_ACCOUNT_COUNT`. */
export function updateSavedAccounts(
  dependencies: ServerDependencies,
  userId: string,
  service: SavedAccountService,
  changeAccounts: (accounts: StoredAccount[]) => StoredAccount[],
): Promise<void> {
  return commitAtomically(dependencies, async commit => {
    const ref = getSavedAccountsRef(commit.db, userId, service);
    const list = await commit.get(ref);
    const accounts = changeAccounts(decryptUnexpired(dependencies, list)).slice(
      0,
      MAX_ACCOUNT_COUNT,
    );
    if (accounts.length > 0) {
      commit.set(ref, {
        encrypted_accounts: encryptText(
          dependencies.secrets,
          JSON.stringify(accounts),
        ),
        delete_at: new Date(commit.now + ACCOUNT_LIFETIME_MS),
      });
    } else if (list) {
      commit.delete(ref);
    }
  });
}
