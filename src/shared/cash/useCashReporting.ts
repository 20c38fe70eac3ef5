import {useQueries} from '@tanstack/react-query';

import {callFunction} from '@api/call';
import {SECOND_MS} from '@contract';
import {useProfile} from '@providers/profile.context';

import {
  type CashReport,
  markCashReportSent,
  useCashReportsStore,
} from './cash-reports.store';

const RETRY_INTERVAL_MS = 10 * SECOND_MS;

async function sendCashReport(report: CashReport): Promise<null> {
  await callFunction('reportCash', {
    transaction_id: report.transactionId,
    status: report.status,
  });
  markCashReportSent(report);
  return null;
}

/** Sends the signed-in user's queued reports until each arrives. They move no money, so they may wait. */
export function useCashReporting(): void {
  const userId = useProfile().id;
  const queued = useCashReportsStore(state => state.queued);
  useQueries({
    queries: queued
      .filter(report => report.userId === userId)
      .map(report => ({
        queryKey: ['reportCash', report.transactionId],
        queryFn: () => sendCashReport(report),
        refetchInterval: RETRY_INTERVAL_MS,
      })),
  });
}
