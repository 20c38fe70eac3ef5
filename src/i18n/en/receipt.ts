export const receipt = {
  title: 'Receipt',
  checkNow: 'Check now',
  stillPending: 'No answer yet. We keep asking.',
  scanAgain: 'Scan again',
  sameCustomer: 'Same customer',
  bankCode: 'Code {{code}}',
  inReview: 'Our back office is following this up with the provider.',
  nextCustomer: 'Next customer',
  language: 'Receipt language',
  keepLanguage: 'Use this language for every receipt',
  sms: {
    title: 'Send by SMS',
    mobile: "Customer's mobile",
    hint: 'The number is not saved. The SMS never shows a balance.',
    send: 'Send SMS',
    sent: 'SMS sent to {{mobile}}.',
  },
  speech: {
    title: 'Receipts and voice',
    hint: 'Choose the language that your customers read and hear.',
    enable: 'Speak each result aloud',
    speak: 'Speak the result',
    test: 'Test the voice',
    noVoice:
      "This phone cannot speak {{languageName}}. Add that voice in the phone's settings, under Text-to-speech.",
  },
  enquiry: {
    balance: "The customer's bank balance",
    done: {title: 'Enquiry done', message: 'The bank sent no balance.'},
    failed: {title: 'Enquiry failed', message: 'The balance was not checked.'},
    missing: {title: 'The balance did not arrive', message: 'Scan again.'},
  },
  failures: {
    fingerprint_mismatch:
      'The fingerprint did not match. Wipe the finger and the scanner, or try another finger.',
    biometrics_locked:
      "The customer's biometrics are locked. They can unlock them in the Aadhaar app or at an Aadhaar centre.",
    aadhaar_not_linked:
      'This Aadhaar is not linked to that bank. Ask which bank is linked, or send them to their branch.',
    customer_low_balance:
      "The customer's account does not hold enough. Check the balance or try a smaller amount.",
    bank_limit:
      "The bank's own limit is reached. Try a smaller amount or another day.",
    bank_down: 'The bank is not responding. Try again in a few minutes.',
    account_invalid:
      'The account is wrong, closed or frozen. Check the details with the customer.',
    otp_rejected: 'The bank did not accept the OTP. Try again with a new one.',
    number_invalid:
      'The provider does not know this number. Check the number and the provider.',
    amount_rejected:
      'The provider does not accept this amount. Try another one.',
    provider_down:
      'The provider is not responding. Try again in a few minutes.',
    card_pin_wrong:
      'The card PIN was wrong. Repeated wrong PINs block the card.',
    card_declined: 'The card was declined. Try again or use another card.',
    card_interrupted:
      'The card or the reader did not finish, so the withdrawal was cancelled at the bank.',
    documents_rejected:
      'The agency did not accept the documents. Take clearer photos.',
    not_received: 'The request never reached the provider. You can try again.',
    declined: 'The bank or provider declined it. Try again later.',
  },
};
