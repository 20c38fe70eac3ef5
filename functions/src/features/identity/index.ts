import type {identityCalls} from '@contract';
import type {Handlers} from '@server/access/handlers';

import {changeMobile} from './change-mobile';
import {getPanStanding, saveKycPhoto} from './kyc-evidence';
import {renewInvitation} from './renew-invitation';
import {rejectShopChange, requestShopChange} from './shop-change';
import {sendClaimOtp, sendMobileOtp, verifyMobile} from './verify-mobile';

export const identityHandlers: Handlers<typeof identityCalls> = {
  changeMobile,
  getPanStanding,
  rejectShopChange,
  renewInvitation,
  requestShopChange,
  saveKycPhoto,
  sendClaimOtp,
  sendMobileOtp,
  verifyMobile,
};
