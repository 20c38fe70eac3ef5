import {
  getSendablePaise,
  getShortfallPaise,
  type HolderNameStatus,
  isAgentStopped,
  isHolderNameAccepted,
  isRecentlyRecovered,
  type PayoutQueueReason,
  type User,
  type Wallet,
} from '@contract';

/** Everything that decides whether a payout is instant. */
export interface PayoutFacts {
  agent: User;
  wallet: Wallet;
  nameStatus: HolderNameStatus;
  /** `null` without a payout partner. */
  partnerId: string | null;
  isPartnerBalanceLow: boolean;
  requiresWholeRupees: boolean;
  /** What is left of today's limit for instant payouts. */
  instantLeftPaise: number;
  now: number;
}

/** The instant-payout rule: why a payout of `amountPaise` must wait for an admin, or `null` if it is instant. */
export function findQueueReason(
  {
    agent,
    wallet,
    nameStatus,
    partnerId,
    isPartnerBalanceLow,
    requiresWholeRupees,
    instantLeftPaise,
    now,
  }: PayoutFacts,
  amountPaise: number,
): PayoutQueueReason | null {
  // First, because this reason warns the admin of an account takeover, and no other may hide it.
  if (isRecentlyRecovered(agent, now)) return 'recently_recovered';
  if (!isHolderNameAccepted(nameStatus)) return 'name_unconfirmed';
  if (partnerId === null) return 'no_partner';
  if (isAgentStopped(agent, wallet)) return 'agent_stopped';
  // Until KYC is approved, an agent can change their name to any holder's.
  if (agent.kyc_status !== 'approved') return 'kyc_not_approved';
  if (getShortfallPaise(wallet, 0) > 0) return 'agent_owes';
  if (amountPaise > instantLeftPaise) return 'over_daily_limit';
  if (amountPaise > getSendablePaise(amountPaise, requiresWholeRupees))
    return 'not_whole_rupees';
  return isPartnerBalanceLow ? 'partner_unavailable' : null;
}
