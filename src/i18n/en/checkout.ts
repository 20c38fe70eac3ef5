export const checkout = {
  charge: 'Charge',
  cashToCollect: 'Cash to collect',
  pay: 'Pay {{amount}}',
  duplicateTitle: 'Same as a moment ago',
  duplicateMessage:
    'You made a {{amount}} transaction for this customer in the last two minutes. Make another one?',
  openDuplicateTitle: 'An earlier one is pending',
  openDuplicateMessage:
    'An earlier {{amount}} transaction has no result yet and may still go through. Make another one?',
  duplicateDecline: 'No, go back',
  duplicateConfirm: 'Yes, make another',
  lowBalanceTitle: 'Low balance',
  addMoney: 'Add money',
  refusedTitle: 'Not sent',
  sendingTitle: 'Sending…',
  sendingMessage: 'Keep the app open.',
  slowTitle: 'Pending',
  slowMessage:
    'This is taking longer than usual. Do not repeat it, and keep the cash for now.',
  unknownTitle: 'Checking what happened',
  unknownMessage:
    'The reply was lost. Do not repeat it, and keep the cash for now. The result appears when the signal returns.',
  checkLater: 'Tell me on the home screen',
  notReceivedTitle: 'It has not reached us',
  notReceivedMessage:
    'Sending it again is safe: it can never go through twice.',
  sendAgain: 'Send again',
  cancelIt: 'Cancel this transaction',
  refusals: {
    low_balance:
      'Your wallet has {{balance_paise}} and is {{shortfall_paise}} short.',
    amount_held:
      '{{held_paise}} of your wallet is on hold while a transaction is checked.',
    migration_required:
      'Khidki is being upgraded. Nothing was done. Try again in a few minutes.',
    service_unavailable: 'This service is not available.',
    service_paused: 'This service is paused for now. Try again later.',
    location_required:
      'The bank needs your location. Turn on Location, allow it for Khidki in settings, and try again.',
    reference_reused:
      'This request was already used with other details. Start again.',
    reference_cancelled: 'This transaction was cancelled. Start again.',
    monthly_limit: 'This sender has only {{remaining_paise}} left this month.',
    account_closing: 'This account is being closed.',
  },
};
