import type {TopupRequest} from '@contract';

/** The status in more detail: `unpaid` is a pending QR, and a rejection without an approver names its cause. */
export function getTopupState({status, closed_as, qr}: TopupRequest) {
  if (closed_as) return closed_as;
  return status === 'pending' && qr ? 'unpaid' : status;
}
export type TopupState = ReturnType<typeof getTopupState>;
