export const transfer = {
  mobile: "Sender's mobile",
  mobileHint: 'The customer who is sending the money.',
  newSenderTitle: 'New sender',
  newSenderMessage: 'Register them once, with an OTP to their phone.',
  firstVisitTitle: 'First time at your shop',
  firstVisitMessage: 'One OTP to their phone opens their saved accounts.',
  lapsedTitle: 'No transfer here for a year',
  lapsedMessage:
    'If it is the same customer, one OTP to their phone opens their saved accounts.',
  newHolder: 'Number has a new owner?',
  newHolderTitle: 'New owner of this number',
  newHolderMessage:
    'Register them with an OTP. The earlier name and saved accounts are removed at every shop.',
  sendOtp: 'Send OTP',
  senderName: "Sender's name",
  register: 'Register sender',
  verify: 'Check OTP',
  idType: 'ID document',
  idTypes: {
    aadhaar: 'Aadhaar',
    voter_id: 'Voter ID',
    driving_licence: 'Driving licence',
    passport: 'Passport',
  },
  idNumber: 'ID number',
  idHint: 'It goes to the bank. Khidki does not keep it.',
  birthDate: 'Date of birth',
  birthDateHint: 'Day, month and year, like 25121990',
  address: 'Address on the ID',
  allowance: '{{remaining}} of {{limit}} left this month',
  allowanceUsed: 'This sender can send again from the 1st of next month.',
  beneficiaries: 'Send to',
  addBeneficiary: 'Add account',
  emptyTitle: 'No saved accounts',
  emptyMessage: 'Add the bank account that the money should go to.',
  verified: 'Verified',
  notVerified: 'Not verified',
  notVerifiedMessage:
    'The bank has not confirmed this name. Read the account back to the customer.',
  deleteLabel: 'Delete {{name}}',
  deleteTitle: 'Delete this account?',
  deleteMessage:
    "{{name}}, XXXX {{last4}}, leaves this sender's list at every shop.",
  delete: 'Delete',
  accountNumberAgain: 'Account number again',
  ifscHint: 'It is on the passbook or cheque.',
  unlistedBranch:
    'This branch is not on our list. It can be saved only if the bank confirms the name.',
  checkName: 'Check name',
  skipNameCheck: 'Continue without the check',
  nameAtBank: 'Name at the bank',
  nameQuestion: 'Ask the customer if this is the right person.',
  acceptName: 'Yes, save account',
  changeDetails: 'Change the details',
  noNameTitle: 'Name not checked',
  noNameMessage:
    'The bank gave no name. Check each digit: money sent to a wrong account may not come back.',
  holderName: "Account holder's name",
  saveUnverified: 'Save account',
  amountTitle: 'Send money',
  amountHint: '₹100 to ₹5,000. {{remaining}} left this month.',
  mode: 'Send by',
  modes: {IMPS: 'IMPS · at once', NEFT: 'NEFT · 2 hours'},
  sendTo: 'To',
  account: 'Account',
  visit: {
    sendMore: 'Send more',
    transferCount: 'Transfers so far',
    cashTotal: 'Total cash',
    cashTotalHint:
      'It includes charges, and any cash that you have already taken.',
    withEarlier: 'With earlier transfers',
  },
  otpTitle: "Sender's OTP",
  useOtp: 'Use this OTP',
  refusals: {
    remitter_otp_required: 'This sender must give an OTP at your shop first.',
    remitter_rejected:
      'The bank did not accept this sender. Check their details.',
    beneficiary_limit:
      'A sender can save {{limit}} accounts. Delete one first.',
  },
  invalid: {
    transfer_amount_range: 'Send between ₹100 and ₹5,000.',
    transfer_whole_rupees: 'Send whole rupees, without paise.',
    transfer_over_allowance:
      'This sender has only {{remaining}} left this month.',
    transfer_otp_required: "The bank needs the sender's OTP for this transfer.",
    id_document_required:
      "The bank now also needs the sender's ID. Fill it in, then register again.",
    id_number_format: 'Enter the number as printed on the ID.',
    ifsc_unknown: 'No bank has this IFSC. Check the first 4 letters.',
    ifsc_merged:
      'This bank is now part of {{bank_name}}. Ask for the new IFSC.',
    ifsc_unlisted:
      'This branch is not on our list, and the bank has not confirmed the account. Check the IFSC.',
    account_not_found:
      'The bank has no such account. Check the number and the IFSC.',
    account_mismatch: 'The two account numbers are different.',
  },
};
