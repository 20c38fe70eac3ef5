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

/** The id of a statement's credit in `bankCredits` and `creditReferences`. */
export function getCreditDocumentId(
  uploader: Pick<User, 'id' | 'role'>,
  creditId: string,
): string {
  return `${getBankAccountId(uploader)}_${creditId}`;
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

/** `creditReferences/{bank account id}_{credit id}`: finds a statement row by any reference in its text. */
interface CreditReferences {
  id: string;
  /** The bank's own reference. */
  reference: string | null;
  /** Keyed hashes of that and the other references, because a narration can contain a mobile or an account number. */
  reference_hashes: string[];
  /** Whether a top-up that quotes one of them was approved by hand. */
  is_approved_by_hand: boolean;
}

export const creditReferencesCollection =
  defineCollection<CreditReferences>('creditReferences');
