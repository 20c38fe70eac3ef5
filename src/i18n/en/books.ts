export const books = {
  title: 'Books check',
  explanation:
    'Every night, each wallet that changed is checked against its ledger, transactions, daily totals and sender limits.',
  checkChanges: 'Check now',
  checkAll: 'Check everything',
  balanced: 'The books balance',
  unbalanced: 'Differences found: {{total}}',
  unbalancedAdvice:
    'Give these records to your engineer before you adjust any wallet.',
  summary: '{{scope}}: {{total}}\n{{time}}',
  scopes: {changes: 'Changed wallets', all: 'All wallets'},
  emptyTitle: 'No check has run yet',
  kinds: {
    wallet_balance: 'A wallet differs from its ledger',
    ledger_chain: 'A ledger has a gap or a wrong running balance',
    transaction_entries: 'A transaction has the wrong ledger entries',
    daily_totals: "A day's totals differ from its transactions",
    allowance: "A sender's used limit differs from their transfers",
  },
};
