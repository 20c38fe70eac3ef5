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
export const bankCreditsCollection = defineCollection<{topup_id: string}>(
  'bankCredits',
);
