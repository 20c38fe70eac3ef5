import type {User} from '@contract';

import {defineCollection} from './collection';

export const COMPANY_BANK_ACCOUNT_ID = 'company';

/** The id of the bank account whose statements a manager uploads. */
export function getBankAccountId({
  id,
  role,
}: Pick<User, 'id' | 'role'>): string {
  return role === 'admin' ? COMPANY_BANK_ACCOUNT_ID : id;
}

/** `bankBalances/{bank account id}`: the closing balance of the account's newest statement. */
export interface BankBalance {
  closing_paise: number;
  /** The day of the statement's last row. */
  day: string;
}

export const bankBalancesCollection =
  defineCollection<BankBalance>('bankBalances');

/** `bankCredits/{bank account id}_{credit id}`: makes one statement row pay one top-up. */
interface CreditAssignment {
  bank_account_id: string;
  topup_id: string;
  amount_paise: number;
  approved_at: number;
}

export const bankCreditsCollection =
  defineCollection<CreditAssignment>('bankCredits');
