export const adminTax = {
  title: 'TDS by PAN',
  summary: 'Each quarter’s tax, for the TDS return',
  quarter: 'Quarter',
  panCount: 'PANs',
  search: 'PAN or name',
  noPan: 'No PAN',
  emptyTitle: 'No TDS in this quarter',
  emptyMessage:
    'An agent appears here once their year’s commission passes the threshold in Company settings.',
  settingsHint:
    'A change applies to the whole current year, from each agent’s next commission. Tax already deducted is not returned.',
  prior: {
    open: 'Enter tax already withheld',
    title: 'Tax already withheld',
    explanation:
      'Enter the year’s totals. They replace any earlier entry, and change only what is deducted from now on. No money moves, and the quarterly report leaves them out.',
    commissionHint: 'Only commission that is not in this app’s ledger',
    save: 'Save',
  },
  refusals: {
    tax_exceeds_commission:
      'The tax cannot be more than the year’s commission of {{commission_paise}}.',
  },
};
