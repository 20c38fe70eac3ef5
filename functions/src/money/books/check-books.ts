import {FieldPath} from 'firebase-admin/firestore';
import pMap from 'p-map';

import {
  type BooksCheckScope,
  type BooksViolation,
  DAY_MS,
  MINUTE_MS,
  type Wallet,
} from '@contract';
import type {ServerDependencies} from '@server/core/dependencies';
import {logError} from '@server/core/logging';
import {defineCollection, fetchAll} from '@server/db/collection';
import {commitAtomically} from '@server/db/commit-atomically';
import {walletsCollection} from '@server/db/money.collections';

import {checkWallet} from './check-wallet';

const WALLET_PAGE_SIZE = 32;

/** A wallet's whole history is in memory during a full check. */
const CONCURRENCY: Record<BooksCheckScope, number> = {changes: 8, all: 2};

/** Covers commits that were timestamped before the previous check but applied after it. */
const OVERLAP_MS = 10 * MINUTE_MS;

/** The first nightly check after this comes within a week. */
const MAX_UNCHECKED_MS = 6 * DAY_MS;

/** `walletChecks/{uid}`: where the wallet's next check starts. */
interface WalletCheck {
  /** It does not advance past a violation, which is therefore found until it is repaired. */
  unchecked_since: number;
  has_violation: boolean;
}

const NEVER_CHECKED: WalletCheck = {unchecked_since: 0, has_violation: false};

const walletChecksCollection = defineCollection<WalletCheck>('walletChecks');

/** A wallet whose check throws must not stop the wallets after it. */
function reportUnchecked({user_id}: Wallet, error: unknown): BooksViolation[] {
  logError('books_check_failed', error, {user_id});
  const path = `wallets/${user_id}`;
  return [
    {kind: 'unchecked', user_id, path, expected_paise: 0, actual_paise: 0},
  ];
}

/** Returns `null` for a wallet that `scope` does not cover, and `too_large` for a whole history above `maxRowCount`. */
async function checkWalletIfDue(
  {db, clock}: ServerDependencies,
  wallet: Wallet,
  scope: BooksCheckScope,
  maxRowCount: number,
): Promise<BooksViolation[] | 'too_large' | null> {
  const startedAt = clock.now();
  const ref = walletChecksCollection(db).doc(wallet.user_id);
  const lastCheck = scope === 'all' ? undefined : (await ref.get()).data();
  const {unchecked_since, has_violation} = lastCheck ?? NEVER_CHECKED;
  const isDue =
    has_violation ||
    wallet.updated_at >= unchecked_since ||
    startedAt >= unchecked_since + MAX_UNCHECKED_MS;
  if (!isDue) return null;
  if (unchecked_since === 0 && wallet.last_seq > maxRowCount)
    return 'too_large';

  const violations = await checkWallet(
    db,
    wallet.user_id,
    unchecked_since,
  ).catch(error => reportUnchecked(wallet, error));
  await commitAtomically({db, clock}, async commit => {
    const stored = await commit.get(ref);
    // A concurrent check of a longer period may have found a violation that this one did not cover.
    if (stored?.has_violation && stored.unchecked_since < unchecked_since)
      return;
    commit.set(
      ref,
      violations.length > 0
        ? {unchecked_since, has_violation: true}
        : {unchecked_since: startedAt - OVERLAP_MS, has_violation: false},
    );
  });
  return violations;
}

export interface WalletPageResult {
  walletCount: number;
  violations: BooksViolation[];
  /** `null` after the last page. */
  lastUserId: string | null;
}

/** Checks the page of wallets that follows `afterUserId`. Returns `null` if one of them is above `maxRowCount`. */
export async function checkWalletPage(
  dependencies: ServerDependencies,
  scope: BooksCheckScope,
  afterUserId: string | null,
  maxRowCount: number,
): Promise<WalletPageResult | null> {
  const query = walletsCollection(dependencies.db)
    .orderBy(FieldPath.documentId())
    .limit(WALLET_PAGE_SIZE);
  const wallets = await fetchAll(
    afterUserId ? query.startAfter(afterUserId) : query,
  );
  const results = await pMap(
    wallets,
    wallet => checkWalletIfDue(dependencies, wallet, scope, maxRowCount),
    {concurrency: CONCURRENCY[scope]},
  );
  if (results.includes('too_large')) return null;
  const checkedResults = results.filter(result => Array.isArray(result));
  return {
    walletCount: checkedResults.length,
    violations: checkedResults.flat(),
    lastUserId: wallets[WALLET_PAGE_SIZE - 1]?.user_id ?? null,
  };
}
