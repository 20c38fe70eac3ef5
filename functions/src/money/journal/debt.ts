import type {Wallet} from '@contract';

import {createLeg, type PlannedLeg} from './legs';

/**
 * The leg that keeps `wallet` from going below zero after a net change of `changePaise`,
 * or that repays its debt from that change. A closed wallet keeps nothing.
 */
export function findDebtLeg(
  wallet: Wallet,
  changePaise: number,
): PlannedLeg | null {
  const walletAccount = `wallet:${wallet.user_id}` as const;
  const receivableAccount = `receivable:${wallet.user_id}` as const;
  const balancePaise = wallet.balance_paise + changePaise;
  if (balancePaise < 0)
    return createLeg(receivableAccount, walletAccount, -balancePaise, 'debt');

  const recoveredPaise =
    wallet.closure === 'closed'
      ? balancePaise
      : Math.min(balancePaise, wallet.debt_paise);
  return recoveredPaise > 0
    ? createLeg(walletAccount, receivableAccount, recoveredPaise, 'recovery')
    : null;
}
