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
  scanToDeposit: 'Scan to deposit {{amount}}',
  takeCashFirst:
    'Take and count the cash first. This amount leaves your wallet.',
  outage: {
    mark: '{{failed_count}} of the last {{attempt_count}} failed',
    warning:
      'This bank is having trouble: {{failed_count}} of the last {{attempt_count}} failed.',
  },
  customerMobile: "Customer's mobile",
  virtualId: 'Virtual ID',
  useVirtualId: 'Use a 16-digit Virtual ID',
  biometric: 'What to scan',
  fingerprint: {
    name: 'Finger',
    consent:
      'The customer agrees to use their Aadhaar and fingerprint for this transaction.',
    scan: 'Scan finger',
    scanForAmount: 'Scan finger for {{amount}}',
  },
  iris: {
    name: 'Eye (iris)',
    consent:
      'The customer agrees to use their Aadhaar and eye scan for this transaction.',
    scan: 'Scan eye',
    scanForAmount: 'Scan eye for {{amount}}',
  },
  mismatch: {
    second:
      'No match again. Dampen a dry finger, and try the ring finger of the other hand.',
    repeated:
      'These fingerprints may be too worn to match. The customer can update them at an Aadhaar centre, or go to their branch.',
    iris: 'The eye did not match. Take off any glasses, open the eye wide, or try the other eye.',
    useIris: 'Scan the eye instead',
    useCard: 'Use a card for {{amount}}',
  },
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
    virtual_id_length:
      'An Aadhaar number has 12 digits, and a Virtual ID has 16.',
    virtual_id_checksum: 'This is not a valid Virtual ID. Check each digit.',
    iris_unavailable: 'The bank does not take eye scans now. Scan a finger.',
    consent_required: "The customer's consent is needed.",
    customer_mobile_required: 'The bank now needs this number too.',
    capture_invalid: 'The scan was incomplete. Scan again.',
    customer_otp_required: "This amount needs the customer's OTP. Scan again.",
  },
};
