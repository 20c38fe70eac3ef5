import type {SlabAmounts, Transaction} from '@contract';
import type {Commit} from '@server/db/commit';
import {transactionTermsCollection} from '@server/db/earnings.collections';

/** Fixes the distributor, their share and the partner's rate. Without a distributor, the company keeps the share. */
export function saveTransactionTerms(
  commit: Commit,
  {id, user_id, created_at}: Transaction,
  distributorId: string | null,
  {share_paise, partner_rate_paise}: SlabAmounts,
): void {
  if (distributorId === null && partner_rate_paise === 0) return;
  commit.set(transactionTermsCollection(commit.db).doc(id), {
    id,
    user_id,
    distributor_id: distributorId,
    share_paise: distributorId === null ? 0 : share_paise,
    partner_rate_paise,
    created_at,
  });
}
