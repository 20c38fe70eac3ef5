import {buildWithdrawalInput} from '@dev/seed/aeps.seed';

/** A valid `aepsTxn` cash deposit with a new `client_ref`. */
export function buildAepsDepositInput(pin, amountPaise = 100_000) {
  return {...buildWithdrawalInput(amountPaise), service: 'aeps_cd', pin};
}
