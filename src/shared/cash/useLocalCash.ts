import type {Transaction} from '@contract';

import {
  applySavedAnswer,
  type SavedAnswer,
  useCashAnswersStore,
} from './cash-answers.store';
import {
  applyCashReport,
  type CashReport,
  useCashReportsStore,
} from './cash-reports.store';

type ApplyCash = (transaction: Transaction) => Transaction;

function createApplyCash(
  reports: CashReport[],
  answers: SavedAnswer[],
): ApplyCash {
  return transaction => {
    const report = reports.find(
      ({transactionId}) => transactionId === transaction.id,
    );
    return applySavedAnswer(applyCashReport(transaction, report), answers);
  };
}

/** Returns the function that adds this phone's own report and answer to a copy of a transaction that may predate them. */
export function useLocalCash(): ApplyCash {
  const {queued, sent} = useCashReportsStore();
  const {answers} = useCashAnswersStore();
  return createApplyCash([...queued, ...sent], answers);
}

/** `useLocalCash` with only the reports and answers that the server has confirmed. */
export function useConfirmedCash(): ApplyCash {
  const {sent} = useCashReportsStore();
  const {answers} = useCashAnswersStore();
  return createApplyCash(
    sent,
    answers.filter(({isConfirmed}) => isConfirmed),
  );
}
