import type {BillSystemMark, BillSystemMarks} from '../features/bills';
import {formatIst, formatMaskedNumber, formatRupees} from '../format';
import {getLabels, type Language} from '../locales';
import {DEFAULT_BUSINESS_SETTINGS} from '../records/settings';
import {getTotalPaise, getWalletEffect, SERVICE_DESCRIPTORS} from '../services';
import {
  type CustomerAccountData,
  type DisplayStatus,
  getConfirmedStatus,
  getDisplayStatus,
  isFailedStatus,
  type Transaction,
} from '../records/transaction';
import {fillTemplate} from './fill-template';

export interface ReceiptRow {
  label: string;
  value: string;
  /** The sum of the rows above it; emphasised on screen. */
  isTotal?: boolean;
}

/** The one description from which the screen, image, slip and PDF are rendered. */
export interface ReceiptDescription {
  shopName: string;
  title: string;
  /** The headline figure, formatted; `null` when no money moves. */
  amount: string | null;
  status: {value: DisplayStatus; label: string} | null;
  /** Groups of rows; renderers draw a rule between groups. */
  sections: ReceiptRow[][];
  /** Free text lines after the rows. */
  notes: string[];
  footer: string;
  mark?: BillSystemMark;
}

export interface ReceiptSource {
  transaction: Transaction;
  shopName: string;
  companyName?: string;
  account?: CustomerAccountData | null;
  billMarks?: BillSystemMarks | null;
}

/** Returns the masked number of the customer's Aadhaar, Virtual ID, account or card. */
export function describeCustomerRef(
  {service, customer_ref, is_virtual_id}: Transaction,
  language: Language,
): ReceiptRow {
  const {fields, customerRefs} = getLabels(language).receipt;
  return {
    label: is_virtual_id ? fields.virtual_id : customerRefs[service],
    value: formatMaskedNumber(customer_ref),
  };
}

function listDetailRows(
  transaction: Transaction,
  language: Language,
): ReceiptRow[] {
  const {fields} = getLabels(language).receipt;
  return [
    {
      label: fields.date,
      value: formatIst(transaction.created_at, 'dateTime', language),
    },
    describeCustomerRef(transaction, language),
    ...SERVICE_DESCRIPTORS[transaction.service].receiptFields.flatMap(field => {
      const value = transaction.payload[field];
      return value ? [{label: fields[field], value}] : [];
    }),
    {label: fields.reference, value: transaction.reference},
  ];
}

function listChargeRows(
  transaction: Transaction,
  language: Language,
): ReceiptRow[] {
  if (transaction.charge_paise === 0) return [];
  const {fields} = getLabels(language).receipt;
  return [
    {
      label:
        transaction.service === 'bill' ? fields.convenience_fee : fields.charge,
      value: formatRupees(transaction.charge_paise),
    },
    {label: fields.total, value: formatRupees(getTotalPaise(transaction))},
  ];
}

function listAccountSections(
  account: CustomerAccountData,
  language: Language,
): ReceiptRow[][] {
  const statementRows = account.statement_rows.map(row => ({
    label: `${row.date} ${row.narration}`,
    value: `${formatRupees(row.amount_paise)} ${row.type === 'debit' ? 'Dr' : 'Cr'}`,
  }));
  if (account.balance_paise === null) return [statementRows];
  const balanceRow = {
    label: getLabels(language).receipt.fields.account_balance,
    value: formatRupees(account.balance_paise),
  };
  return [[balanceRow], statementRows];
}

function listNotes(
  {transaction, account}: ReceiptSource,
  language: Language,
): string[] {
  const labels = getLabels(language).receipt;
  if (transaction.awaits_refund_otp) return [labels.refundOtpNote];
  if (transaction.in_review) return [labels.reviewNote];
  if (
    isFailedStatus(transaction.status) &&
    getWalletEffect(transaction.service) === 'credit'
  ) {
    return [labels.bankRefundNote];
  }
  if (transaction.service !== 'aeps_ms' || !account) return [];
  const entryCount =
    account.statement_rows.length + account.statement_lines.length;
  return entryCount === 0 ? [labels.emptyStatement] : account.statement_lines;
}

function selectMark({
  transaction,
  billMarks,
}: ReceiptSource): BillSystemMark | undefined {
  if (transaction.service !== 'bill') return undefined;
  return getConfirmedStatus(transaction) === 'success'
    ? billMarks?.assurance
    : billMarks?.brand;
}

/** Returns the last line of a receipt, which names the company that runs the network. */
export function describeReceiptFooter(
  language: Language,
  companyName = DEFAULT_BUSINESS_SETTINGS.company_name,
): string {
  return fillTemplate(getLabels(language).receipt.footer, {
    company: companyName,
  });
}

/** Describes the customer's receipt. It never includes commission or the wallet. */
export function describeReceipt(
  source: ReceiptSource,
  language: Language,
): ReceiptDescription {
  const {transaction, shopName, account} = source;
  const labels = getLabels(language).receipt;
  const status = getDisplayStatus(transaction.status);
  return {
    shopName,
    title: labels.services[transaction.service],
    amount:
      transaction.amount_paise > 0
        ? formatRupees(transaction.amount_paise)
        : null,
    status: {value: status, label: labels.statuses[status]},
    sections: [
      ...(account ? listAccountSections(account, language) : []),
      listDetailRows(transaction, language),
      listChargeRows(transaction, language),
    ].filter(rows => rows.length > 0),
    notes: listNotes(source, language),
    footer: describeReceiptFooter(language, source.companyName),
    mark: selectMark(source),
  };
}
