import {
  type Account,
  ALL_TIME_TOTALS_ID,
  getIstMonth,
  type JournalEntry,
  type JournalTotals,
  SECOND_MS,
} from '@contract';
import type {ServerDependencies} from '@server/core/dependencies';
import type {Commit} from '@server/db/commit';
import {commitAtomically} from '@server/db/commit-atomically';
import {journalMonthsCollection} from '@server/db/company.collections';
import {
  journalCollection,
  journalTotalsCollection,
} from '@server/db/money.collections';

import {countSales} from '../earnings/count-sales';
import {updateRetailerActivity} from '../earnings/retailer-activity';

const STEP_ENTRY_COUNT = 400;
const RUN_BUDGET_MS = 50 * SECOND_MS;

function getAccountGroup(account: Account): string {
  return account.replace(/^(wallet|receivable|earnings):.*/, '$1');
}

function addEntry(totals: JournalTotals, entry: JournalEntry): JournalTotals {
  const cause = entry.service ?? entry.ref_type;
  const accounts = {...totals.causes[cause]};
  const addAmount = (
    account: Account,
    side: 'debit_paise' | 'credit_paise',
    amountPaise: number,
  ) => {
    const group = getAccountGroup(account);
    const sums = accounts[group] ?? {debit_paise: 0, credit_paise: 0};
    accounts[group] = {...sums, [side]: sums[side] + amountPaise};
  };
  for (const leg of entry.legs) {
    addAmount(leg.debit_account, 'debit_paise', leg.amount_paise);
    addAmount(leg.credit_account, 'credit_paise', leg.amount_paise);
  }
  return {...totals, causes: {...totals.causes, [cause]: accounts}};
}

export function sumEntries(
  period: string,
  entries: readonly JournalEntry[],
): JournalTotals {
  return entries.reduce<JournalTotals>(addEntry, {period, causes: {}});
}

function listTotalsRefs({db}: Commit, {day, at}: JournalEntry) {
  return [
    journalTotalsCollection(db).doc(day),
    journalMonthsCollection(db).doc(getIstMonth(at)),
    journalTotalsCollection(db).doc(ALL_TIME_TOTALS_ID),
  ];
}

/** Marks each entry in the commit that adds it, so it counts once however runs overlap or stop. */
async function countEntries(commit: Commit, entryIds: string[]): Promise<void> {
  const refs = entryIds.map(id => journalCollection(commit.db).doc(id));
  await commit.preload(...refs);
  const newEntries: JournalEntry[] = [];
  for (const ref of refs) {
    const entry = await commit.getExisting(ref);
    if (entry.is_counted) continue;
    commit.update(ref, {is_counted: true});
    newEntries.push(entry);
    for (const totalsRef of listTotalsRefs(commit, entry)) {
      const totals = (await commit.get(totalsRef)) ?? {
        period: totalsRef.id,
        causes: {},
      };
      commit.set(totalsRef, addEntry(totals, entry));
    }
  }
  await countSales(commit, newEntries);
  await updateRetailerActivity(commit, newEntries);
}

/** Adds new entries to `journalTotals` and to distributors' sums. A schedule does this, so that agents' commits share no document. */
export async function sumJournal(
  dependencies: ServerDependencies,
): Promise<void> {
  const {db, clock} = dependencies;
  const deadline = clock.now() + RUN_BUDGET_MS;
  const uncountedQuery = journalCollection(db)
    .where('is_counted', '==', false)
    .select()
    .limit(STEP_ENTRY_COUNT);
  let entryIds: string[];
  do {
    entryIds = (await uncountedQuery.get()).docs.map(({id}) => id);
    await commitAtomically(dependencies, commit =>
      countEntries(commit, entryIds),
    );
  } while (entryIds.length === STEP_ENTRY_COUNT && clock.now() < deadline);
}
