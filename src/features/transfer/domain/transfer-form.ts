import {z} from 'zod';

import {
  MIN_TRANSFER_PAISE,
  rupeesSchema,
  transferAmountSchema,
} from '@contract';

/** What the later screens need from the remitter look-up. */
export interface TransferSender {
  remitterId: string;
  mobile: string;
  /** The transfers that preceded "Send more". */
  earlierTransactionIds?: string[];
  remainingPaise: number;
  needsTransferOtp: boolean;
  needsBeneficiaryMobile: boolean;
}

export function createTransferFormSchema(remainingPaise: number) {
  return z.object({
    amount_paise: rupeesSchema.pipe(
      transferAmountSchema.max(remainingPaise, {
        error: 'transfer_over_allowance',
      }),
    ),
  });
}

/** A smaller amount may still be half typed, so its error waits for the blur. */
export function hasMinimumAmount(text: string): boolean {
  return (rupeesSchema.safeParse(text).data ?? 0) >= MIN_TRANSFER_PAISE;
}
