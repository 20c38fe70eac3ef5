export const tax = {
  title: 'Commission and tax',
  link: 'Tax (TDS)',
  year: 'Financial year',
  yearCommission: 'Commission in {{year}}',
  withheld: 'TDS deducted',
  afterTax: 'After TDS',
  taxAmount: 'TDS {{amount}}',
  priorTax: 'TDS deducted outside the app',
  parts: {
    transactions: 'Commission in Reports',
    earnings: 'Paid for retailers’ business',
    shifted: 'Results that came in another year',
    prior: 'Commission outside the app',
  },
  rule: 'Once commission from April to March passes {{threshold}}, {{percent}}% of all of it is deducted as tax (TDS) and paid against your PAN. It comes only from commission.',
  unpaid: '{{amount}} more TDS comes from your next commission',
  deferred:
    'A transaction was reversed after TDS was deducted from its commission. That {{amount}} comes from your next commission.',
  emptyTitle: 'No commission in this year yet',
};
