import {
  getExpectedCashPaise,
  type Transaction,
  type TransactionStatus,
} from '@contract';
import {createDeviceStore} from '@store/persisted.store';

/** Sent reports are kept because a listener can lag behind a call. */
const KEPT_SENT_REPORT_COUNT = 20;

/** The result of a call that has been on screen, and so says what became of the cash. */
export interface CashReport {
  transactionId: string;
  userId: string;
  status: TransactionStatus;
  seenAt: number;
}

/** It survives sign-out, like the references that it takes over from. */
export const useCashReportsStore = createDeviceStore<{
  queued: CashReport[];
  sent: CashReport[];
}>('cash-reports', {queued: [], sent: []}, ({queued}) => ({queued}));

export function queueCashReport({id, user_id, status}: Transaction): void {
  const report = {
    transactionId: id,
    userId: user_id,
    status,
    seenAt: Date.now(),
  };
  useCashReportsStore.setState(({queued}) => ({queued: [...queued, report]}));
}

export function markCashReportSent(report: CashReport): void {
  useCashReportsStore.setState(({queued, sent}) => ({
    queued: queued.filter(
      other => other.transactionId !== report.transactionId,
    ),
    sent: [...sent, report].slice(-KEPT_SENT_REPORT_COUNT),
  }));
}

/** `transaction` as the server records it once `report` arrives. */
export function applyCashReport(
  transaction: Transaction,
  report: Pick<CashReport, 'status' | 'seenAt'> | undefined,
): Transaction {
  if (!report || transaction.cash_paise !== null) return transaction;
  return {
    ...transaction,
    cash_paise: getExpectedCashPaise(transaction, report.status),
    cash_at: report.seenAt,
  };
}
