import type {Transaction} from '@contract';

import {applySavedAnswer, useCashAnswersStore} from './cash-answers.store';
import {applyCashReport, useCashReportsStore} from './cash-reports.store';

/** Returns the function that adds this phone's own report and answer to a copy of a transaction that may predate them. */
export function useLocalCash(): (transaction: Transaction) => Transaction {
  const {queued, sent} = useCashReportsStore();
  const {answers} = useCashAnswersStore();
  return transaction => {
    const report = [...queued, ...sent].find(
      ({transactionId}) => transactionId === transaction.id,
    );
    return applySavedAnswer(applyCashReport(transaction, report), answers);
  };
}
