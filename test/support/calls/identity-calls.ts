import {uploadNoisePhoto} from '../noise-photo';

const CORRECTED_MOBILE = '8200000071';
const INVITED_MOBILE = '8200000072';
const REASON = 'Sample reason';

/** An OTP for a corrected mobile, uploaded KYC photos, and a shop change that awaits a decision. */
export async function createIdentityRecords(
  server,
  {distributor, pendingRetailer, managedRetailer},
) {
  await pendingRetailer.call('sendMobileOtp', {mobile: CORRECTED_MOBILE});
  await server.db
    .doc(`users/${managedRetailer.id}`)
    .update({shop_name: 'Sample Renamed Shop'});
  await managedRetailer.call('requestShopChange', {});
  return {
    mobileOtp: await server.readOtp(CORRECTED_MOBILE),
    panPhotoId: await uploadNoisePhoto(pendingRetailer, 'kyc'),
    shopPhotoId: await uploadNoisePhoto(managedRetailer, 'kyc'),
    invitedRetailer: await distributor.call('addRetailer', {
      ...pendingRetailer,
      mobile: INVITED_MOBILE,
    }),
  };
}

/** The rows of `CALL_TABLE` for mobiles, invitations and KYC evidence. */
export const IDENTITY_CALLS = [
  ['cancelDeletion', 'verified'],
  ['getDeletionStatus', 'anyone', ({owner}) => ({user_id: owner.id})],
  ['getSupportContact', 'anyone'],
  [
    'sendClaimOtp',
    'anyone',
    ({pendingRetailer}) => ({mobile: pendingRetailer.mobile}),
  ],
  ['sendMobileOtp', 'verified', ({owner}) => ({mobile: owner.mobile})],
  [
    'verifyMobile',
    'verified',
    ({mobileOtp}) => ({mobile: CORRECTED_MOBILE, otp: mobileOtp}),
    'pendingRetailer',
  ],
  [
    'changeMobile',
    'admins',
    ({admin, managedRetailer}) => ({
      pin: admin.pin,
      user_id: managedRetailer.id,
      mobile: '8200000073',
      reason: REASON,
    }),
  ],
  [
    'renewInvitation',
    'managers',
    ({invitedRetailer}) => ({user_id: invitedRetailer.id}),
  ],
  [
    'saveKycPhoto',
    'verified',
    ({panPhotoId}) => ({field: 'pan_photo_id', photo_id: panPhotoId}),
    'pendingRetailer',
  ],
  [
    'getPanStanding',
    'managers',
    ({pendingRetailer}) => ({user_id: pendingRetailer.id}),
  ],
  [
    'decideKyc',
    'managers',
    ({pendingRetailer: {id, shop_name, state}}) => ({
      user_id: id,
      decision: 'approved',
      reason: REASON,
      reviewed_shop: {shop_name, state},
    }),
  ],
  [
    'requestShopChange',
    'agents',
    ({shopPhotoId}) => ({photo_id: shopPhotoId}),
    'managedRetailer',
  ],
  [
    'rejectShopChange',
    'managers',
    ({managedRetailer}) => ({user_id: managedRetailer.id, reason: REASON}),
  ],
];
