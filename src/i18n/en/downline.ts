export const downline = {
  title: 'Downline',
  search: 'Name, shop or mobile',
  emptyTitle: 'No retailers yet',
  emptyMessage: 'Share your referral code, or add a retailer yourself.',
  noMatchTitle: 'No retailer found',
  referralCode: 'Your referral code',
  shareCode: 'Share referral code',
  invitation:
    'Join me on Khidki. When you register, enter the distributor code {{code}}.',
  add: 'Add retailer',
  addConfirm: 'Add to downline',
  addHint: 'The retailer sets their own password by OTP.',
  addedTitle: 'Retailer added',
  addedMessage:
    'Ask them to open Khidki and tap "{{link}}". They get an OTP on {{mobile}} and set their own password.',
  activity: 'Recent activity',
  monthVolume: "This month's business",
  monthCount: 'Transactions',
  openReport: 'Full report',
  noActivity: 'No transactions yet.',
  details: 'Details',
  reviewKyc: 'Review KYC',
  kycPendingMessage: 'Their services stay locked until it is approved.',
  deletedName: 'Deleted account',
  status: {disabled: 'Disabled', deleted: 'Deleted'},
  kyc: {pending: 'KYC pending', rejected: 'KYC rejected'},
  enable: 'Enable account',
  disable: 'Disable account',
  disableTitle: 'Disable this account?',
  disableMessage:
    '{{name}} is signed out at once and cannot sign in. Their money and records stay, and pending transactions still finish.',
  disableConfirm: 'Disable now',
  setByAdmin: {
    active: 'An admin enabled this account. To disable it, write to Support.',
    disabled: 'An admin disabled this account. To enable it, write to Support.',
  },
  refusals: {
    kyc_under_review:
      'Your earlier details are being checked. Wait for the decision.',
    decided_by_admin:
      'An admin decided this, so only an admin can change it. Write to Support.',
  },
};
