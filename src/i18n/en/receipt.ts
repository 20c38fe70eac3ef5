export const receipt = {
  title: 'Receipt',
  checkNow: 'Check now',
  stillPending: 'No answer yet. We keep asking.',
  scanAgain: 'Scan again',
  sameCustomer: 'Same customer',
  markPaid: 'Mark as paid',
  markReturned: 'Mark as returned',
  markSeen: 'Got it',
  bankCode: 'Code {{code}}',
  inReview: 'Our back office is following this up with the provider.',
  instructions: {
    give_cash: {
      title: 'Give {{amount}}',
      message: 'The bank approved it. Hand the cash to the customer.',
    },
    withhold_cash: {
      title: 'Do not give cash',
      message: 'The withdrawal failed.',
    },
    wait_to_give: {
      title: 'Wait',
      message:
        'The bank has not answered. Keep the cash for now; this screen updates by itself.',
    },
    collect_cash: {
      title: 'Collect {{amount}}',
      message: 'The payment went through.',
    },
    return_cash: {
      title: 'Return {{amount}}',
      message: 'It is back in your wallet. Return the cash if you took it.',
    },
    wait_for_result: {
      title: 'Wait',
      message:
        'There is no answer yet. Do not repeat it or return any cash; this screen updates by itself.',
    },
    enquiry_done: {
      title: 'Enquiry done',
      message: 'No money moved.',
    },
    enquiry_failed: {
      title: 'Enquiry failed',
      message: 'No money moved.',
    },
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
