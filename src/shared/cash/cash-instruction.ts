import type {Tone} from '@components/ui';
import {
  getCashState,
  getWalletEffect,
  isOpenStatus,
  type Transaction,
  type TransactionStatus,
} from '@contract';

/** Each answer says that the cash stands as this status calls for. */
export const ANSWER_STATUSES = {
  yes: 'success',
  no: 'failed',
  gave: 'success',
  returned: 'failed',
  collected: 'success',
  recovered: 'reversed',
  seen: 'failed',
} satisfies Record<string, TransactionStatus>;
export type CashAnswer = keyof typeof ANSWER_STATUSES;

const INSTRUCTION_TONES = {
  give_cash: 'success',
  collect_cash: 'success',
  keep_cash: 'success',
  withhold_cash: 'danger',
  return_cash: 'danger',
  recover_cash: 'danger',
  wait_to_give: 'pending',
  wait_for_result: 'pending',
  wait_for_review: 'pending',
  wait_for_refund_otp: 'pending',
  ask_given: 'primary',
  ask_held: 'primary',
} satisfies Record<string, Tone>;
type InstructionKind = keyof typeof INSTRUCTION_TONES;

export interface CashInstruction {
  kind: InstructionKind;
  tone: (typeof INSTRUCTION_TONES)[InstructionKind];
  /** What the agent can record. */
  answers: CashAnswer[];
}

function buildInstruction(
  kind: InstructionKind,
  ...answers: CashAnswer[]
): CashInstruction {
  return {kind, tone: INSTRUCTION_TONES[kind], answers};
}

function getWithdrawalInstruction(
  transaction: Transaction,
): CashInstruction | null {
  const {status, cash_paise} = transaction;
  const state = getCashState(transaction);
  // A `failed` withdrawal was never successful, so no phone has said to give its cash.
  if (state === 'unknown' && status === 'failed')
    return buildInstruction('withhold_cash', 'seen');
  if (cash_paise === null && !isOpenStatus(status))
    return buildInstruction('ask_given', 'yes', 'no');
  if (state === 'pending') return buildInstruction('wait_to_give');
  if (state === 'owed_to_customer')
    return buildInstruction('give_cash', 'gave');
  if (state === 'owed_by_customer')
    return buildInstruction('recover_cash', 'recovered');
  return null;
}

function getPaymentInstruction(
  transaction: Transaction,
): CashInstruction | null {
  const state = getCashState(transaction);
  if (transaction.cash_paise === null)
    return buildInstruction('ask_held', 'yes', 'no');
  if (state === 'pending') {
    const kind = transaction.awaits_refund_otp
      ? 'wait_for_refund_otp'
      : 'wait_for_result';
    return transaction.cash_paise === 0
      ? buildInstruction(kind, 'collected')
      : buildInstruction(kind);
  }
  if (state === 'owed_to_customer')
    return buildInstruction('return_cash', 'returned');
  if (state !== 'owed_by_customer') return null;
  const wasCorrected = transaction.review_reason === 'success_after_failure';
  return buildInstruction(
    wasCorrected ? 'recover_cash' : 'collect_cash',
    'collected',
  );
}

/** What the agent must still do about the cash; `null` if nothing. */
export function getCashInstruction(
  transaction: Transaction,
): CashInstruction | null {
  if (
    transaction.in_review &&
    !isOpenStatus(transaction.status) &&
    transaction.cash_paise !== null
  )
    return buildInstruction('wait_for_review');
  return getWalletEffect(transaction.service) === 'credit'
    ? getWithdrawalInstruction(transaction)
    : getPaymentInstruction(transaction);
}

/** The instruction for a first result whose cash needs no answer. `counterStatus` is the one that checkout showed. */
export function getCounterInstruction(
  {service, status}: Transaction,
  counterStatus: TransactionStatus,
): CashInstruction {
  const isSuccess = status === 'success';
  if (getWalletEffect(service) === 'credit')
    return buildInstruction(isSuccess ? 'give_cash' : 'withhold_cash');
  if (!isSuccess) return buildInstruction('return_cash');
  return buildInstruction(
    isOpenStatus(counterStatus) ? 'keep_cash' : 'collect_cash',
  );
}

/** What the last change of the cash record was. */
export function getRecordedKind({
  service,
  cash_paise,
  previous_cash,
}: Transaction) {
  const changePaise = (cash_paise ?? 0) - (previous_cash?.cash_paise ?? 0);
  if (changePaise === 0) return 'none';
  if (getWalletEffect(service) === 'credit')
    return changePaise < 0 ? 'given' : 'recovered';
  return changePaise > 0 ? 'collected' : 'returned';
}
