export const adminRisk = {
  title: 'Risk alerts',
  summary: 'Shared accounts, split withdrawals, unusual places',
  alert: 'Risk alert',
  status: 'Status',
  statuses: {open: 'To check', closed: 'Checked'},
  emptyTitles: {open: 'Nothing to check', closed: 'Nothing checked yet'},
  emptyMessage:
    'Shared bank accounts, unusual Aadhaar banking and QR payments that do not match appear here.',
  kinds: {
    shared_payout_account: 'Agents share a bank account',
    split_withdrawal: 'Cash amount split up',
    repeated_enquiries: 'Enquiries repeated',
    unusual_location: 'Far from the usual place',
    aeps_idle: 'Idle agent asks to restart AEPS',
    qr_contradicted: 'QR payment differs from the approval',
    qr_unpaid: 'Approved QR was not paid',
    qr_uncredited: 'QR payment not credited',
  },
  advice: {
    shared_payout_account:
      'These agents saved the same account for payouts. Check that each is a real, separate shop.',
    split_withdrawal:
      'Within an hour, one customer made more transactions than the amount needed. Each earns commission, so ask the agent why.',
    repeated_enquiries:
      'One customer had more than three balance checks or statements in a day. Ask the agent why.',
    unusual_location:
      'Aadhaar banking was used far from where this agent usually works. Check who has the phone.',
    aeps_idle:
      'This agent has done no Aadhaar banking for three months. Check them again before you approve.',
    qr_contradicted:
      'After this top-up was approved, the partner reported another amount or UTR. Check the bank statement, and adjust the wallet if it is wrong.',
    qr_unpaid:
      'This top-up was approved, but the partner had no payment a day after its QR expired. Check the bank statement, and adjust the wallet if it is wrong.',
    qr_uncredited:
      'The partner reported this payment, but its UTR was already used or the account is closed. Check whether the money is owed.',
  },
  facts: {
    customer: 'Customer',
    account: 'Account',
    distance_km: 'Distance in km',
    approved_paise: 'Approved amount',
    paid_paise: "Partner's amount",
    approved_utr: 'Approved UTR',
    paid_utr: "Partner's UTR",
  },
  raisedAt: 'Noticed on',
  agent: 'Agent',
  agents: 'Agents',
  transactions: 'Transactions',
  close: 'Mark as checked',
  closeMessage:
    'Say what you found. It goes into the audit log, and agents do not see it.',
  closed:
    "An admin has checked this. Their reason is in the agent's audit log.",
  reasons: {harmless: 'Nothing wrong', handled: 'Action taken'},
  limit: {
    title: 'Daily withdrawal limit',
    hint: "For all of this agent's Aadhaar withdrawals in a day. 0 stops them.",
  },
  approval: {
    title: 'Renew AEPS approval',
    summary: 'Needed after three idle months',
    latest: 'Renewed on {{time}}',
    message: 'Say how you checked that the same person still runs this shop.',
  },
  evidence: {
    title: 'Consent, phone and place',
    consent: "Customer's consent",
    location: 'Location, to 1 km',
    phone: 'Phone',
    phoneId: 'Phone ID',
    appVersion: 'App version',
    notSent: 'Not sent',
    none: 'These were not recorded for this transaction.',
  },
};
