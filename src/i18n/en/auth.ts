export const auth = {
  tagline: 'Your shop, their bank counter',
  signIn: 'Sign in',
  signOut: 'Sign out',
  newAgent: 'New here? Register your shop',
  registerTitle: 'Register your shop',
  register: 'Register',
  referralCode: 'Distributor code (optional)',
  registeredTitle: 'Your shop is registered',
  registeredMessage: 'Sign in with your mobile number and password.',
  choosePin: 'Choose a 4-digit PIN',
  choosePinHint: 'It opens the app and confirms payments.',
  repeatPin: 'Enter the PIN again',
  pinMismatch: 'The two PINs differ. Choose it again.',
  checking: 'Checking…',
  lockedTitle: 'Account locked',
  offlineLockTitle: 'Connect to unlock',
  offlineLockMessage:
    'Your PIN is checked online. These are the transactions saved on this phone.',
  noAnswer:
    'Khidki is not answering. You can still try your PIN. Saved transactions are below.',
  signOutWarning:
    'Signing out erases the saved transactions, and signing in again needs internet.',
  signOutAnyway: 'Sign out anyway',
  savedTitle: 'Saved transactions',
  showOlder: 'Show older',
  savedAt: 'Saved on {{time}}',
  nothingSaved: 'No transactions are saved yet.',
  refusals: {
    mobile_taken: 'This number is already registered. Sign in instead.',
    referral_code_unknown:
      'No distributor has this code. Check it or leave it empty.',
    pin_not_set: 'This account has no PIN yet. Sign in to set one.',
    current_pin_required: 'This account already has a PIN. Enter that one.',
  },
  invalid: {
    wrong_credentials: 'Wrong mobile number or password.',
    wrong_password: 'Wrong password.',
    too_many_passwords: 'Too many wrong passwords. Wait a few minutes.',
  },
};
