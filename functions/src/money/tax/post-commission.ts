import {COMPANY_ACCOUNTS, getWalletTax} from '@contract';
import type {Commit} from '@server/db/commit';
import {readBusinessSettings} from '@server/db/settings';

import {createLeg, type PlannedLeg} from '../journal/legs';
import {type Posting, postJournal} from '../journal/post-journal';
import {readWallet, updateWallet} from '../journal/wallet';
import {
  addCommission,
  addDeferral,
  addWithholding,
  type CommissionSource,
} from './tax-sums';
import {computeWithholding, type Withholding} from './withholding';

interface Commission {
  userId: string;
  amountPaise: number;
  source: CommissionSource;
}

/** What a credit of `commissionPaise` in this commit would have withheld. */
export async function readWithholding(
  commit: Commit,
  userId: string,
  commissionPaise: number,
): Promise<Withholding> {
  const wallet = await readWallet(commit, userId);
  return computeWithholding(
    getWalletTax(wallet),
    await readBusinessSettings(commit),
    commissionPaise,
    // The time of the credit's ledger row.
    Math.max(commit.now, wallet.updated_at),
  );
}

function buildTaxPosting(
  {refId, transitionCount}: Posting,
  legs: PlannedLeg[],
): Posting {
  return {refType: 'tax', refId, transitionCount, legs, isMandatory: true};
}

/** Posts `posting`, which credits the commission, and then any withholding from it as an entry of its own. */
export async function postCommissionCredit(
  commit: Commit,
  posting: Posting,
  {userId, amountPaise, source}: Commission,
): Promise<void> {
  const withholding = await readWithholding(commit, userId, amountPaise);
  const {taxPaise, offsetPaise} = withholding;
  const account = `wallet:${userId}` as const;
  await postJournal(commit, {
    ...posting,
    reservedPaise: taxPaise + offsetPaise,
  });
  await postJournal(
    commit,
    buildTaxPosting(posting, [
      createLeg(account, COMPANY_ACCOUNTS.taxWithheld, taxPaise, 'tax'),
      createLeg(account, COMPANY_ACCOUNTS.commission, offsetPaise, 'deferral'),
    ]),
  );

  const wallet = await readWallet(commit, userId);
  const at = wallet.updated_at;
  const tax = addCommission(getWalletTax(wallet), amountPaise, source, at);
  updateWallet(commit, wallet, {tax: addWithholding(tax, withholding, at)});
}

/**
 * Posts `posting`, which takes back the whole commission. The `withheldPaise` of it that the wallet
 * never kept is credited first and deferred to later commission, so that it does not come out of principal.
 */
export async function postCommissionReversal(
  commit: Commit,
  posting: Posting,
  {userId, amountPaise, source}: Commission,
  withheldPaise: number,
): Promise<void> {
  const deferral = buildTaxPosting(posting, [
    createLeg(
      COMPANY_ACCOUNTS.commission,
      `wallet:${userId}`,
      withheldPaise,
      'deferral',
    ),
  ]);
  await postJournal(commit, {...deferral, reservedPaise: withheldPaise});
  await postJournal(commit, posting);

  const wallet = await readWallet(commit, userId);
  const tax = addCommission(
    getWalletTax(wallet),
    -amountPaise,
    source,
    wallet.updated_at,
  );
  updateWallet(commit, wallet, {tax: addDeferral(tax, withheldPaise)});
}
