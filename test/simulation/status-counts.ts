const COLLECTION_NAMES = ['transactions', 'topups', 'coupons', 'payouts'];

export function addStatusCount(statusCounts, kind, status, count) {
  statusCounts[kind] ??= {};
  statusCounts[kind][status] = (statusCounts[kind][status] ?? 0) + count;
}

/** Record counts as `{[kind]: {[status]: count}}`. `kind` is a collection, a service within `transactions`, `debts`, `dues` or `withholdings`. */
export function countStatuses(stored) {
  const statusCounts = {};
  for (const name of COLLECTION_NAMES) {
    for (const {service, status} of stored[name]) {
      addStatusCount(statusCounts, name, status, 1);
      if (service)
        addStatusCount(statusCounts, `${name}/${service}`, status, 1);
    }
  }
  for (const leg of stored.journal.flatMap(({legs}) => legs)) {
    if (leg.debit_account.startsWith('receivable:'))
      addStatusCount(statusCounts, 'debts', 'incurred', 1);
    if (leg.credit_account.startsWith('receivable:'))
      addStatusCount(statusCounts, 'debts', 'recovered', 1);
  }
  for (const {kind} of stored.duesEntries)
    addStatusCount(statusCounts, 'dues', kind, 1);
  for (const {ref_type, reason} of stored.ledger) {
    if (ref_type === 'tax')
      addStatusCount(statusCounts, 'withholdings', reason, 1);
  }
  return statusCounts;
}
