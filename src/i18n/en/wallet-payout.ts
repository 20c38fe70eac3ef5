export const walletPayout = {
  title: 'Move to bank',
  detailsTitle: 'Move to bank request',
  available: 'In your wallet: {{amount}}',
  confirm: 'Move {{amount}}',
  open: 'On the way',
  noAccountTitle: 'Add your bank account',
  ownAccountOnly: 'The account must be in your name or your shop’s name.',
  addAccount: 'Add account',
  changeAccount: 'Change account',
  accountTitle: 'Your bank account',
  verify: 'Check name and send OTP',
  otpTitle: 'Is this your account?',
  saveAccount: 'Save account',
  emptyTitle: 'Nothing moved yet',
  emptyMessage: 'Short of cash? Move wallet money to your own bank account.',
  states: {
    pending: 'Waiting',
    claimed: 'Being paid',
    sending: 'Sending',
    cancelled: 'Taken back',
    failed: 'Failed',
    reversed: 'Returned',
    paid: 'Paid',
    rejected: 'Rejected',
  },
  explanations: {
    pending:
      'The amount has left your wallet. The company will pay it into your account.',
    claimed: 'The company is paying it into your account.',
    paid: 'Paid into your account.',
    sending:
      'The bank has not answered yet. Do not send it again. We keep asking, and if it fails the amount returns to your wallet.',
    rejected: 'The amount is back in your wallet.',
    cancelled: 'You took this request back. The amount is back in your wallet.',
    failed: 'It did not reach your account. The amount is back in your wallet.',
    reversed: 'The bank sent it back. The amount is back in your wallet.',
  },
  findByUtr: 'Find it in your bank statement by the UTR.',
  refundedTitle: '{{amount}} did not reach your bank',
  viewRequest: 'See the request',
  failureAdvice: {
    account:
      'Your bank did not accept this account. Ask your bank, or change the account.',
    other: 'You can send it again in a while.',
  },
  checked: 'Checked just now.',
  inReview: 'The company is checking this with the bank.',
  queueReasons: {
    name_unconfirmed:
      'The name at the bank is not exactly yours, so the company checks it once.',
    name_rejected: 'The company decided that this account is not yours.',
    no_partner: 'The company pays every request by hand at present.',
    partner_unavailable: 'Instant payment is not working right now.',
    agent_stopped: 'Your account was on hold or disabled.',
    kyc_not_approved:
      'Your KYC is not approved, so the company checks each request.',
    agent_owes:
      'You owed the company money, or a transaction was being checked.',
    recently_recovered:
      'For your safety, the company checks requests for a day after your number changes or your password or PIN is reset.',
    not_whole_rupees: 'Only whole rupees can go at once.',
    over_daily_limit: 'It is more than what can go at once in one day.',
    migrated: 'It was requested before instant payment began.',
  },
  instantTitle: 'Reaches your bank at once',
  instantLeft:
    'Up to {{amount}} more today. A larger amount waits for the company.',
  queuedTitle: 'This will wait for the company',
  limitUsed: 'Nothing more can go at once today.',
  arrival: 'Reaches you',
  arrivals: {instant: 'At once', queued: 'When the company pays it'},
  declareOwn: 'It is mine: let the company check',
  cancelMessage:
    'The company will not pay it, and the amount returns to your wallet now.',
};
