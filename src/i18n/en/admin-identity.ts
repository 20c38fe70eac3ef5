export const adminIdentity = {
  changeMobile: {
    title: 'Change mobile number',
    newMobile: 'New mobile number',
    message:
      'First make sure that the agent is the one asking. The old number gets an SMS, the agent is signed out, and their payouts are not instant for a day.',
    done: 'The number was changed. Their password and PIN are the same.',
  },
  sharedPans: {
    title: 'Shared PANs',
    summary: 'Older approvals that have the same PAN',
    intro:
      'These accounts were approved when a PAN could be shared, and they still work. Reject the KYC of any that should not.',
    emptyTitle: 'No PAN is shared',
  },
  supportPhoneHint: 'Shown to people who cannot sign in.',
  invalid: {
    phone_format: 'A phone number has 8 to 13 digits.',
  },
};
