export const bills = {
  recent: 'Recent billers',
  category: 'Type of bill',
  categories: {
    electricity: 'Electricity',
    water: 'Water',
    gas: 'Gas',
    insurance: 'Insurance',
    broadband: 'Broadband',
    postpaid: 'Mobile postpaid',
  },
  search: 'Search billers',
  noBillers: 'No biller found',
  noBillersHint: 'Try one word of the name printed on the bill.',
  moreBillers: 'Showing {{shown}} of {{total}}. Type more of the name.',
  customerMobile: "Customer's mobile",
  customerMobileHint: 'The bill system needs it for every payment.',
  optionalField: '{{name}} (optional)',
  lengthRange: '{{min}} to {{max}}',
  digitCount: '{{length}} digits',
  characterCount: '{{length}} characters',
  fetch: 'Fetch bill',
  skipFetch: 'Pay without fetching',
  nothingDue: 'Nothing is due',
  nothingDueHint: 'This account has no unpaid bill right now.',
  notFetched:
    'The biller has not confirmed these details. Check them and the amount against the bill.',
  biller: 'Biller',
  customer: 'Customer',
  billNumber: 'Bill number',
  dueAmount: 'Amount due',
  dueDate: 'Due date',
  overdue: 'The due date has passed. The biller may add a late fee.',
  overCashLimit:
    'This bill is above the ₹49,999 cash limit and cannot be paid in parts. The customer must pay the biller directly.',
  amountRules: {
    exact: 'This biller takes the exact amount only.',
    at_least: 'Pay the amount due, or more.',
    at_most: 'Pay the amount due, or a part of it.',
    any: 'Any amount up to ₹49,999.',
  },
  remainder: 'Left to pay',
  billerAmount: 'Biller shows',
  paidAmount: 'Already paid',
  remainderHint: 'Pay what is left, or a part of it.',
  remainderNotAccepted:
    'Part of this bill is paid, but the biller now takes only the whole amount. Fetch it again in a few days.',
  earlierPayments: 'Earlier payments',
  paidOn: '{{amount}} was paid on {{date}}',
  mayBeSameBill: 'It may have been for this same bill. Ask the customer.',
  fillRemainder: 'Same bill? Enter the rest, {{amount}}',
  newBillTitle: 'Is this a new bill?',
  newBillMessage:
    '{{amount}} was paid for this account on {{date}}. Go on only for a new bill, or a part that is still unpaid.',
  newBillConfirm: 'Yes, {{amount}} is still due',
  pay: 'Pay bill',
  refusals: {
    biller_unavailable: 'This biller is not taking payments now.',
    bill_account_unknown:
      'The biller does not know this account. Check the details and the biller.',
    bill_fetch_unsupported:
      'This biller does not show bills. Enter the amount yourself.',
    bill_fetch_required: 'Fetch the bill before you pay it.',
    bill_expired:
      'This bill was fetched too long ago. Go back and fetch it again.',
    bill_already_paid:
      'This bill is already paid. The biller may take a few days to show it.',
    bill_payment_pending:
      'A payment of this bill is still pending. Wait for its result.',
    bill_partly_paid:
      'Part of this bill is already paid. Only {{remaining_paise}} is left to pay.',
    bill_recently_paid:
      '{{last_paid_paise}} was recently paid for this account. Go back and open the bill again to see its payments.',
  },
  invalid: {
    field_digits: 'Use digits only.',
    field_too_short: 'This is too short.',
    field_pattern: 'This is not in the form that the provider uses. Check it.',
    bill_cash_limit: 'A cash payment can be ₹49,999 at most.',
    bill_amount_exact: 'Pay exactly the amount due.',
    bill_amount_low: 'This biller does not take less than the amount due.',
    bill_amount_high: 'This biller does not take more than the amount due.',
    bill_amount_above_remainder: 'This is more than what is left to pay.',
  },
};
