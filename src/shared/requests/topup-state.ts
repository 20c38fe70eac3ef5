import type {TopupRequest} from '@contract';

/** The status in more detail: `unpaid` is a pending QR, and a rejection without an approver names its cause. */
export function getTopupState({status, closed_as, qr, is_sent}: TopupRequest) {
  if (is_sent) return 'sent';
  if (closed_as) return closed_as;
  return status === 'pending' && qr ? 'unpaid' : status;
}
export type TopupState = ReturnType<typeof getTopupState>;

/** How the agent pays for the top-up. */
export function getTopupMethod({terms, mode}: TopupRequest) {
  return terms ?? mode;
}
