import {clearDuesAfterMove} from './dues-incidents';
import {
  earnAfterDeletion,
  repayReversedShare,
  reversePaidShare,
} from './earnings-incidents';
import {
  closePendingWrongly,
  commitStaleFailure,
  releaseRefundsByOtp,
  removeAdapter,
  retireAdapter,
} from './partner-incidents';
import {
  contradictPayouts,
  holdAgent,
  overlapSweeps,
  raceForPayoutLimit,
} from './payout-incidents';
import {reverseTaxedCommission} from './tax-incidents';
import {
  claimDepositAgain,
  correctBeyondWallet,
  editIdleWallet,
  postTwiceInOneCommit,
} from './wallet-incidents';

/**
 * Faults of several steps, which run between rounds because they move the clock or change the configuration.
 * Each takes `{world, agent, random}`, and asserts the intermediate states that a later correction would hide.
 */
export const INCIDENTS = {
  admin_closes_pending_wrongly: closePendingWrongly,
  adapter_retired: retireAdapter,
  adapter_removed: removeAdapter,
  stale_failure_after_success: commitStaleFailure,
  refunds_released_by_otp: releaseRefundsByOtp,
  correction_exceeds_wallet: correctBeyondWallet,
  dues_cleared_after_move: clearDuesAfterMove,
  taxed_commission_reversed: reverseTaxedCommission,
  deposit_claimed_again: claimDepositAgain,
  posting_repeated_in_commit: postTwiceInOneCommit,
  payouts_contradicted: contradictPayouts,
  payouts_race_for_limit: raceForPayoutLimit,
  agent_put_on_hold: holdAgent,
  sweeps_overlap: overlapSweeps,
  idle_wallet_edited: editIdleWallet,
  paid_share_reversed: reversePaidShare,
  reversed_share_repaid: repayReversedShare,
  share_after_deletion: earnAfterDeletion,
};
