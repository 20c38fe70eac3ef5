export const profile = {
  title: 'Profile',
  role: 'Role',
  account: 'Account',
  contactTitle: 'Contact details',
  contactNote:
    'Your name, mobile number and PAN are part of your KYC and cannot be edited here. For a new shop name or state on your certificate, send it for approval from Certificate.',
  changePassword: 'Change password',
  changePin: 'Change PIN',
  currentPassword: 'Current password',
  newPassword: 'New password',
  currentPin: 'Current PIN',
  newPin: 'New PIN',
  repeatPin: 'New PIN again',
  otherPhones: 'This signs you out on every other phone.',
  saved: {
    contact: 'Contact details saved.',
    password: 'Password changed.',
    pin: 'PIN changed.',
  },
  signOutTitle: 'Sign out?',
  signOutMessage:
    'The history saved on this phone is removed. Your account and wallet stay as they are.',
  signOutUnresolved:
    'A transaction is still being checked. Its result appears when you next sign in on this phone.',
  recovery: {
    forgotPassword: 'Forgot password',
    firstSignIn: 'First sign-in',
    forgotPin: 'Forgot PIN',
    sendOtp: 'Send OTP',
    setPassword: 'Set password',
    setPin: 'Set PIN',
    passwordIntro:
      'You need an SMS OTP and your PIN. If you forgot both password and PIN, ask the back office to reset your account.',
    firstSignInIntro:
      'Added by your distributor, or reset by the back office? Choose your own password with an SMS OTP.',
    pinIntro:
      'You need your password and an SMS OTP. If you forgot both password and PIN, ask the back office to reset your account.',
  },
  deletion: {
    title: 'Delete account',
    explanation:
      'Your name, contact details, bank account, tickets and photos are removed. Transaction records are kept without your name, as the law requires. If TDS was deducted, your name and PAN are kept for the tax return. This cannot be undone.',
    blockersTitle: 'Do this first',
    moveToBank: 'Move {{amount}} to bank',
    confirm: 'Delete my account',
    closingTitle: 'Your account is closing',
    closingMessage:
      'Services are off. It is deleted once your money reaches your bank. If that payment is rejected, the account stays open.',
    cancel: 'Cancel deletion',
    stoppedTitle: 'Your account was not deleted',
    warningsTitle: 'Before you delete',
    warnings: {
      cash_unsettled:
        'Some cash with customers is not settled in Khidki. You lose that list.',
      pan_in_progress:
        'A PAN application is still under way. You will not be able to track it, so give the customer its acknowledgement number.',
      payout_recent:
        'Money that you moved to your bank in the last 3 days can still come back. Check that it is in your bank account first.',
      coupon_unused:
        'You have an unused coupon. Its value is lost unless you redeem it first.',
    },
    deleted: 'Your account was deleted.',
  },
  refusals: {
    mobile_unknown: 'No account has this number.',
    password_proof_required: 'Enter your password again.',
    debt_outstanding: 'You owe the company money. Add money to repay it first.',
    wallet_not_empty: 'Your wallet still holds money.',
    cash_owed:
      'You still owe a customer cash. Return it and record that first.',
    items_pending:
      'A transaction or top-up is still pending or being checked. Wait for it to finish.',
    earnings_unsettled:
      'Your earnings from retailers are not settled. What is due reaches your wallet tonight; what you owe can be paid in Earnings.',
    downline_not_empty:
      'You still have retailers. Ask support to move them to another distributor.',
  },
  invalid: {
    pin_guessable: 'Too easy to guess. Avoid PINs like 0000 or 1234.',
    pin_unchanged: 'This is already your PIN. Choose another.',
    pins_differ: 'The two PINs differ.',
  },
};
