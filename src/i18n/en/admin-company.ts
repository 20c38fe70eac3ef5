export const company = {
  title: 'Company',
  open: 'Open the books',
  periods: {
    month: {title: 'Month', previous: 'Previous month', next: 'Next month'},
    day: {title: 'Day', previous: 'Previous day', next: 'Next day'},
  },
  margin: 'Margin',
  marginIn: 'Margin, {{period}}',
  todayMargin: "Today's margin",
  volume: 'Volume',
  volumeByDay: 'Volume by day',
  marginParts: 'Income and costs',
  marginNote:
    'Before GST. Money counts on the day that it moved, and shows here within a minute.',
  parts: {
    charges: 'Charges',
    partnerRates: 'Partner income',
    commission: "Agents' commission",
    distributorShares: "Distributors' shares",
    coupons: 'Coupons',
    adjustments: 'Adjustments',
  },
  byService: 'By service',
  otherCauses: 'Outside the services',
  noBusiness: 'No business in this period.',
  balancesNow: 'Balances now',
  balancesAt: 'At the end of {{period}}',
  agents: {
    title: 'Agents',
    wallets: 'In their wallets',
    earnings: "Distributors' unpaid earnings",
    inTransit: 'Payments under way',
    owedTo: 'Owed to agents',
    owedBy: 'Owed by agents',
  },
  bank: 'Bank',
  funds: 'Bank and partners',
  fundsNote:
    'As the books have them. A minus means that the company owes it, or that an entry is missing.',
  tax: {
    title: 'Tax',
    gst: 'GST within the charges ({{percent}}%)',
    withheld: 'TDS withheld in this period',
    unpaid: 'TDS still to pay',
  },
  exports: {
    title: 'For the accountant',
    trial_balance: {
      title: 'Trial balance',
      message:
        "Each account's opening balance, debits, credits and closing balance for {{period}}.",
    },
    journal_totals: {
      title: 'Daily journal totals',
      message:
        "Each day's debits and credits by service and account, for {{period}}.",
    },
    tds: {title: 'TDS by PAN', summary: 'For any quarter'},
  },
  balances: {
    title: 'Is the money there?',
    refresh: 'Check again',
    bankOn: 'Bank on {{date}}',
    statement: 'The statement says',
    reported: 'The partner says',
    books: 'The books say',
    difference: 'Difference',
    agrees: 'Agrees',
    less: 'Short',
    more: 'Extra',
    noStatement:
      'Match a bank statement under Approvals, and its closing balance appears here.',
    bankAdvice:
      'Look for deposits that nobody has claimed, and for payments that are not recorded below.',
    laterTopups:
      'Top-ups of {{amount}} were approved after that day, without a statement. Any that were deposited by then are in the statement only.',
    partnerAdvice:
      'Look for pending transactions, and for money sent or received that is not recorded below.',
    unsupported:
      'This partner does not report a balance. Compare this with its own statement.',
    unreachable: 'The partner did not answer. Check again in a while.',
  },
  entries: {
    title: 'Your entries',
    introduction:
      'Record what only you know: opening balances, money moved to or from a partner, and tax paid. Tap a wrong entry to cancel it.',
    emptyTitle: 'Nothing recorded yet',
    record: 'Record an entry',
    confirm: 'Record {{amount}}',
    cancel: 'Cancel this entry',
    cancelled: 'Cancelled',
    kind: 'Kind of entry',
    kinds: {
      opening_balance: 'Opening balance',
      bank_to_partner: 'Bank to partner',
      partner_to_bank: 'Partner to bank',
      tds_paid: 'TDS paid',
      gst_paid: 'GST paid',
      other_in: 'Other money in',
      other_out: 'Other money out',
    },
    openingHint:
      'What the account held before these books began. It is added to its balance.',
    account: 'Account',
    day: 'Date',
    note: 'Note',
    noteHint: 'For example, the UTR or the challan number.',
  },
  invalid: {entry_day_future: 'The date cannot be after today.'},
};
