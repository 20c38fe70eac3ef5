export const savedAccounts = {
  title: 'Saved accounts',
  consent:
    'The customer agrees to save these details at this shop for next time.',
  notSaved: 'These details were not saved. Tick the box again next time.',
  searchHint: 'Name or last 4 digits',
  number: 'Number',
  lastPayment: 'Last: {{amount}} on {{date}}',
  more: 'Showing {{shown}} of {{total}}. Search for the others.',
  emptyTitle: 'Nothing is saved yet',
  emptyMessage:
    'When a customer pays, ask them, and tick the box to save their details.',
  enterDetails: 'Enter the details',
  noMatchTitle: 'No account found',
  noMatchMessage: 'Try the name, the last 4 digits or the whole number.',
  removeLabel: 'Remove {{name}}',
  removeTitle: 'Remove this account?',
  removeMessage: 'Its saved details are erased. Its receipts stay in History.',
  remove: 'Remove',
  refusals: {
    saved_account_outdated:
      'The provider no longer accepts these saved details. Enter them afresh, and save them again.',
  },
};
