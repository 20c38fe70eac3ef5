/** Deliberate defects. Each replaces `original` in `functions/src/{file}`, in a bundle and never in the source. */
export const MUTATIONS = [
  {
    name: 'repeat-calls-partner-again',
    file: 'money/payments/execute.ts',
    original: 'isNew ? order : null',
    replacement: 'order',
  },
  {
    name: 'timeout-counts-as-failure',
    file: 'money/payments/settle.ts',
    original: "return {status: 'pending'}",
    replacement: "return {status: 'failed', reason: 'declined'}",
  },
  {
    name: 'refund-omits-charge',
    file: 'money/payments/transaction-legs.ts',
    original: 'if (isFailedStatus(status)) return [];',
    replacement:
      "if (isFailedStatus(status)) return [createLeg('wallet:' + transaction.user_id, charges, charge_paise, 'txn')];",
  },
  {
    name: 'allowance-not-restored',
    file: 'money/payments/settle.ts',
    original: 'await updateAllowance(commit, previous, next);',
    replacement: '',
  },
  {
    name: 'write-without-precondition',
    file: 'db/commit.ts',
    original: '{lastUpdateTime: version}',
    replacement: '{exists: true}',
  },
  {
    name: 'correction-keeps-status',
    file: 'money/payments/transition.ts',
    original:
      'if (contradiction) return getFinalChanges(transaction, response, now);',
    replacement: '',
  },
  {
    name: 'success-not-rechecked',
    file: 'money/payments/transition.ts',
    original: 'getNextRecheckTime(transaction, now, now)',
    replacement: 'isSuccess ? null : getNextRecheckTime(transaction, now, now)',
  },
  {
    name: 'failure-not-rechecked',
    file: 'money/payments/transition.ts',
    original: 'getNextRecheckTime(transaction, now, now)',
    replacement: 'isSuccess ? getNextRecheckTime(transaction, now, now) : null',
  },
  {
    name: 'retired-partner-ignored',
    file: 'money/payments/service-module.ts',
    original: '...(partners.retired ?? [])',
    replacement: '',
  },
  {
    name: 'new-partner-asked',
    file: 'money/payments/service-module.ts',
    original: 'partner?.id === partner_id)',
    replacement:
      'partner?.id === partner_id) ?? service.selectPartner(partners)',
  },
  {
    name: 'stale-answer-applied',
    file: 'money/payments/transition.ts',
    original: 'response.transitionCount !== transaction.transition_count',
    replacement: 'false',
  },
  {
    name: 'correction-refused-on-low-balance',
    file: 'money/payments/transaction-legs.ts',
    original: 'isMandatory: previous !== null',
    replacement: 'isMandatory: false',
  },
  {
    name: 'debt-not-recovered',
    file: 'money/journal/debt.ts',
    original: 'Math.min(balancePaise, wallet.debt_paise)',
    replacement: '0',
  },
  {
    name: 'deadline-does-not-abort',
    file: 'partners/deadline.ts',
    original: 'controller.abort();',
    replacement: '',
  },
  {
    name: 'utr-compared-by-spelling',
    file: 'money/utr.ts',
    original: 'listUtrKeys(utr)',
    replacement: '[{id: utr, variant: null}]',
  },
  {
    name: 'repeated-posting-accepted',
    file: 'db/commit.ts',
    original: 'this.creations.has(ref.path)',
    replacement: 'false',
  },
  {
    name: 'books-violation-forgotten',
    file: 'money/books/check-books.ts',
    original: 'result.violations.length > 0',
    replacement: 'false',
  },
  {
    name: 'payout-not-rechecked',
    file: 'money/payments/engine-record.ts',
    original: '[DAY_MS, 3 * DAY_MS]',
    replacement: '[]',
  },
  {
    name: 'payout-limit-ignored',
    file: 'features/payouts/instant-rule.ts',
    original: 'amountPaise > instantLeftPaise',
    replacement: 'false',
  },
  {
    name: 'report-overrides-answer',
    file: 'features/cash/index.ts',
    original: 'transaction.cash_paise !== null',
    replacement: 'false',
  },
  {
    name: 'share-kept-after-reversal',
    file: 'money/payments/transaction-legs.ts',
    original: 'listTransactionLegs(previous, terms)',
    replacement: 'listTransactionLegs(previous)',
  },
  {
    name: 'earnings-paid-twice-a-day',
    file: 'money/earnings/pay-earnings.ts',
    original: 'last_paid_day === today',
    replacement: 'false',
  },
  {
    name: 'credit-not-added-to-dues',
    file: 'features/topups/settle-topup.ts',
    original: "topup.terms === 'credit'",
    replacement: 'false',
  },
  {
    name: 'tax-omits-earlier-commission',
    file: 'money/tax/withholding.ts',
    original: 'Math.min(commissionPaise, unpaidPaise)',
    replacement:
      'Math.min(Math.floor((commissionPaise * settings.tds_percent) / 100), unpaidPaise)',
  },
  {
    name: 'reversal-takes-tax-from-principal',
    file: 'money/tax/transaction-tax.ts',
    original: 'previous.withheld_paise ?? 0',
    replacement: '0',
  },
];
