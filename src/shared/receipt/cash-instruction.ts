import {isOpenStatus, type Transaction, getWalletEffect} from '@contract';

const INSTRUCTIONS = {
  credit: {
    success: 'give_cash',
    failure: 'withhold_cash',
    open: 'wait_to_give',
  },
  debit: {
    success: 'collect_cash',
    failure: 'return_cash',
    open: 'wait_for_result',
  },
  none: {
    success: 'enquiry_done',
    failure: 'enquiry_failed',
    open: 'wait_for_result',
  },
} as const;

const OUTCOME_TONES = {
  success: 'success',
  failure: 'danger',
  open: 'pending',
} as const;

/** A closed transaction is in review when the partner has contradicted its `status`. */
function getOutcome({status, in_review}: Transaction) {
  if (isOpenStatus(status) || in_review) return 'open';
  return status === 'success' ? 'success' : 'failure';
}

/** What the agent must do with the cash, given the transaction's current status. */
export function getCashInstruction(transaction: Transaction) {
  const outcome = getOutcome(transaction);
  const kind = INSTRUCTIONS[getWalletEffect(transaction.service)][outcome];
  // Green always means that cash changes hands, so a finished enquiry is blue.
  const tone = kind === 'enquiry_done' ? 'primary' : OUTCOME_TONES[outcome];
  return {kind, tone} as const;
}
