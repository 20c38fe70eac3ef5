import type {payoutsCalls} from '@contract';
import type {Handlers} from '@server/access/handlers';

import {claimPayout, getPayoutDestination, releasePayout} from './claim-payout';
import {finishPayout} from './finish-payout';
import {
  getPayoutAccount,
  savePayoutAccount,
  verifyPayoutAccount,
} from './payout-account';
import {requestPayout} from './request-payout';

export const payoutsHandlers: Handlers<typeof payoutsCalls> = {
  getPayoutAccount,
  verifyPayoutAccount,
  savePayoutAccount,
  requestPayout,
  claimPayout,
  releasePayout,
  getPayoutDestination,
  finishPayout,
};
