export const identity = {
  mobile: {
    title: 'Verify your mobile',
    verify: 'Verify mobile',
    correctionIntro:
      'We send an OTP to this number. If it is wrong, correct it here. You then sign in with the new number.',
    intro: 'We send an OTP to {{mobile}}. To change this number, ask support.',
    verified: 'Mobile verified by OTP',
    signInWith: 'You sign in with {{mobile}}.',
    unverified: 'Mobile not verified',
  },
  claim: {
    title: 'Is this your number?',
    message:
      'If someone else registered with it by mistake, an OTP gives you a new account of your own.',
    start: 'It is mine, send OTP',
    displaced:
      'Your registration was removed, because someone else proved by OTP that its mobile number is theirs. Register again with your own number.',
  },
  photos: {
    title: 'KYC photos',
    add: 'Add photos',
    intro:
      'Only those who approve your KYC see these photos. They are deleted after the decision.',
    pan_photo_id: 'PAN card',
    shop_photo_id: 'Shop with its signboard',
    saving: 'Saving the photo…',
  },
  review: {
    photoMissing: 'No photo added',
    inPersonTitle: 'Did you check in person?',
    inPersonMessage:
      'A photo or the mobile check is missing. To approve anyway, write what you checked yourself. It is recorded with your name.',
    inPersonPreset: 'Saw the PAN card and the shop',
    inPersonConfirm: 'I checked, approve',
    panRestricted:
      'An admin rejected or stopped an earlier account with this PAN.',
  },
  shopChange: {
    title: 'Shop details changed',
    pill: 'Shop change',
    unsent:
      'The certificate shows what was approved. Your change appears on it once it is approved too.',
    pending:
      'Your change is waiting for approval. Until then the certificate shows the earlier details.',
    rejected: 'The shop change was not approved: {{reason}}',
    photoHint: 'Without a photo, someone has to check in person.',
    review:
      'The certificate says “{{approved}}”. Approve to make it “{{requested}}”.',
    rejectMessage:
      'The agent sees this reason. Their KYC and certificate stay as they are.',
    rejectConfirm: 'Reject change',
  },
  invitation: {
    title: 'Has not signed in yet',
    valid: 'They can use First sign-in until {{time}}.',
    expired: {
      invitation: 'Their invitation has expired.',
      reset:
        'The reset of their password and PIN has expired. An admin can reset them again.',
    },
    renew: 'Invite again',
  },
  distributor: {
    none: 'None, direct with the company',
    inactive: 'Not active now',
  },
  support: {
    link: 'Contact support',
    call: 'Call {{phone}}',
    chat: 'Open chat',
    warning: 'Support never asks for your PIN, password or OTP.',
    unpublished:
      'No support number is listed yet. Ask the person who introduced you to Khidki.',
  },
  passwordSet: 'Your new password is set.',
  checkingDeletion: 'Checking whether your account was deleted…',
  changed: {
    pin: 'Your PIN was changed. Sign in with your password, then enter the new PIN.',
    password: 'Your password was changed. Sign in with the new password.',
  },
  unchanged: {
    account: 'Your account has not been deleted yet. Try again.',
    pin: 'Your PIN was not changed, and the old one still works. Try again.',
    password:
      'Your password was not changed, and the old one still works. Try again.',
  },
  unconfirmed: {
    account:
      'No answer came, so your account may already be deleted. Khidki tells you when the signal is back. It is safe to try again.',
    pin: 'No answer came, so your PIN may have changed. If Khidki asks you to sign in again, use the new PIN. If not, the old one still works.',
    password:
      'No answer came, so your password may have changed. When you next sign in, try the new password first, then the old one.',
  },
  refusals: {
    activation_expired:
      'The time for this first sign-in is over. Ask whoever added or reset your account to do it again, or contact support.',
    registration_incomplete:
      'Registration with this number was never finished. Go back and register again.',
    mobile_not_claimable:
      'This number belongs to an account that is in use. If it is yours, use Forgot password or contact support.',
    mobile_fixed:
      'Your number is already confirmed. To change it, ask support.',
    kyc_evidence_missing:
      'A photo or the mobile check is missing. Record what you checked in person.',
    details_changed:
      'The agent has just changed these details. Check them again.',
    pan_taken:
      'This PAN is already approved on another account. One PAN can have only one account.',
    pan_restricted:
      'Only the back office can approve this PAN. It is in their queue.',
  },
};
