export const earnings = {
  title: 'Earnings',
  earned: 'Earned from retailers',
  volume: 'Their business',
  volumeOf: 'on {{amount}} of business',
  period: 'Period',
  today: 'Today',
  yesterday: 'Yesterday',
  thisMonth: 'This month',
  groups: {retailer: 'By retailer', service: 'By service'},
  nextPayment: '{{amount}} reaches your wallet tonight, less any TDS.',
  overpaid:
    '{{amount}} that you were paid was for transactions that were later reversed. It comes off your next earnings.',
  repay: 'Pay from wallet',
  reversed: 'Reversed earnings',
  emptyTitle: 'No earnings in this period',
  emptyMessage:
    "Your share of each retailer's transaction shows here within a minute.",
  export: 'Export earnings',
  exportMessages: {
    retailer:
      'A file for Excel, with one row for each retailer in this period.',
    service: 'A file for Excel, with one row for each service in this period.',
  },
  home: {
    title: 'Your network',
    today: 'Earned today',
    thisMonth: 'Earned this month',
    waiting: 'Needs your decision',
    andMore: '{{names}} and more',
  },
  allRetailers: 'All',
  monthVolume: '{{amount}} this month',
  inWallet: 'in wallet',
  inactiveSince: 'Quiet since {{date}}',
  alerts: {
    lowBalance: {
      title: 'Low balance',
      rule: 'Retailers with less than {{amount}} in their wallet show here.',
    },
    inactive: {
      title: 'Gone quiet',
      rule: 'Retailers with no transaction for {{days}} days show here.',
    },
  },
  noAlert: 'Nobody right now',
  refusals: {
    earnings_changed:
      'The amount is now {{amount_paise}}. Close this and check it again.',
  },
};
