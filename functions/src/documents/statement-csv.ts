import {
  formatIst,
  formatMaskedNumber,
  getDisplayStatus,
  getLabels,
  istDay,
  type Language,
  type StatementSums,
  type Transaction,
} from '@contract';

import {stringifyCsv} from './csv';
import {sumTransactions} from './statement-sums';
import {formatDecimalRupees} from './table-csv';

const COLUMN_KEYS = [
  'date',
  'time',
  'reference',
  'service',
  'status',
  'amount',
  'charge',
  'commission',
  'uncounted',
  'customer',
  'name',
  'provider',
  'providerReference',
  'tax',
  'retailerShop',
] as const;

type CsvRecord = Partial<Record<(typeof COLUMN_KEYS)[number], string>>;

function buildAmountCells(sums: StatementSums): CsvRecord {
  return {
    amount: formatDecimalRupees(sums.amount_paise),
    charge: formatDecimalRupees(sums.charge_paise),
    commission: formatDecimalRupees(sums.commission_paise),
    tax: formatDecimalRupees(sums.tax_paise),
    uncounted: formatDecimalRupees(sums.uncounted_paise),
  };
}

/** The `#` keeps Excel from parsing digits as a number, which drops leading zeros and rounds to 15 digits. */
function formatProviderReference({payload, provider_ref}: Transaction): string {
  const reference =
    payload.bank_reference ??
    payload.operator_reference ??
    payload.bill_reference ??
    payload.ack_no ??
    provider_ref;
  return reference ? `#${reference}` : '';
}

function buildRecord(transaction: Transaction, language: Language): CsvRecord {
  const {services, statuses} = getLabels(language).receipt;
  const {created_at, payload} = transaction;
  return {
    date: istDay(created_at),
    // Excel parses only the English AM and PM.
    time: formatIst(created_at, 'time', 'en'),
    reference: transaction.reference,
    service: services[transaction.service],
    status: statuses[getDisplayStatus(transaction.status)],
    ...buildAmountCells(sumTransactions([transaction])),
    customer: formatMaskedNumber(transaction.customer_ref),
    name:
      payload.beneficiary_name ??
      payload.customer_name ??
      payload.applicant_name,
    provider: payload.bank_name ?? payload.operator_name ?? payload.biller_name,
    providerReference: formatProviderReference(transaction),
  };
}

function buildTotalsRecord(sums: StatementSums, language: Language): CsvRecord {
  return {
    date: getLabels(language).statement.total,
    status: `${getLabels(language).receipt.statuses.success}: ${sums.success_count}`,
    ...buildAmountCells(sums),
  };
}

interface CsvChunkOptions {
  /** On every row, so that statements can be merged or filtered. */
  shopName: string;
  language: Language;
  /** The first chunk starts with the byte order mark and the header row. */
  isFirstChunk: boolean;
  /** Set for the last chunk, which ends with the totals row. */
  finalSums: StatementSums | null;
}

/** Renders one chunk of a statement, as CSV that Excel opens without altering a value. */
export async function renderStatementCsv(
  transactions: readonly Transaction[],
  {shopName, language, isFirstChunk, finalSums}: CsvChunkOptions,
): Promise<string> {
  const records = transactions.map(transaction =>
    buildRecord(transaction, language),
  );
  if (finalSums) records.push(buildTotalsRecord(finalSums, language));
  return stringifyCsv(
    records.map(record => ({...record, retailerShop: shopName})),
    {
      bom: isFirstChunk,
      header: isFirstChunk,
      columns: COLUMN_KEYS.map(key => ({
        key,
        header: getLabels(language).statement[key],
      })),
    },
  );
}
