export const approvals = {
  title: 'Approvals',
  waiting: '{{total}} waiting',
  approve: 'Approve',
  reject: 'Reject',
  rejectTitle: 'Why are you rejecting it?',
  sentOn: 'Sent on',
  resubmitTitle: 'Correct your KYC',
  resubmit: 'Send for approval',
  topups: {
    tab: 'Top-ups',
    title: 'Top-up request',
    emptyTitle: 'No top-ups waiting',
    emptyMessage: 'When an agent pays you, their request appears here.',
    modes: {
      cash: 'For cash',
      credit: 'On credit',
      manual: 'Bank deposit',
      online: 'UPI QR',
    },
    check: {
      cash: 'Approve only after you have this cash.',
      credit:
        'They have not paid yet. Approving adds this amount to their dues.',
      manual:
        'Approve only after you see this UTR and amount in the bank account.',
      online:
        'A QR proves no payment. Approve only after you see this reference and amount in the bank account.',
    },
    withDistributor:
      'Only the distributor who was paid can decide this. The agent can take it back.',
    paidTo: 'Paid to',
    agent: 'Agent',
    utr: 'UTR',
    utrRejectedTitle: 'This UTR was rejected before',
    utrRejectedMessage:
      'A request for {{amount}} with this UTR was rejected on {{time}}. Approve only if you see it on the bank statement.',
    utrTitle: 'Which payment is it?',
    utrHint:
      'Copy it from the bank statement, so that nobody can claim this payment again.',
    reference: 'QR reference',
    slip: 'Deposit slip',
    noSlip: 'The agent added no photo.',
    fromWallet: 'From your wallet',
    rejectMessage: 'The agent sees this reason. No money moves.',
    reasons: {
      notReceived: 'Money not received',
      amount: 'Wrong amount',
      utr: 'Wrong UTR',
    },
    confirmTitle: {approved: 'Approve top-up', rejected: 'Reject top-up'},
    confirm: {approved: 'Approve {{amount}}', rejected: 'Reject {{amount}}'},
    approved: 'Top-up approved',
    rejected: 'Top-up rejected',
    closed: 'This request is no longer open',
  },
  kyc: {
    tab: 'KYC',
    title: 'KYC review',
    emptyTitle: 'No KYC waiting',
    emptyMessage: 'When a new agent registers, their details appear here.',
    check:
      "Check the name and number against the agent's PAN card. Approval unlocks all services.",
    rejectMessage: 'The agent sees this reason, and can correct and resubmit.',
    reasons: {pan: 'PAN does not match', shop: 'Shop not found'},
    rejectConfirm: 'Reject KYC',
    approved: 'KYC approved',
    rejected: 'KYC rejected',
    change: {approved: 'Reject instead', rejected: 'Approve instead'},
  },
};
