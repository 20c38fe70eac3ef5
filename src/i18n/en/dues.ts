export const dues = {
  title: 'Dues',
  titleWithTotal: 'Dues {{amount}}',
  toCollect: 'To collect',
  youOweName: 'You owe {{name}}',
  dueAfter: 'Due {{amount}}',
  available: 'In your wallet: {{amount}}',
  movedRetailer: 'They are no longer your retailer.',
  emptyTitle: 'No dues',
  emptyMessage: 'Money that you send on credit appears here until it is paid.',
  kinds: {
    lent: 'Given on credit',
    collected: 'Collected',
    repaid: 'Repaid from wallet',
    restored: 'Collection undone',
  },
  lender: {
    figure: 'Owes you',
    action: 'Collected',
    explanation:
      'Enter what they paid you in cash or by bank. No wallet changes. You can undo it until midnight.',
    confirm: 'Mark {{amount}} collected',
    undo: 'Undo {{amount}} collected',
  },
  borrower: {
    figure: 'You owe',
    action: 'Repay from wallet',
    explanation:
      'The amount goes from your wallet to theirs. If you paid in cash, ask them to mark it Collected instead.',
    confirm: 'Repay {{amount}}',
  },
  send: {
    title: 'Send money',
    chooseRetailer: 'To which retailer?',
    emptyMessage: 'Add a retailer in Downline first.',
    recent: 'Latest top-ups from you',
    effects: {cash: 'Cash to take', credit: 'Added to their dues'},
    confirm: {
      cash: 'Send {{amount}} for cash',
      credit: 'Send {{amount}} on credit',
    },
  },
  request: {
    tab: 'Cash or credit',
    question: 'Ask your distributor',
    hints: {
      cash: 'Give them the cash. No UTR is needed.',
      credit: 'Once they approve, you owe them this amount.',
    },
  },
  refusals: {
    collection_final: 'This collection can no longer be undone.',
    exceeds_dues: 'Only {{due_paise}} is due now.',
    dues_outstanding:
      'Dues between you and another agent are still open. Clear them first.',
    retailer_unavailable:
      'This retailer cannot receive money until their account is enabled and their KYC is approved.',
  },
  invalid: {
    over_dues: 'Only {{due}} is due.',
    over_spendable: 'Your wallet has only {{balance}} to use.',
    terms_conflict:
      'Cash or credit is only from your distributor, and has no UTR.',
  },
};
