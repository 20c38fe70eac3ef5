import type {BankStatementTotals} from '@contract';
import {Refusal} from '@server/core/refusal';

import {assertRecordCount, findTable} from '../tables/find-table';
import {assertQuotesClosed, getDayRange} from '../tables/parse-cells';
import {readSheets} from '../tables/read-sheets';
import {parseEntry, type StatementEntry} from './parse-entry';
import {assertPrintedTotals} from './printed-totals';
import {orderByRunningBalance} from './running-balance';
import {STATEMENT_LAYOUT} from './statement-layout';

export interface BankStatement {
  /** Oldest first. */
  entries: StatementEntry[];
  totals: BankStatementTotals;
}

/** The balance before `entry`; `null` if the file has no balances. */
export function getPreviousBalance(entry: StatementEntry): number | null {
  if (entry.balancePaise === null) return null;
  return entry.balancePaise - entry.creditPaise + entry.debitPaise;
}

function sumEntries(entries: StatementEntry[]): BankStatementTotals {
  const credits = entries.filter(entry => entry.creditPaise !== 0);
  const debits = entries.filter(entry => entry.debitPaise !== 0);
  return {
    credit_count: credits.length,
    credit_paise: credits.reduce((sum, entry) => sum + entry.creditPaise, 0),
    debit_count: debits.length,
    debit_paise: debits.reduce((sum, entry) => sum + entry.debitPaise, 0),
    ...getDayRange(entries),
    opening_paise: entries[0] ? getPreviousBalance(entries[0]) : null,
    closing_paise: entries.at(-1)?.balancePaise ?? null,
  };
}

/** Reads a bank's file, and refuses it unless its rows agree with its balances and printed totals. */
export async function readStatement(base64: string): Promise<BankStatement> {
  const table = findTable(await readSheets(base64), STATEMENT_LAYOUT);
  if (!table) throw new Refusal('statement_header_missing');

  const listedEntries: StatementEntry[] = [];
  const summaryRows = [...table.outerRows];
  for (const row of table.rows) {
    assertQuotesClosed(row);
    const entry = parseEntry(row, table);
    if (entry) listedEntries.push(entry);
    else summaryRows.push(row);
  }
  assertRecordCount(listedEntries.length);

  const entries = orderByRunningBalance(listedEntries);
  const totals = sumEntries(entries);
  assertPrintedTotals(summaryRows, table, totals);
  return {entries, totals};
}
