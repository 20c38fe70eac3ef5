import {formatMaskedNumber, type MaskedAccount, type User} from '@contract';
import {recordAudit} from '@server/access/audit';
import type {CallContext, Handler} from '@server/access/handlers';
import {consumeOtp, issueOtp, type OtpScope} from '@server/access/otp';
import {Refusal} from '@server/core/refusal';
import type {Commit} from '@server/db/commit';
import {commitAtomically} from '@server/db/commit-atomically';
import {
  type PayoutAccount,
  payoutAccountsCollection,
  type PayoutDestination,
} from '@server/db/wallet.collections';
import {readWallet, updateWallet} from '@server/money/journal/wallet';
import {
  checkAccountName,
  requireBankName,
} from '@server/partners/bank-accounts';

import {matchHolderName} from './compare-names';
import {getNameStatus} from './holder-name';
import {reportSharedAccount} from './shared-account';

export function maskAccount({
  bank_name,
  ifsc,
  account_no,
}: PayoutDestination): MaskedAccount {
  return {bank_name, ifsc, account_last4: account_no.slice(-4)};
}

export async function readPayoutAccount(
  commit: Commit,
  userId: string,
): Promise<PayoutAccount> {
  const account = await commit.get(
    payoutAccountsCollection(commit.db).doc(userId),
  );
  if (!account) throw new Refusal('payout_account_required');
  return account;
}

async function fetchSavedAccount({
  db,
  caller,
}: CallContext): Promise<PayoutAccount | undefined> {
  return (await payoutAccountsCollection(db).doc(caller.id).get()).data();
}

function getOtpScope(
  caller: User,
  {
    account_no,
    ifsc,
    holder_name,
  }: Pick<PayoutAccount, 'account_no' | 'ifsc' | 'holder_name'>,
): OtpScope {
  return {
    purpose: 'payout_account',
    mobile: caller.mobile,
    binding: [caller.id, account_no, ifsc, holder_name],
  };
}

/** A name check costs money, so a user without approved KYC needs a balance to withdraw. */
async function assertMayAddAccount(context: CallContext): Promise<void> {
  const {caller} = context;
  if (caller.kyc_status === 'approved') return;
  const wallet = await commitAtomically(context, commit =>
    readWallet(commit, caller.id),
  );
  if (wallet.balance_paise === 0) throw new Refusal('kyc_required');
}

export const getPayoutAccount: Handler<'getPayoutAccount'> = async context => {
  const account = await fetchSavedAccount(context);
  return {account: account ? maskAccount(account) : null};
};

export const verifyPayoutAccount: Handler<'verifyPayoutAccount'> = async (
  context,
  {account_no, ifsc, is_declared_own},
) => {
  const {caller} = context;
  await assertMayAddAccount(context);
  const holder_name = await checkAccountName(context, caller, {
    accountNo: account_no,
    ifsc,
  });
  if (!holder_name) throw new Refusal('payout_account_unverifiable');
  const saved = await fetchSavedAccount(context);
  const name_status = getNameStatus(holder_name, caller, saved?.name_decisions);
  if (name_status === 'rejected') throw new Refusal('payout_account_rejected');
  const isUnrelated =
    name_status === 'unconfirmed' &&
    matchHolderName(holder_name, caller) === 'different';
  if (isUnrelated && !is_declared_own)
    throw new Refusal('payout_account_not_own');

  await issueOtp(
    context,
    getOtpScope(caller, {account_no, ifsc, holder_name}),
    caller.id,
  );
  return {holder_name, name_status, bank_name: await requireBankName(ifsc)};
};

/** The audit log outlives a deleted account, so it holds only the last digits. */
function getAuditDetails({account_no}: Pick<PayoutAccount, 'account_no'>) {
  return {masked_account_no: formatMaskedNumber(account_no.slice(-4))};
}

export const savePayoutAccount: Handler<'savePayoutAccount'> = async (
  context,
  {otp, ...account},
) => {
  const {db, caller} = context;
  const ref = payoutAccountsCollection(db).doc(caller.id);
  const saved = await fetchSavedAccount(context);
  // A retry after a lost reply finds its OTP already consumed.
  if (
    saved?.account_no === account.account_no &&
    saved.ifsc === account.ifsc &&
    saved.holder_name === account.holder_name
  )
    return;

  await consumeOtp(context, getOtpScope(caller, account), otp);
  await commitAtomically(context, async commit => {
    const wallet = await readWallet(commit, caller.id);
    if (wallet.closure !== null) throw new Refusal('account_closing');
    // The wallet's precondition keeps this write from racing account deletion.
    updateWallet(commit, wallet, {});
    const previous = await commit.get(ref);
    commit.set(ref, {
      ...account,
      name_decisions: previous?.name_decisions ?? [],
      user_id: caller.id,
      bank_name: await requireBankName(account.ifsc),
    });
    await reportSharedAccount(commit, {...account, user_id: caller.id});
    recordAudit(commit, {
      actor_id: caller.id,
      action: 'savePayoutAccount',
      user_id: caller.id,
      details: getAuditDetails(account),
      previous: previous && getAuditDetails(previous),
    });
  });
};
