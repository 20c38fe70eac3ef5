import type {PanApplication, PanStatus} from '@contract';

/** What the agent sees: the outcome of the submission until it succeeds, then the agency's status. */
export type PanStage = 'sending' | 'refunded' | PanStatus;

export function getPanStage({
  status,
  payment_status,
}: PanApplication): PanStage {
  if (payment_status === 'success') return status;
  return payment_status === 'pending' ? 'sending' : 'refunded';
}
