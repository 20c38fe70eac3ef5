import type {Transaction} from '@contract';
import type {Commit} from '@server/db/commit';

import {type Posting, postJournal} from '../journal/post-journal';
import {
  postCommissionCredit,
  postCommissionReversal,
  readWithholding,
} from './post-commission';

/** The tax fields that change when `previous` becomes `next`. Call it before the change is posted. */
export async function readTaxChanges(
  commit: Commit,
  previous: Transaction,
  next: Transaction,
): Promise<Pick<Transaction, 'tax_paise' | 'withheld_paise'>> {
  const isSuccess = next.status === 'success';
  if (isSuccess && previous.status === 'success') return {};

  const creditPaise = isSuccess || next.in_review ? next.commission_paise : 0;
  const {taxPaise, offsetPaise} = await readWithholding(
    commit,
    next.user_id,
    creditPaise,
  );
  const withheldPaise = taxPaise + offsetPaise;
  if (withheldPaise === 0 && !previous.withheld_paise) return {};
  return {
    withheld_paise: withheldPaise,
    tax_paise: (previous.tax_paise ?? 0) + (isSuccess ? taxPaise : 0),
  };
}

/** Posts `posting`, which takes a transaction from `previous` to `next`, with the tax on any commission that it moves. */
export function postWithTax(
  commit: Commit,
  posting: Posting,
  previous: Transaction | null,
  next: Transaction,
): Promise<void> {
  const commission = {
    userId: next.user_id,
    amountPaise: next.commission_paise,
    source: next,
  };
  if (commission.amountPaise === 0) return postJournal(commit, posting);
  if (next.status === 'success')
    return postCommissionCredit(commit, posting, commission);
  if (previous?.status !== 'success') return postJournal(commit, posting);
  return postCommissionReversal(
    commit,
    posting,
    commission,
    previous.withheld_paise ?? 0,
  );
}
