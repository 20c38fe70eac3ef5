import {FieldPath} from 'firebase-admin/firestore';
import pMap from 'p-map';

import {type BooksCheckScope, DAY_MS, MINUTE_MS, type Wallet} from '@contract';
import type {ServerDependencies} from '@server/core/dependencies';
import {defineCollection, fetchAll} from '@server/db/collection';
import {commitAtomically} from '@server/db/commit-atomically';
import {walletsCollection} from '@server/db/money.collections';

import {checkWallet} from './check-wallet';
import {type CheckResult, runCheck} from './run-check';
import {ReadLimitError, type ReadLimits} from './snapshot';

const WALLET_PAGE_SIZE = 32;
const MAX_CONCURRENCY = 8;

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

interface DueWallet {
  wallet: Wallet;
  /** 0 for the whole history. */
  uncheckedSince: number;
}

/** Those of `wallets` that `scope` covers, in order. */
async function listDueWallets(
  {db, clock}: ServerDependencies,
  wallets: Wallet[],
  scope: BooksCheckScope,
): Promise<DueWallet[]> {
  const dueWallets = await pMap(wallets, async wallet => {
    const ref = walletChecksCollection(db).doc(wallet.user_id);
    const lastCheck = scope === 'all' ? undefined : (await ref.get()).data();
    const {unchecked_since, has_violation} = lastCheck ?? NEVER_CHECKED;
    const isDue =
      has_violation ||
      wallet.updated_at >= unchecked_since ||
      clock.now() >= unchecked_since + MAX_UNCHECKED_MS;
    return isDue ? [{wallet, uncheckedSince: unchecked_since}] : [];
  });
  return dueWallets.flat();
}

/** The ledger rows of a whole history, which its check holds in memory; 0 for a check of changes. */
function getHistoryRowCount({wallet, uncheckedSince}: DueWallet): number {
  return uncheckedSince === 0 ? wallet.last_seq : 0;
}

/** How many of `dueWallets` fit in `maxRowCount` at once. */
function computeConcurrency(
  dueWallets: DueWallet[],
  {maxRowCount}: ReadLimits,
): number {
  const largestRowCount = Math.max(1, ...dueWallets.map(getHistoryRowCount));
  const fittingCount = Math.floor(maxRowCount / largestRowCount);
  return Math.max(1, Math.min(MAX_CONCURRENCY, fittingCount));
}

async function checkDueWallet(
  {db, clock}: ServerDependencies,
  dueWallet: DueWallet,
  limits: ReadLimits,
): Promise<CheckResult> {
  const {wallet, uncheckedSince} = dueWallet;
  const {user_id} = wallet;
  const startedAt = clock.now();
  const result = await runCheck({user_id, path: `wallets/${user_id}`}, () => {
    if (getHistoryRowCount(dueWallet) > limits.maxRowCount)
      throw new ReadLimitError(
        `last_seq exceeds maxRowCount ${limits.maxRowCount}`,
      );
    return checkWallet(db, user_id, uncheckedSince, limits);
  });
  // Its `WalletCheck` stays, so the nightly check still covers its changes.
  if (result.isOverLimit) return result;

  const ref = walletChecksCollection(db).doc(user_id);
  await commitAtomically({db, clock}, async commit => {
    const stored = await commit.get(ref);
    // A concurrent check of a longer period may have found a violation that this one did not cover.
    if (stored?.has_violation && stored.unchecked_since < uncheckedSince)
      return;
    commit.set(
      ref,
      result.violations.length > 0
        ? {unchecked_since: uncheckedSince, has_violation: true}
        : {unchecked_since: startedAt - OVERLAP_MS, has_violation: false},
    );
  });
  return result;
}

export interface WalletPageResult extends CheckResult {
  walletCount: number;
  /** `null` after the last page. */
  lastUserId: string | null;
}

/**
 * Checks the page of wallets that follows `afterUserId`. A wallet that exceeds `limits`
 * gets a page of its own, so the results before it are kept.
 */
export async function checkWalletPage(
  dependencies: ServerDependencies,
  scope: BooksCheckScope,
  afterUserId: string | null,
  limits: ReadLimits,
): Promise<WalletPageResult> {
  const query = walletsCollection(dependencies.db)
    .orderBy(FieldPath.documentId())
    .limit(WALLET_PAGE_SIZE);
  const wallets = await fetchAll(
    afterUserId ? query.startAfter(afterUserId) : query,
  );
  const dueWallets = await listDueWallets(dependencies, wallets, scope);

  const results = await pMap(
    dueWallets,
    dueWallet => checkDueWallet(dependencies, dueWallet, limits),
    {concurrency: computeConcurrency(dueWallets, limits)},
  );

  const overLimitIndex = results.findIndex(({isOverLimit}) => isOverLimit);
  const isWholePage = overLimitIndex === -1;
  const walletCount = isWholePage
    ? results.length
    : Math.max(1, overLimitIndex);
  const lastWallet = isWholePage
    ? wallets[WALLET_PAGE_SIZE - 1]
    : dueWallets[walletCount - 1]?.wallet;
  return {
    walletCount,
    violations: results
      .slice(0, walletCount)
      .flatMap(({violations}) => violations),
    isOverLimit: overLimitIndex === 0,
    lastUserId: lastWallet?.user_id ?? null,
  };
}
