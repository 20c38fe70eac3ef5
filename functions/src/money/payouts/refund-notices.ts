import {DAY_MS, isPayoutRefunded, type Payout, type Wallet} from '@contract';
import type {Commit} from '@server/db/commit';

import {updateWallet} from '../journal/wallet';

const NOTICE_DURATION_MS = 3 * DAY_MS;
const MAX_NOTICE_COUNT = 3;

/** Whether `payout` was refunded by anything other than its agent's own call. */
function isLateRefund({status, sent_at, created_at}: Payout): boolean {
  const wasQueued = sent_at !== created_at;
  return (
    status === 'reversed' ||
    status === 'rejected' ||
    (status === 'failed' && wasQueued)
  );
}

/** Lists `next` on `wallet` for the Dashboard, if the change from `previous` is a late refund. */
export function recordRefundNotice(
  commit: Commit,
  wallet: Wallet,
  previous: Payout,
  next: Payout,
): void {
  if (isPayoutRefunded(previous) || !isLateRefund(next)) return;
  const otherNotices = (wallet.payout_refund_notices ?? []).filter(
    ({payout_id}) => payout_id !== next.id,
  );
  const notice = {
    payout_id: next.id,
    expires_at: commit.now + NOTICE_DURATION_MS,
  };
  updateWallet(commit, wallet, {
    payout_refund_notices: [...otherNotices, notice].slice(-MAX_NOTICE_COUNT),
  });
}
