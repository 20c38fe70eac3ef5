export const EARNINGS_CALLS = [
  [
    'getEarningsCsv',
    'distributors',
    () => ({period: '2027-03', group_by: 'retailer', language: 'en'}),
  ],
  [
    'repayEarnings',
    'distributors',
    ({distributor}) => ({pin: distributor.pin, amount_paise: 100}),
  ],
];
