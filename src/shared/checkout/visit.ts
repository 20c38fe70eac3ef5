import {isFailedStatus, sumTotalPaise, type Transaction} from '@contract';

/** One customer's consecutive transactions. It is passed between routes, and never saved. */
export interface CustomerVisit {
  mobile: string;
  transactionIds: string[];
}

export function addToVisit(
  visit: CustomerVisit,
  {id}: Transaction,
): CustomerVisit {
  return {...visit, transactionIds: [...visit.transactionIds, id]};
}

/** The count and the cash of the successful and pending `transactionIds`, by their status in `history`. */
export function sumVisit(transactionIds: string[], history: Transaction[]) {
  const payments = history.filter(
    ({id, status}) => transactionIds.includes(id) && !isFailedStatus(status),
  );
  return {paymentCount: payments.length, cashPaise: sumTotalPaise(payments)};
}
