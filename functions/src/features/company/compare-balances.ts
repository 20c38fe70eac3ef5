import {
  addDays,
  type BankComparison,
  COMPANY_ACCOUNTS,
  getIstDayStart,
  getNetDebit,
  istDay,
  type PartnerComparison,
  SECOND_MS,
  type TotalsRow,
} from '@contract';
import type {Handler} from '@server/access/handlers';
import type {ServerDependencies} from '@server/core/dependencies';
import {logError} from '@server/core/logging';
import {
  bankBalancesCollection,
  bankCreditsCollection,
  COMPANY_BANK_ACCOUNT_ID,
} from '@server/db/bank.collections';
import {companyEntriesCollection} from '@server/db/company.collections';
import {fetchClosingRows} from '@server/money/books/balances';
import {fetchPartnerIds} from '@server/money/books/partner-ids';
import {readAtSnapshot, type Snapshot} from '@server/money/books/snapshot';
import {sumAccountChange} from '@server/money/journal/legs';
import {runWithDeadline} from '@server/partners/deadline';
import {listMoneyPartners} from '@server/partners/partners';

import {getEntryLeg} from './entries';

const BALANCE_TIMEOUT_MS = 15 * SECOND_MS;

const {bank} = COMPANY_ACCOUNTS;

/**
 * An admin records money after it moved, and a closed day of the journal never changes.
 * Returns what was recorded or cancelled after `day` for bank movements up to `day`.
 */
async function fetchBackdatedBankPaise(
  snapshot: Snapshot,
  day: string,
): Promise<number> {
  const dayEnd = getIstDayStart(addDays(day, 1));
  const changedEntries = await snapshot.getAll(
    companyEntriesCollection(snapshot.db).where('updated_at', '>=', dayEnd),
  );
  // An opening balance precedes every statement.
  const entries = changedEntries.filter(
    entry => entry.kind === 'opening_balance' || entry.day <= day,
  );
  const sumLaterCredits = (timeField: 'created_at' | 'cancelled_at') =>
    sumAccountChange(
      entries
        .filter(entry => (entry[timeField] ?? 0) >= dayEnd)
        .map(getEntryLeg),
      bank,
    );
  // A credit lowers the bank's balance.
  return sumLaterCredits('cancelled_at') - sumLaterCredits('created_at');
}

/** The top-ups that were approved after `day` from a statement's rows, which the latest closing balance includes. */
async function fetchLaterMatchedPaise(
  snapshot: Snapshot,
  day: string,
): Promise<number> {
  const assignments = await snapshot.getAll(
    bankCreditsCollection(snapshot.db)
      .where('bank_account_id', '==', COMPANY_BANK_ACCOUNT_ID)
      .where('approved_at', '>=', getIstDayStart(addDays(day, 1))),
  );
  return assignments.reduce((sum, {amount_paise}) => sum + amount_paise, 0);
}

function sumDeposits(rows: TotalsRow[]): number {
  return getNetDebit(
    rows.filter(row => row.cause === 'topup'),
    bank,
  );
}

async function compareBank(
  snapshot: Snapshot,
  currentRows: TotalsRow[],
): Promise<BankComparison | null> {
  const statement = await snapshot.get(
    bankBalancesCollection(snapshot.db).doc(COMPANY_BANK_ACCOUNT_ID),
  );
  if (!statement) return null;
  const {day, closing_paise} = statement;
  const [rows, backdatedPaise, matchedPaise] = await Promise.all([
    fetchClosingRows(snapshot, day),
    fetchBackdatedBankPaise(snapshot, day),
    fetchLaterMatchedPaise(snapshot, day),
  ]);
  return {
    day,
    reported_paise: closing_paise,
    books_paise: getNetDebit(rows, bank) + backdatedPaise + matchedPaise,
    later_topups_paise:
      sumDeposits(currentRows) - sumDeposits(rows) - matchedPaise,
  };
}

async function comparePartner(
  {clock, partners}: ServerDependencies,
  partnerId: string,
  rows: TotalsRow[],
): Promise<PartnerComparison> {
  const books = {
    partner_id: partnerId,
    books_paise: getNetDebit(rows, `partner:${partnerId}`),
  };
  const partner = listMoneyPartners(partners).find(
    candidate =>
      candidate.id === partnerId && candidate.fetchBalance !== undefined,
  );
  const fetchBalance = partner?.fetchBalance?.bind(partner);
  if (!fetchBalance) return {...books, status: 'unsupported'};
  try {
    const balancePaise = await runWithDeadline(
      clock,
      BALANCE_TIMEOUT_MS,
      fetchBalance,
    );
    if (!Number.isSafeInteger(balancePaise))
      throw new RangeError(
        `fetchBalance must return integer paise, got ${balancePaise}`,
      );
    return {...books, status: 'reported', reported_paise: balancePaise};
  } catch (error) {
    logError('partner_lookup_failed', error, {operation: 'fetchBalance'});
    return {...books, status: 'unreachable'};
  }
}

export const compareBalances: Handler<'compareBalances'> = async context => {
  const now = context.clock.now();
  const partnerIds = await fetchPartnerIds(context);
  const books = await readAtSnapshot(context.db, async snapshot => {
    const rows = await fetchClosingRows(snapshot, istDay(now));
    return {rows, bank: await compareBank(snapshot, rows)};
  });
  return {
    compared_at: now,
    bank_books_paise: getNetDebit(books.rows, bank),
    bank: books.bank,
    partners: await Promise.all(
      partnerIds.map(id => comparePartner(context, id, books.rows)),
    ),
  };
};
