import {z} from 'zod';

import {
  type CallResult,
  formatMaskedNumber,
  getMinPayoutPaise,
  getSendablePaise,
  type MaskedAccount,
  reasonSchema,
  rupeesSchema,
  utrSchema,
} from '@contract';

const ROUND_AMOUNTS_PAISE = [500_000, 1_000_000];

export const PAYOUT_DECISIONS = ['paid', 'rejected'] as const;
export type PayoutDecision = (typeof PAYOUT_DECISIONS)[number];

/** Empty for the payout of a deleted account. */
export function formatMaskedAccount({account_last4}: MaskedAccount): string {
  return account_last4 ? formatMaskedNumber(account_last4) : '';
}

export function createPayoutFormSchema(balancePaise: number) {
  return z.object({
    amount_paise: rupeesSchema.pipe(
      z
        .number()
        .min(getMinPayoutPaise(balancePaise), {error: 'payout_below_minimum'})
        .max(balancePaise, {error: 'payout_over_balance'}),
    ),
  });
}

/** The admin's form. The field that `decision` hides is not validated. */
export function createFinishFormSchema(decision: PayoutDecision) {
  return z.object({
    utr: decision === 'paid' ? utrSchema : z.string(),
    reason: decision === 'rejected' ? reasonSchema : z.string(),
  });
}

/** The round amounts that the wallet covers, then the whole balance, less any paise that would queue it. */
export function listPayoutPresets(
  balancePaise: number,
  requiresWholeRupees: boolean,
): number[] {
  if (balancePaise === 0) return [];
  const maxPaise = Math.max(
    getSendablePaise(balancePaise, requiresWholeRupees),
    getMinPayoutPaise(balancePaise),
  );
  return [...ROUND_AMOUNTS_PAISE.filter(paise => paise < maxPaise), maxPaise];
}

export type PayoutTerms = CallResult<'getPayoutTerms'>;

/** What `terms` predict for `amountPaise`. The server decides at the request. */
export function isInstantAmount(
  terms: PayoutTerms,
  amountPaise: number,
): boolean {
  return (
    terms.queue_reason === null &&
    amountPaise <= terms.instant_left_paise &&
    amountPaise === getSendablePaise(amountPaise, terms.requires_whole_rupees)
  );
}
