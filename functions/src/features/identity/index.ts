import type {identityCalls} from '@contract';
import type {Handlers} from '@server/access/handlers';
import {fetchBusinessSettings} from '@server/db/settings';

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

  async getSupportContact({db}) {
    const {company_name, support_phone, messaging_url} =
      await fetchBusinessSettings(db);
    return {company_name, support_phone, messaging_url};
  },
};
