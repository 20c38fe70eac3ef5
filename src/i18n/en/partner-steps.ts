export const partnerSteps = {
  confirmOtp: 'Confirm OTP',
  senderOtpHint: "The bank sent it to the sender's mobile.",
  consentMissing: 'Tick the consent box to go on.',
  beneficiaryMobile: "Account holder's mobile",
  fields: {
    birth_date: 'Date of birth',
    street: 'House and street',
    town: 'Village or town',
    district: 'District',
    postal_code: 'PIN code',
  },
  enrolment: {
    title: 'Bank registration',
    requiredTitle: 'Register with the bank first',
    requiredMessage:
      'The bank checks who you are once, before you use this service.',
    start: 'Start',
    intro:
      'Enter your own date of birth and home address. They go to the bank with your name, mobile, email and PAN.',
    submit: 'Send to the bank',
    done: 'You are registered',
  },
  agentEkyc: {
    title: 'Your eKYC',
    intro: 'The bank sends you an OTP, and then checks your own fingerprint.',
    aadhaar: 'Your Aadhaar number',
    bank: 'Your bank',
    consent: 'I agree to the use of my Aadhaar and fingerprint for this eKYC.',
    otpTitle: 'Your OTP',
    otpHint: 'The bank sent it to your mobile.',
    otpAccepted: 'The OTP is right. Now scan your own finger.',
    restart: 'Start again',
  },
  senderEkyc: {
    title: 'eKYC for {{name}}',
    intro:
      "The bank needs the sender's Aadhaar, address and fingerprint once. Khidki keeps none of them.",
    aadhaar: "Sender's Aadhaar number",
    consent:
      'The sender agrees to the use of their Aadhaar and fingerprint for this eKYC.',
    otpHint:
      "The bank sent it to the sender's mobile. For a new one, close this and scan again.",
  },
  refund: {sendOtp: 'Send refund OTP', otpTitle: 'Refund OTP'},
  refusals: {
    enrolment_required: 'Register with the bank before you use this service.',
    enrolment_rejected:
      'The bank did not accept these details. Check them against your PAN card, or ask Support.',
    enrolment_in_review:
      'The bank has not switched on Aadhaar banking for you yet. Ask Support what it still needs.',
    ekyc_rejected:
      'The bank did not accept the eKYC. Check the Aadhaar number, and try another finger.',
    remitter_ekyc_required:
      "The bank needs this sender's eKYC first. Go back to the sender to do it.",
    partner_otp_wrong:
      'The OTP is wrong or too old. Check it, or get a new one.',
    refund_not_waiting: 'This transfer is not waiting for a refund OTP.',
    beneficiary_not_registered:
      'The bank needs this account again. Go back to the sender and add the same account.',
  },
  invalid: {
    partner_otp_format: 'An OTP has 4 to 8 digits.',
    beneficiary_mobile_required:
      "The bank also needs the account holder's mobile.",
  },
};
