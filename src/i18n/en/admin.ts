import {adminAudit} from './admin-audit';
import {adminReview} from './admin-review';
import {adminRisk} from './admin-risk';

export const admin = {
  notSet: 'Not set',
  noChange: 'No change',
  queues: {
    title: 'Waiting for you',
    paused: 'Paused for all agents',
  },
  fields: {
    service: 'Service',
    amount_paise: 'Amount',
    commission_paise: 'Commission on success',
    tds_percent: 'TDS rate (%)',
    tds_threshold_paise: 'TDS above this yearly commission',
    tax_paise: 'TDS deducted',
    financial_year: 'Financial year',
    prior_tax_paise: 'TDS deducted outside the app',
    prior_commission_paise: 'Commission outside the app',
    terms: 'Terms',
    wallet_change_paise: "Agent's wallet",
    balance_paise: 'Wallet balance',
    masked_account_no: 'Account number',
    masked_mobile: 'Mobile',
    role: 'Role',
    transaction_status: 'Status',
    entry_kind: 'Entry',
    partner_id: 'Partner',
    day: 'Date',
    notice: 'Notice',
    expires_at: 'Until',
    reference: 'Reference',
    provider_ref: "Partner's reference",
    utr: 'UTR',
    decision: 'Decision',
    resolution: 'Decision',
    status: 'Status',
    is_already_paid: 'Paid before the agent was stopped',
    is_on_hold: 'Hold',
    instant_payout_limit_paise: 'Instant payouts a day, per agent',
    aeps_daily_limit_paise: 'Daily withdrawal limit',
    alert_kind: 'Alert',
    is_paused: 'Status',
    row_count: 'Rows',
    first_day: 'From',
    last_day: 'To',
    min_app_version: 'Minimum app version',
    company_name: 'Company name',
    company_upi_address: 'UPI address',
    company_bank_account: 'Bank account',
    pan_fee_paise: 'PAN fee',
    kyc_evidence: 'Evidence',
    support_phone: 'Support phone',
    messaging_url: 'Messaging link',
  },
  slabs: {
    title: 'Commission slabs',
    summary: 'What each service pays agents',
    introduction:
      'A change applies to new transactions only. An amount outside every slab earns nothing.',
    add: 'Add slab: {{service}}',
    from: 'From (₹)',
    to: 'Up to (₹)',
    type: 'Kind of rate: {{rate}}',
    types: {
      percent: 'Percentage',
      flat: 'Flat',
    },
    rateNames: {
      commission: 'Commission',
      share: "Distributor's share",
      partnerRate: "Partner's rate",
    },
    partnerDirection: 'Who pays',
    partnerDirections: {pays: 'Partner pays', charges: 'Partner charges'},
    operator: 'Operator',
    allOperators: 'All operators',
    operatorHint:
      "An operator's own slab is used before one for all operators.",
    charge: "Customer's charge",
    margin: "Company's margin",
    loss: 'Loses up to {{amount}} a transaction',
    lossTitle: 'This slab loses money',
    acceptLoss: 'Accept a loss of {{amount}}',
    example: 'Worked example',
    noExample: 'This service takes no amount in this range.',
    exampleAmount: 'On {{amount}}',
    save: 'Save slab',
    delete: 'Delete slab',
  },
  users: {
    title: 'Users',
    search: 'Name, shop or mobile',
    emptyTitle: 'No user found',
  },
  user: {
    title: 'User',
    joined: 'Joined',
    referralCode: 'Referral code',
    kycReason: 'Why KYC was rejected',
    parent: 'Their distributor',
    actions: 'Actions',
    kyc: {
      approved: {
        title: 'Approve KYC',
        message:
          'Their services unlock at once. Only an admin can change this afterwards.',
      },
      rejected: {
        title: 'Reject KYC',
        message:
          'Their services are locked. They see your reason, and can correct and resubmit.',
      },
    },
    promoteToDistributor: {
      title: 'Make distributor',
      message:
        "They get a referral code and can add retailers. They leave their distributor's downline, who still decides any top-up already paid to them. This cannot be undone.",
      done: 'They are now a distributor.',
    },
    moveRetailer: {
      title: 'Change distributor',
      code: "New distributor's referral code",
      codeHint: 'Leave it empty to put this retailer under the company.',
      company: 'None (company)',
      message:
        'The old distributor no longer sees this retailer, but still decides any top-up already paid to them.',
      done: 'The distributor was changed.',
    },
    resetCredentials: {
      title: 'Reset password and PIN',
      message:
        'Use this when both are forgotten, after you have checked who is asking. They are signed out, and set new ones with an OTP on their mobile. You never see them.',
      done: 'Reset. Ask them to open Khidki and tap "First sign-in".',
    },
  },
  adjustment: {
    title: 'Adjust wallet',
    direction: 'Add or take',
    types: {
      credit: 'Add money',
      debit: 'Take money',
    },
    confirm: {
      credit: 'Add {{amount}}',
      debit: 'Take {{amount}}',
    },
    reasonHint: 'Kept in the audit log.',
  },
  debts: {
    title: 'Debts',
    summary: 'Who owes the company',
    emptyTitle: 'Nobody owes anything',
    owes: 'Owes the company',
    isOwed: 'The company owes',
    held: 'On hold',
    becomesDebt: 'Becomes a debt',
  },
  review: adminReview,
  search: {
    title: 'Find a transaction',
    hint: "Any reference on the receipt, the sender's mobile, or the last 4 digits of the customer's number.",
    emptyTitle: 'No transaction found',
    emptyMessage: 'Enter the whole reference and check each character.',
  },
  switches: {
    title: 'Pause services',
    summary: 'Stop or restart a service',
    introduction:
      'A paused service takes no new transactions. Pending ones still finish.',
    running: 'Running',
    paused: 'Paused',
    notConnected: 'No partner is connected',
    pause: 'Pause service',
    resume: 'Restart service',
  },
  settings: {
    title: 'Company settings',
    summary: 'UPI, bank, PAN fee, chat link',
    panFeeHint: "In rupees. The agent's wallet pays it for each application.",
    messagingHint: 'Agents open it from Support. Leave it empty for none.',
    topups: 'Where agents pay',
    versionHint:
      'Older apps must update before they can serve customers. This phone has {{version}}.',
    topupsHint: 'Agents send their top-ups here. Check each character.',
    save: 'Save settings',
    saved: 'Settings saved.',
  },
  payouts: {title: 'Payouts'},
  tickets: {title: 'Tickets'},
  coupons: {
    title: 'Coupons',
  },
  books: {
    title: 'Books check',
    summary: 'Does every wallet match its ledger?',
  },
  risk: adminRisk,
  audit: adminAudit,
  refusals: {
    last_admin: 'You are the only admin. Add another one first.',
    slab_loss:
      'The company loses {{loss_paise}} on a transaction of {{amount_paise}}. Correct the rates, or accept this loss.',
    slab_overlap:
      'This overlaps the slab for {{min_paise}} to {{max_paise}}. Change one of them.',
    not_promotable:
      'Only an active retailer with approved KYC can become a distributor.',
    adjustment_overdraws:
      'The wallet holds only {{balance_paise}}. It cannot go below zero.',
    wallet_closed:
      'This account is closing or closed, so its wallet cannot change. Settle the money by bank.',
    transaction_changed:
      'This transaction has just changed. Close this and look at it again.',
  },
  invalid: {
    slab_flat_range: 'Enter ₹0 to ₹1,000.',
    slab_percent_range: 'Enter a percentage from 0 to 100, like 0.35.',
    slab_bounds_order: 'This cannot be less than the From amount.',
    slab_enquiry_flat: 'An enquiry has no amount, so it pays one flat rate.',
    upi_address_format: 'A UPI address looks like name@bank.',
    pan_fee_range: 'The fee can be at most ₹5,000.',
    app_version_format: 'A version looks like 1.2.0.',
    https_url_format: 'Enter a full link that starts with https://',
    adjustment_amount_range: 'One adjustment can be at most ₹10,00,000.',
  },
};
