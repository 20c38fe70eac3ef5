import type {payoutsCalls, sweepCalls} from '@contract';
import type {Handlers} from '@server/access/handlers';

import {claimPayout, getPayoutDestination, releasePayout} from './claim-payout';
import {decidePayoutName, getPayoutHolder} from './decide-name';
import {cancelPayout, finishPayout} from './finish-payout';
import {
  getPayoutAccount,
  savePayoutAccount,
  verifyPayoutAccount,
} from './payout-account';
import {getPayoutTerms, requestPayout} from './request-payout';
import {checkPayout, resolvePayoutReview} from './review-payout';
import {setSweep} from './sweep';

export const payoutsHandlers: Handlers<
  typeof payoutsCalls & typeof sweepCalls
> = {
  getPayoutAccount,
  verifyPayoutAccount,
  savePayoutAccount,
  getPayoutTerms,
  requestPayout,
  cancelPayout,
  checkPayout,
  resolvePayoutReview,
  getPayoutHolder,
  decidePayoutName,
  claimPayout,
  releasePayout,
  getPayoutDestination,
  finishPayout,
  setSweep,
};
