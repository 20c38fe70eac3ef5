export const aeps = {
  title: 'Aadhaar banking',
  type: 'Type',
  types: {
    aeps_cw: 'Withdraw',
    aeps_cd: 'Deposit',
    aeps_be: 'Balance',
    aeps_ms: 'Statement',
  },
  aadhaar: 'Aadhaar number',
  bank: 'Bank',
  frequentBanks: 'Most used banks',
  takeCashFirst:
    'Take and count the cash first. This amount leaves your wallet.',
  outage: {
    mark: '{{failed_count}} of the last {{attempt_count}} failed',
    warning:
      'This bank is having trouble: {{failed_count}} of the last {{attempt_count}} failed.',
  },
  customerMobile: "Customer's mobile",
  consent:
    'The customer agrees to use their Aadhaar and fingerprint for this transaction.',
  scan: 'Scan finger',
  scanForAmount: 'Scan finger for {{amount}}',
  scanBlockers: {
    offline: 'To scan, connect to the internet.',
    aadhaar: 'To scan, enter a valid Aadhaar.',
    bank_id: 'To scan, choose the bank.',
    customer_mobile: 'To scan, enter the mobile number.',
    amount_paise: 'To scan, enter a valid amount.',
    low_balance: 'To scan, add {{amount}} to your wallet.',
    consent: 'To scan, tick the consent box.',
  },
  weakTitle: 'The print is faint',
  weakMessage: 'It may not match. Wipe the finger and press it flat.',
  useWeak: 'Use it anyway',
  otpTitle: "Customer's OTP",
  otpHint:
    "For this amount, the bank sends an OTP to the customer's Aadhaar-linked mobile.",
  agentTitle: 'Verify yourself first',
  agentMessage:
    "The bank needs your own fingerprint once a day. Enter your Aadhaar, not the customer's.",
  customerKept: "The customer's details are kept for the next step.",
  agentScan: 'Scan my finger',
  idle: {
    title: 'Fresh approval needed',
    request: 'Ask for approval',
    sentTitle: 'Request sent',
    sentMessage:
      'This screen opens as soon as the company approves. Your other services work as usual.',
  },
  locationTitle: 'Location is needed',
  location: {
    denied:
      'The bank requires it for Aadhaar banking. In settings, open Permissions and allow Location.',
    unavailable: "Turn on Location in your phone's quick settings.",
    timeout: 'Your position was not found. Move near a door or window.',
  },
  refusals: {
    aeps_approval_required:
      'You have not used Aadhaar banking for three months, so the company must approve you again.',
    aeps_daily_limit:
      'Only {{remaining_paise}} of your daily limit of {{limit_paise}} is left. Ask Support if you need more.',
    agent_fingerprint_required: 'Verify your own fingerprint for today first.',
    agent_fingerprint_rejected:
      'The bank could not verify you. Check your Aadhaar and bank, or try another finger.',
  },
  invalid: {
    aeps_amount_range: 'Enter ₹100 to ₹10,000.',
    aeps_amount_multiple: 'The amount must be a multiple of ₹50.',
    consent_required: "The customer's consent is needed.",
    customer_mobile_required: 'The bank now needs this number too.',
    capture_invalid: 'The scan was incomplete. Scan again.',
    customer_otp_required: "This amount needs the customer's OTP. Scan again.",
  },
};
