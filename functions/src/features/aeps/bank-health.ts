import type {Firestore} from 'firebase-admin/firestore';

import {
  AEPS_SERVICES,
  type AepsBank,
  MINUTE_MS,
  type Transaction,
} from '@contract';
import type {ServerDependencies} from '@server/core/dependencies';
import {defineCollection, fetchAll} from '@server/db/collection';
import {transactionsCollection} from '@server/db/collections';
import {commitAtomically} from '@server/db/commit-atomically';

import {
  type BankAttempt,
  findOutage,
  HEALTH_WINDOW_MS,
  selectRecentAttempts,
} from './bank-outage';
import {listAepsBanks} from './banks';

/** A result can commit after its `settled_at`, so consecutive runs overlap by this much. */
const RUN_OVERLAP_MS = MINUTE_MS;
/** Above this, a run counts only the newest results. */
const MAX_RESULT_COUNT = 5000;

/** `bankHealth/aeps`: server-only. */
interface BankHealth {
  summed_at: number;
  attempts_by_bank: Record<string, BankAttempt[]>;
}

const bankHealthCollection = defineCollection<BankHealth>('bankHealth');

function getHealthRef(db: Firestore) {
  return bankHealthCollection(db).doc('aeps');
}

function fetchResultsSince(
  db: Firestore,
  startAt: number,
): Promise<Transaction[]> {
  return fetchAll(
    transactionsCollection(db)
      .where('service', 'in', [...AEPS_SERVICES])
      .where('settled_at', '>=', startAt)
      .orderBy('settled_at', 'desc')
      .limit(MAX_RESULT_COUNT),
  );
}

/** A failure of the customer's, the partner's or an unknown cause says nothing about the bank. */
function isBankOutcome({status, failure}: Transaction): boolean {
  return status === 'success' || failure?.reason === 'bank_down';
}

/** Adds the whole network's new AEPS results to each bank's recent attempts. */
export function sumBankHealth(dependencies: ServerDependencies): Promise<void> {
  return commitAtomically(dependencies, async commit => {
    const {db, now} = commit;
    const health = await commit.get(getHealthRef(db));
    const results = await fetchResultsSince(
      db,
      Math.max(
        (health?.summed_at ?? 0) - RUN_OVERLAP_MS,
        now - HEALTH_WINDOW_MS,
      ),
    );
    const attemptsByBank = {...health?.attempts_by_bank};
    for (const {bank_id, reference, created_at, status} of results.filter(
      isBankOutcome,
    )) {
      if (!bank_id) continue;
      const attempt = {reference, created_at, has_failed: status !== 'success'};
      attemptsByBank[bank_id] = selectRecentAttempts(
        [...(attemptsByBank[bank_id] ?? []), attempt],
        now,
      );
    }
    commit.set(getHealthRef(db), {
      summed_at: now,
      attempts_by_bank: attemptsByBank,
    });
  });
}

/** The partner's banks, each with its `outage` if it has one. */
export async function listBanksWithOutages(
  dependencies: ServerDependencies,
): Promise<AepsBank[]> {
  const {db, clock} = dependencies;
  const [banks, health] = await Promise.all([
    listAepsBanks(dependencies),
    getHealthRef(db).get(),
  ]);
  const attemptsByBank = health.data()?.attempts_by_bank ?? {};
  return banks.map(bank => {
    const outage = findOutage(attemptsByBank[bank.id] ?? [], clock.now());
    return outage ? {...bank, outage} : bank;
  });
}
